export { OfficeDocumentScreen as default } from '@/components/member/documents/DocumentScreen'
