export { NewPostScreen as default } from '@/components/news/NewsForm'
