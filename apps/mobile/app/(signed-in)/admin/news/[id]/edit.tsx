export { EditPostScreen as default } from '@/components/office/news/NewsForm'
