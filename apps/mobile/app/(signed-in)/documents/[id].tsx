export { DocumentScreen as default } from '@/components/documents/DocumentScreen'
