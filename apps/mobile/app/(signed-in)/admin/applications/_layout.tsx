export { AdminApplicationsLayout as default } from '@/components/applications/ApplicationList'
