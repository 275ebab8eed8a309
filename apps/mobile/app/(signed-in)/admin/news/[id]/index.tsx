export { AdminNewsScreen as default } from '@/components/news/NewsDetail'
