export { ApplicationScreen as default } from '@/components/member/applications/ApplicationDetail'
