export { EditApplicationScreen as default } from '@/components/applications/ApplicationForm'
