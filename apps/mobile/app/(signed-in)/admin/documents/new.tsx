export { NewDocumentScreen as default } from '@/components/office/documents/DocumentForm'
