export { NewsLayout as default } from '@/components/member/news/NewsList'
