import Check from 'lucide-react-native/icons/check'
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark'
import Eye from 'lucide-react-native/icons/eye'
import Send from 'lucide-react-native/icons/send'
import Undo from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import type { Application } from '@coop/contracts'
import type { ApplicationStatus, ApplicationType } from '@coop/domain'
import type { Icon } from '@/components/ui'
import type { Tone } from '@/lib/theme'

export const applicationTypeNames: Record<ApplicationType, string> = {
  loan: 'Loan',
  withdrawal: 'Withdrawal',
  address_change: 'Address change',
  nominee_change: 'Nominee change',
  other: 'Other',
}

export interface StatusLook {
  label: string
  tone: Tone
  icon: Icon
}

export const statusLooks: Record<ApplicationStatus, StatusLook> = {
  submitted: { label: 'Submitted', tone: 'link', icon: Send },
  under_review: { label: 'Under review', tone: 'link', icon: Eye },
  info_requested: { label: 'Info requested', tone: 'warning', icon: CircleQuestion },
  approved: { label: 'Approved', tone: 'credit', icon: Check },
  rejected: { label: 'Rejected', tone: 'debit', icon: X },
  withdrawn: { label: 'Withdrawn', tone: 'muted', icon: Undo },
}

/** A question about an entry is not approved but answered. */
export function statusLook(application: Pick<Application, 'status' | 'transactionId'>): StatusLook {
  const { status, transactionId } = application
  const isAnswered = status === 'approved' && transactionId !== null
  return isAnswered ? { ...statusLooks.approved, label: 'Answered' } : statusLooks[status]
}

export function typeNameOf({ type, transactionId }: Application): string {
  return transactionId === null ? applicationTypeNames[type] : 'Question'
}
