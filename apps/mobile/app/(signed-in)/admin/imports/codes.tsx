export { CodesScreen as default } from '@/components/office/imports/CodesScreen'
