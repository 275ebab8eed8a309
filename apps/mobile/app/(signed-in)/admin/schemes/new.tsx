export { NewSchemeScreen as default } from '@/components/office/schemes/SchemeForm'
