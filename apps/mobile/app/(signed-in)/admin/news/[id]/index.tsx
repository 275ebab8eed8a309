export { AdminNewsScreen as default } from '@/components/member/news/NewsDetail'
