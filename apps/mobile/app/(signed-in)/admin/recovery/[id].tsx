export { OfficeSheetScreen as default } from '@/components/recovery/OfficeSheetScreen'
