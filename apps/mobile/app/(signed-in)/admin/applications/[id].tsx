export { ReviewScreen as default } from '@/components/office/applications/ReviewScreen'
