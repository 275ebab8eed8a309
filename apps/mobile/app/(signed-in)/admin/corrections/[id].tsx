export { CorrectionScreen as default } from '@/components/office/reports/corrections'
