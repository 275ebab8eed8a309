export { SchemeScreen as default } from '@/components/office/schemes/SchemeScreen'
