export { NewPostScreen as default } from '@/components/office/news/NewsForm'
