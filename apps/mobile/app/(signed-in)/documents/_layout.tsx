export { DocumentsLayout as default } from '@/components/documents/DocumentsLayout'
