import type {
  InvitedMember,
  Member,
  MemberChanges,
  MemberSearch,
  NewMember,
  Page,
} from '@coop/contracts'
import { fold, type MemberStatus } from '@coop/domain'
import { withEdits } from '../../platform/changes'
import type { Context, Platform, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { isStillReferenced } from '../../platform/database/failures'
import type { MemberRow } from '../../platform/database/tables'
import { toRankedPage } from '../../platform/database/search'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { fieldRefusal, found, Refusal } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import { endSessionsByDisabling, toMember } from '../sessions/service'
import { mailInvitations, withCodeForNewAddress, withNewCode, type Invitation } from './activation'
import {
  deleteMemberRow,
  hasOtherActiveAdmin,
  isNamedInBooks,
  searchMembers,
  selectMemberBy,
  selectMembers,
} from './queries'
import { findMemberById, findMemberByNumber, saveMember, toInvitedMember } from './records'

export * from './activation'
export { countPendingMembers, hasOtherActiveAdmin } from './queries'
export * from './records'

const isActiveAdmin = (row: MemberRow): boolean => row.role === 'admin' && row.status === 'active'

export async function requireMember(db: Db, scope: Scope, id: string): Promise<MemberRow> {
  return found(await findMemberById(db, scope, id), 'member')
}

export async function requireFreeNumbers(
  tx: Tx,
  scope: Scope,
  { id, membershipNo, employeeNo }: Pick<NewMember, 'membershipNo' | 'employeeNo'> & { id?: string }
): Promise<void> {
  const holder = await findMemberByNumber(tx, scope, membershipNo)
  if (holder && holder.id !== id) {
    const message = `${holder.fullName} already has the number ${holder.membershipNo}`
    throw fieldRefusal('already_exists', 'membershipNo', message)
  }
  const employee = employeeNo && (await selectMemberBy(tx, scope, 'employeeKey', fold(employeeNo)))
  if (employee && employee.id !== id) {
    const message = `${employee.fullName} already has the employee number ${employee.employeeNo}`
    throw fieldRefusal('already_exists', 'employeeNo', message)
  }
}

async function keepAnAdministrator(tx: Tx, leaving: MemberRow): Promise<void> {
  if (isActiveAdmin(leaving) && !(await hasOtherActiveAdmin(tx, leaving, leaving.id))) {
    throw new Refusal(
      'last_administrator',
      'This is the only active administrator. Make someone else an administrator first.'
    )
  }
}

/** Only registering makes a member active, and only a reset makes them pending again. */
function statusAfter(row: MemberRow, wanted: MemberStatus = row.status): MemberStatus {
  if (wanted === 'disabled') return wanted
  if (wanted === 'pending' && row.passwordHash) {
    throw fieldRefusal('refused', 'status', 'Use "Reset sign-in" to return a member to pending')
  }
  return row.passwordHash ? 'active' : 'pending'
}

async function invite(
  context: Context,
  prepare: (tx: Tx) => Promise<Invitation>
): Promise<InvitedMember> {
  const invitation = await context.db.write(context.caller.societyId, prepare)
  mailInvitations(context, context.caller.society, [invitation])
  return toInvitedMember(invitation)
}

export async function listMembers(
  { db, caller }: Context,
  query: MemberSearch
): Promise<Page<Member>> {
  if (query.q) {
    const matches = await db.scan((scan) => searchMembers(scan, caller, query))
    return toRankedPage(matches, query.limit, toMember)
  }
  const rows = await selectMembers(db.read, caller, query, readCursor(query.cursor, textKey))
  return toPage(rows, query.limit, (row) => row.numberKey, toMember)
}

export async function getMember({ db, caller }: Context, id: string): Promise<Member> {
  return toMember(await requireMember(db.read, caller, id))
}

export async function updateMember(
  context: Context,
  id: string,
  changes: MemberChanges
): Promise<Member> {
  const { db, caller } = context
  const saved = await db.write(caller.societyId, async (tx) => {
    const current = await requireMember(tx, caller, id)
    const status = statusAfter(current, changes.status)
    const row = withEdits(current, { ...changes, status })
    refuseIfStale(changes, { before: toMember(current), after: toMember(row) })
    await requireFreeNumbers(tx, caller, row)
    if (!isActiveAdmin(row)) await keepAnAdministrator(tx, current)
    if (status === 'disabled') await endSessionsByDisabling(tx, { ...caller, memberId: id })
    const invitation = withCodeForNewAddress(context, current, row)
    await saveMember(tx, invitation?.row ?? row)
    return { row, invitations: invitation && status === 'pending' ? [invitation] : [] }
  })
  mailInvitations(context, caller.society, saved.invitations)
  return toMember(saved.row)
}

export function deleteMember({ db, caller }: Context, id: string): Promise<void> {
  return db.write(caller.societyId, async (tx) => {
    const row = await requireMember(tx, caller, id)
    await keepAnAdministrator(tx, row)
    await deleteMemberRow(tx, row).catch((error: unknown) => {
      if (!isStillReferenced(error)) throw error
      throw new Refusal(
        'has_history',
        `${row.fullName} still has accounts or other records. Disable the member instead.`
      )
    })
    // Last, because it may read every entry. Refusing takes the deletion back.
    if (await isNamedInBooks(tx, row)) {
      const message = `${row.fullName}’s name is on entries or corrections in the books. Disable the member instead.`
      throw new Refusal('has_history', message)
    }
  })
}

/**
 * The username stays theirs, so that nobody else takes it before they register again. Their sessions
 * stop working but stay on record until then, so that the app can say what to do.
 */
export async function returnToPending(
  tx: Tx,
  platform: Platform,
  row: MemberRow
): Promise<Invitation> {
  const pending: MemberRow = { ...row, status: 'pending', passwordHash: null, signInWasReset: 1 }
  const invitation = withNewCode(platform, pending)
  await saveMember(tx, invitation.row)
  return invitation
}

export function resetSignIn(context: Context, id: string): Promise<InvitedMember> {
  return invite(context, async (tx) => {
    const row = await requireMember(tx, context.caller, id)
    if (row.status === 'disabled') throw new Refusal('refused', 'Enable this member first')
    await keepAnAdministrator(tx, row)
    return returnToPending(tx, context, row)
  })
}

export function reissueCode(context: Context, id: string): Promise<InvitedMember> {
  return invite(context, async (tx) => {
    const row = await requireMember(tx, context.caller, id)
    if (row.status !== 'pending') {
      throw new Refusal('refused', 'Only a pending member needs an activation code')
    }
    const invitation = withNewCode(context, row)
    await saveMember(tx, invitation.row)
    return invitation
  })
}
