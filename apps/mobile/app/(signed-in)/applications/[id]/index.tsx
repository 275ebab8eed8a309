export { ApplicationScreen as default } from '@/components/applications/ApplicationDetail'
