export { OfficeDocumentScreen as default } from '@/components/documents/DocumentScreen'
