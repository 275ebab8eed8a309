export { OfficeSheetScreen as default } from '@/components/office/recovery/OfficeSheetScreen'
