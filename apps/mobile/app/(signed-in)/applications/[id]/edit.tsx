export { EditApplicationScreen as default } from '@/components/member/applications/ApplicationForm'
