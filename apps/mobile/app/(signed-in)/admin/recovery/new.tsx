export { UploadScreen as default } from '@/components/recovery/UploadScreen'
