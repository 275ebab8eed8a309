export { ApplicationsLayout as default } from '@/components/member/applications/ApplicationList'
