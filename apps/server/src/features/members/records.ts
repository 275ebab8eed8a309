import type { InvitedMember, NewMember } from '@coop/contracts'
import { fold, numberKeyOf, searchTextOf } from '@coop/domain'
import type { Platform, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { MemberRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { toMember } from '../sessions/service'
import { withNewCode, type Invitation } from './activation'
import { selectMemberBy, updateMemberRow } from './queries'

function withKeys(row: MemberRow): MemberRow {
  const { membershipNo, employeeNo, fullName, username, email, phone } = row
  return {
    ...row,
    numberKey: numberKeyOf(membershipNo),
    employeeKey: employeeNo && fold(employeeNo),
    usernameKey: username && fold(username),
    searchText: searchTextOf(membershipNo, fullName, username, email, phone, employeeNo),
  }
}

export function toInvitedMember({ row, activationCode }: Invitation): InvitedMember {
  return { ...toMember(row), activationCode }
}

/** Adds pending members, each with a code. The caller has checked that the numbers are free. */
export async function addMembers(
  tx: Tx,
  platform: Platform,
  origin: Scope & { importId?: string; codeSeed?: string },
  members: readonly (NewMember & { id?: string })[]
): Promise<Invitation[]> {
  const invitations: Invitation[] = []
  await forEachPaced(members, (member) => {
    const { membershipNo, employeeNo = null, fullName, role, email = null, phone = null } = member
    const row = withKeys({
      id: member.id ?? newId(),
      societyId: origin.societyId,
      membershipNo,
      numberKey: '',
      employeeNo,
      employeeKey: null,
      fullName,
      email,
      phone,
      username: null,
      usernameKey: null,
      searchText: '',
      role,
      status: 'pending',
      passwordHash: null,
      activationHash: null,
      activationExpiresAt: null,
      signInWasReset: 0,
      importId: origin.importId ?? null,
      editedSinceImport: 0,
      createdAt: platform.clock.now(),
    })
    invitations.push(withNewCode(platform, row, origin.codeSeed ?? origin.importId))
  })
  const rows = invitations.map(({ row }) => row)
  await insertRows(tx, 'members', rows)
  return invitations
}

export function saveMember(tx: Tx, row: MemberRow): Promise<void> {
  return updateMemberRow(tx, withKeys(row))
}

export async function activateMember(
  tx: Tx,
  pending: MemberRow,
  signIn: { username: string; passwordHash: string }
): Promise<MemberRow> {
  const spentCode = { activationHash: null, activationExpiresAt: null }
  const row: MemberRow = { ...pending, ...signIn, ...spentCode, status: 'active' }
  await saveMember(tx, row)
  return row
}

export function findMemberById(db: Db, scope: Scope, id: string): Promise<MemberRow | undefined> {
  return selectMemberBy(db, scope, 'id', id)
}

export function findMemberByNumber(
  db: Db,
  scope: Scope,
  membershipNo: string
): Promise<MemberRow | undefined> {
  return selectMemberBy(db, scope, 'numberKey', numberKeyOf(membershipNo))
}

export function findMemberByUsername(
  db: Db,
  scope: Scope,
  username: string
): Promise<MemberRow | undefined> {
  return selectMemberBy(db, scope, 'usernameKey', fold(username))
}
