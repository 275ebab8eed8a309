export { CorrectionsLayout as default } from '@/components/reports/corrections'
