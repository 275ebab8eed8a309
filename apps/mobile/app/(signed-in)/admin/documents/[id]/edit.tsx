export { EditDocumentScreen as default } from '@/components/office/documents/DocumentForm'
