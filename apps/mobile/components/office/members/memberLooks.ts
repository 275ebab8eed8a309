import type { Member } from '@coop/contracts'
import type { MemberStatus } from '@coop/domain'
import { roleNames } from '@/components/member/profile/roleNames'
import type { Tone } from '@/lib/theme'

export const memberBadges: Record<MemberStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Not registered', tone: 'warning' },
  active: { label: 'Active', tone: 'credit' },
  disabled: { label: 'Disabled', tone: 'debit' },
}

export function numberAndRole({ membershipNo, role }: Member): string {
  return role === 'member' ? membershipNo : `${membershipNo} · ${roleNames[role]}`
}
