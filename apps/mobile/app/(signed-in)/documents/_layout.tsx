export { DocumentsLayout as default } from '@/components/member/documents/DocumentsLayout'
