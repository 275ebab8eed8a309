export { EditDocumentScreen as default } from '@/components/documents/DocumentForm'
