export { OfficeSheetsLayout as default } from '@/components/recovery/OfficeSheetList'
