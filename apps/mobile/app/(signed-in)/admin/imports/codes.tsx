export { CodesScreen as default } from '@/components/imports/CodesScreen'
