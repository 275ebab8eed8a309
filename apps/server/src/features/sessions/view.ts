import type { Member } from '@coop/contracts'
import { toInstant } from '../../platform/clock'
import type { MemberRow } from '../../platform/database/tables'

export function toMember(row: Pick<MemberRow, keyof Member>): Member {
  return {
    id: row.id,
    societyId: row.societyId,
    membershipNo: row.membershipNo,
    employeeNo: row.employeeNo,
    fullName: row.fullName,
    email: row.email,
    phone: row.phone,
    username: row.username,
    role: row.role,
    status: row.status,
    createdAt: toInstant(row.createdAt),
  }
}
