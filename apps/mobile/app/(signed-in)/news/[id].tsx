export { NewsScreen as default } from '@/components/news/NewsDetail'
