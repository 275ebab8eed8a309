export { NewsLayout as default } from '@/components/news/NewsList'
