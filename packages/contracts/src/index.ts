// Values are named, and not passed on with `export *`, which would run every file at once. The app
// then builds a file's schemas only when it first uses one of them.

export {
  accountChangesSchema,
  accountEndpoints,
  accountNoField,
  newAccountSchema,
  withOwnTerms,
} from './accounts'
export { activityEndpoints } from './activity'
export {
  MAX_DETAILS_LENGTH,
  applicationEndpoints,
  newApplicationSchema,
  newReplySchema,
  remarkProblem,
  remarkSchema,
} from './applications'
export { auditEndpoints } from './audit'
export {
  authEndpoints,
  loginSchema,
  passwordChangeSchema,
  passwordResetSchema,
  registrationSchema,
  signInNameSchema,
} from './auth'
export { batchEndpoints } from './batches'
export { TERM_BACKWARDS, boardEndpoints, isTermInOrder, newDirectorSchema } from './board'
export { newPasswordField } from './credentials'
export { depositEndpoints, payoutSchema, renewalSchema } from './deposits'
export {
  documentCategories,
  documentChangesSchema,
  documentEndpoints,
  documentTabs,
  newDocumentSchema,
  tabOf,
} from './documents'
export { APP_VERSION_HEADER } from './endpoint'
export { errorReplySchema, errorStatuses } from './errors'
export {
  amountField,
  amountOrZeroField,
  clearable,
  dateField,
  emailField,
  idField,
  monthField,
  phoneField,
} from './fields'
export { attachmentKinds, documentKinds, mimeTypes, tooLargeMessage } from './files'
export { healthEndpoints } from './health'
export { dateRangeSchema, historyEndpoints } from './history'
export { homeEndpoints } from './home'
export {
  activationCodeEndpoints,
  importEndpoints,
  importKinds,
  importOptionsSchema,
} from './imports'
export { interestEndpoints, newRunSchema, runCategories } from './interest'
export {
  ledgerEndpoints,
  lockSchema,
  newReversalSchema,
  newTransactionSchema,
  newTransferSchema,
  reasonField,
  transactionChangesSchema,
} from './ledger'
export { limits } from './limits'
export { loanEndpoints, loanPreviewSchema } from './loans'
export {
  employeeNoField,
  joiningSchema,
  memberEndpoints,
  membershipNoField,
  newMemberSchema,
} from './members'
export { messages } from './messages'
export { newNewsItemSchema, newsEndpoints } from './news'
export { paymentEndpoints } from './payments'
export { YES, readAnswers, writeAnswers } from './questions'
export { newsTypes } from './records/headline'
export { sessionSchema } from './records/identity'
export { recoveryEndpoints } from './recovery'
export { reportEndpoints } from './reports'
export { newSchemeSchema, schemeEndpoints, schemeNameField } from './schemes'
export { newSocietySchema, societyChangesSchema, societyEndpoints } from './societies'
export { SKIP, schemeColumnSchema, spreadsheetEndpoints } from './spreadsheets'
export { statementEndpoints, statementFormats } from './statements'

export type * from './accounts'
export type * from './activity'
export type * from './applications'
export type * from './attachments'
export type * from './audit'
export type * from './auth'
export type * from './batches'
export type * from './board'
export type * from './deposits'
export type * from './documents'
export type * from './endpoint'
export type * from './errors'
export type * from './files'
export type * from './health'
export type * from './history'
export type * from './home'
export type * from './imports'
export type * from './interest'
export type * from './ledger'
export type * from './loans'
export type * from './members'
export type * from './news'
export type * from './paging'
export type * from './payments'
export type * from './questions'
export type * from './records/account'
export type * from './records/headline'
export type * from './records/identity'
export type * from './records/standing'
export type * from './records/transaction'
export type * from './recovery'
export type * from './recovery-sheets'
export type * from './reports'
export type * from './schemes'
export type * from './societies'
export type * from './spreadsheets'
export type * from './statements'
