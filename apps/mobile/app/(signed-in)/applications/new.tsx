export { NewApplicationScreen as default } from '@/components/applications/ApplicationForm'
