export { NewsScreen as default } from '@/components/member/news/NewsDetail'
