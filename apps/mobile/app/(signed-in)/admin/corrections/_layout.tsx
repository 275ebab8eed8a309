export { CorrectionsLayout as default } from '@/components/office/corrections/CorrectionsLayout'
