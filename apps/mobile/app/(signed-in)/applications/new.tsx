export { NewApplicationScreen as default } from '@/components/member/applications/ApplicationForm'
