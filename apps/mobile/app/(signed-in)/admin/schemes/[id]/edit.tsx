export { EditSchemeScreen as default } from '@/components/office/schemes/SchemeForm'
