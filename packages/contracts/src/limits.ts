const KB = 1000
const MB = 1024 * 1024

export const limits = {
  jsonBodyBytes: 100 * KB,
  pageRows: 50,
  /** Home stops counting new entries here. */
  newEntriesCounted: 100,
  maxPageRows: 200,
  tableBytes: 20 * MB,
  tableUnpackedBytes: 100 * MB,
  tableRows: 200_000,
  tableColumns: 256,
  /** How far down a title may push a file's headings. */
  tableTitleRows: 50,
  heldFileHours: 6,
  listedRowErrors: 10_000,
  attachments: 3,
  attachmentBytes: 10 * MB,
  memberAttachmentBytes: 200 * MB,
  applicationStepsPerDay: 100,
  documentBytes: 25 * MB,
  pdfStatementRows: 20_000,
  printedSlips: 20_000,
  linkMinutes: 5,
  lockMinutes: 15,
  resetCodeMinutes: 10,
  resetCodesPerDay: 5,
} as const
