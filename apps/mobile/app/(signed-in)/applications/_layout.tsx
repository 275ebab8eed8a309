export { ApplicationsLayout as default } from '@/components/applications/ApplicationList'
