import type * as batches from './rows/batches'
import type * as books from './rows/books'
import type * as people from './rows/people'
import type * as portal from './rows/portal'
import type * as sheets from './rows/sheets'

export type * from './rows/batches'
export type * from './rows/books'
export type * from './rows/people'
export type * from './rows/portal'
export type * from './rows/sheets'

/** The rows of every table, as the latest migration leaves them. */
export interface Tables {
  migrations: { name: string }
  serverKey: { fingerprint: string }
  societies: people.SocietyRow
  members: people.MemberRow
  sessions: people.SessionRow
  resetCodes: people.ResetCodeRow
  attempts: { id: string; subject: string; madeAt: number }
  mailFailures: people.MailFailureRow
  accounts: books.AccountRow
  schemes: books.SchemeRow
  batches: batches.BatchRow
  interestRuns: batches.InterestRunRow
  workings: batches.WorkingRow
  transactions: books.TransactionRow
  seenAccounts: books.SeenAccountRow
  corrections: books.CorrectionRow
  idempotencyKeys: { societyId: string; keyHash: string; requestHash: string; resultId: string }
  storedFiles: portal.StoredFileRow
  documents: portal.DocumentRow
  imports: batches.ImportRow
  matchedColumns: { societyId: string; kind: string; shape: string; uses: string; usedAt: number }
  codeBatches: people.CodeBatchRow
  recoverySheets: sheets.SheetRecord
  recoveryRows: sheets.SheetRowRecord
  news: portal.NewsRow
  directors: portal.DirectorRow
  applications: portal.ApplicationRow
  applicationSteps: portal.ApplicationStepRow
  attachments: portal.AttachmentRow
}
