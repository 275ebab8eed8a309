export { OfficeSheetsLayout as default } from '@/components/office/recovery/OfficeSheetList'
