export { CorrectionScreen as default } from '@/components/reports/corrections'
