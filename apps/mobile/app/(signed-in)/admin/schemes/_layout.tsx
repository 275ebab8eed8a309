export { SchemesLayout as default } from '@/components/office/schemes/SchemesLayout'
