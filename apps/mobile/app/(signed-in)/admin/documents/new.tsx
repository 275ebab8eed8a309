export { NewDocumentScreen as default } from '@/components/documents/DocumentForm'
