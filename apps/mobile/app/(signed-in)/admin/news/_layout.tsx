export { AdminNewsLayout as default } from '@/components/member/news/NewsList'
