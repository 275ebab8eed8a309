import type { InvitedMember, Joining } from '@coop/contracts'
import { nextNumberAfter, numberKeyOf } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { MemberRow } from '../../platform/database/tables'
import { createOnce } from '../../platform/idempotency'
import { newId } from '../../platform/ids'
import { fieldRefusal, found, Refusal } from '../../platform/refusal'
import { addAccounts, newAccountRow, selectAccountByNumber } from '../accounts/service'
import { selectSchemes } from '../schemes/service'
import { selectMembershipNumbers } from './queries'
import * as members from './service'

// Apart from the service because accounts, which this opens, depend on the service.

export async function suggestNumber({
  db,
  caller,
}: Context): Promise<{ membershipNo: string | null }> {
  const numbers = await db.scan((scan) => selectMembershipNumbers(scan, caller))
  return { membershipNo: nextNumberAfter(numbers) }
}

async function openCompulsoryAccounts(tx: Tx, context: Context, member: MemberRow): Promise<void> {
  const schemes = await selectSchemes(tx, member)
  for (const scheme of schemes.filter(({ compulsory }) => compulsory)) {
    const accountNo = (scheme.numberPrefix ?? '') + member.membershipNo
    const twin = await selectAccountByNumber(tx, member, numberKeyOf(accountNo))
    if (twin) {
      const owner =
        twin.memberId === member.id ? `their ${twin.schemeName}` : `${twin.memberName}’s`
      const message = `Their ${scheme.name} account would be ${accountNo}, which is already the number of ${owner} account. Change this number, or how the scheme’s account numbers start.`
      throw fieldRefusal('already_exists', 'membershipNo', message)
    }
    const details = { memberId: member.id, accountNo, openedOn: todayFor(context) }
    await addAccounts(tx, [newAccountRow(scheme, details)])
  }
}

/** The code is drawn from the request's key, so a retry shows the one that has been mailed. */
export async function createMember(
  context: Context,
  input: Joining,
  key?: string
): Promise<InvitedMember> {
  const { db, caller } = context
  const origin = { societyId: caller.societyId, codeSeed: key || newId() }
  let added: members.Invitation[] = []
  const row = await db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, { key, request: input }, async () => {
      await members.requireFreeNumbers(tx, caller, input)
      added = await members.addMembers(tx, context, origin, [input])
      const member = found(added[0], 'member').row
      if (input.openAccounts !== false) await openCompulsoryAccounts(tx, context, member)
      return member.id
    })
    return members.requireMember(tx, caller, id)
  })
  members.mailInvitations(context, caller.society, added)
  const activationCode = members.batchCodeOf(context, row, origin.codeSeed)
  if (activationCode) return members.toInvitedMember({ row, activationCode })
  const message = `${row.fullName} has been added, and that code has since been used or replaced`
  throw new Refusal('already_exists', message)
}
