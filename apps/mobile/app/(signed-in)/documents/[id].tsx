export { DocumentScreen as default } from '@/components/member/documents/DocumentScreen'
