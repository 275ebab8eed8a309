import type { Role } from '@coop/domain'

export const roleNames: Record<Role, string> = {
  member: 'Member',
  board: 'Board member',
  admin: 'Administrator',
}
