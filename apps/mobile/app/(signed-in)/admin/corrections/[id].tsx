export { CorrectionScreen as default } from '@/components/office/corrections/CorrectionScreen'
