export { nextSheetOf } from './next-sheet'
export { listPayments } from './payments'
export { deleteSheet, postSheet, redateSheet } from './posting'
export {
  countSheetsToPost,
  getOfficeSheet,
  getSheet,
  listOfficeSheets,
  listRows,
  listSheets,
} from './reading'
export { uploadSheet } from './upload'
