export { AdminApplicationsLayout as default } from '@/components/member/applications/ApplicationList'
