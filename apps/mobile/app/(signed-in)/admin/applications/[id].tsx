export { ReviewScreen as default } from '@/components/applications/ReviewScreen'
