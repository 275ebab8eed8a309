export { EditPostScreen as default } from '@/components/news/NewsForm'
