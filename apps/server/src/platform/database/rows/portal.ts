import type {
  Director,
  DocumentCategory,
  DocumentTab,
  FileExtension,
  NewsType,
} from '@coop/contracts'
import type { ApplicationAction, ApplicationStatus, ApplicationType } from '@coop/domain'

export interface StoredFileRow {
  /** Random. It is the file's name in the folder too. */
  key: string
  societyId: string
  name: string
  extension: FileExtension
  sizeBytes: number
  /** Null while a record holds the file. Otherwise, when it may be removed. */
  discardAfter: number | null
}

export interface DocumentRow {
  id: string
  societyId: string
  /** Null means the whole society. */
  memberId: string | null
  category: DocumentCategory
  /** Follows from the category, and is stored so that a tab is one stretch of an index. */
  tab: DocumentTab
  title: string
  periodLabel: string | null
  searchText: string
  fileKey: string
  uploadedAt: number
}

export interface NewsRow {
  id: string
  societyId: string
  type: NewsType
  title: string
  eventDate: number | null
  publishedAt: number
  authorId: string
  attachmentKey: string | null
  body: string
}

export type DirectorRow = Director & { societyId: string }

export interface ApplicationRow {
  id: string
  societyId: string
  memberId: string
  type: ApplicationType
  subject: string
  status: ApplicationStatus
  /** `isWaiting(status)`, stored so that the office's queue is one stretch of an index. */
  waiting: 0 | 1
  version: number
  submittedAt: number
  updatedAt: number
  details: string
  /** The entry that it asks about. No foreign key, since the question outlives the entry. */
  transactionId: string | null
  /** JSON: that entry as it was when the member asked. */
  entry: string | null
  /** The loan that was opened for it. No foreign key, since that account may be deleted. */
  loanId: string | null
}

export interface ApplicationStepRow {
  societyId: string
  applicationId: string
  /** The version that the application reached by this change. */
  version: number
  action: ApplicationAction
  status: ApplicationStatus
  remark: string | null
  reply: string | null
  /** JSON: the type, subject and details that an edit replaced. */
  earlierText: string | null
  changedById: string | null
  /** The author's name at the time. */
  changedBy: string
  changedAt: number
}

export interface AttachmentRow {
  societyId: string
  applicationId: string
  uploadKey: string
  id: string
  fileKey: string
}
