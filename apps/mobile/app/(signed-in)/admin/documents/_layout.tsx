export { OfficeDocumentsLayout as default } from '@/components/documents/OfficeDocumentsLayout'
