export { NewSheetScreen as default } from '@/components/office/recovery/NewSheetScreen'
