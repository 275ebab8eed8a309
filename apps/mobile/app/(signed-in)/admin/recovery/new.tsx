export { UploadScreen as default } from '@/components/office/recovery/UploadScreen'
