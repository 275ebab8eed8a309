export { PostScreen as default } from '@/components/office/posting/PostScreen'
