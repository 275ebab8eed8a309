export { PostScreen as default } from '@/components/office/posting/pile/PostScreen'
