export { CorrectionsLayout as default } from '@/components/office/reports/corrections'
