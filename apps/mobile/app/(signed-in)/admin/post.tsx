export { PostScreen as default } from '@/components/posting/PostScreen'
