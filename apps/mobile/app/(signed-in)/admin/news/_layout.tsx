export { AdminNewsLayout as default } from '@/components/news/NewsList'
