import type { CalendarDate, MemberStatus, Role } from '@coop/domain'

export interface SocietyRow {
  id: string
  /** In capitals. */
  code: string
  name: string
  currency: string
  locale: string
  timeZone: string
  yearStarts: number
  activationRequired: number
  address: string | null
  registrationNo: string | null
  lockedThrough: CalendarDate | null
  createdAt: number
}

export interface MemberRow {
  id: string
  societyId: string
  membershipNo: string
  /** `numberKeyOf(membershipNo)`. */
  numberKey: string
  employeeNo: string | null
  /** `fold(employeeNo)`. */
  employeeKey: string | null
  fullName: string
  email: string | null
  phone: string | null
  username: string | null
  usernameKey: string | null
  searchText: string
  role: Role
  status: MemberStatus
  passwordHash: string | null
  activationHash: string | null
  activationExpiresAt: number | null
  signInWasReset: number
  /** The import that made the row. */
  importId: string | null
  editedSinceImport: number
  createdAt: number
}

export interface SessionRow {
  id: string
  societyId: string
  memberId: string
  tokenHash: string
  /** Such a session is kept so that its phone can be told to wipe itself. */
  endedByDisabling: number
  lastSeenAt: number
}

export interface ResetCodeRow {
  societyId: string
  memberId: string
  codeHash: string
  attemptsLeft: number
  expiresAt: number
}

export interface MailFailureRow {
  id: string
  societyId: string
  recipient: string
  subject: string
  cause: string
  failedAt: number
}

export interface CodeBatchRow {
  id: string
  societyId: string
  members: number
  madeAt: number
}
