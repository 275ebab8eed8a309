export { OfficeDocumentsLayout as default } from '@/components/office/documents/OfficeDocumentsLayout'
