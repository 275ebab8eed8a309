import { emailField, newMemberSchema, phoneField } from '@coop/contracts'
import { countOf, fold } from '@coop/domain'
import { isStillReferenced } from '../../platform/database/failures'
import { forEachPaced } from '../../platform/pacing'
import { keepCodeBatch } from '../activation-codes/service'
import { addMembers, mailInvitations } from '../members/service'
import { indexMembers, membershipNoColumn, type Layout, type RowOf } from '../tables/service'
import { cannotUndo, onceOnly, refuseEdited, sampleOf, saveInParts, Tally } from './plan'
import type { Importer, Job, Plan } from './plan'
import * as queries from './queries'

const layout = {
  columns: {
    membershipNo: membershipNoColumn,
    fullName: {
      type: 'text',
      aliases: ['member name', 'name of member', 'name of the member', 'name'],
      rule: newMemberSchema.shape.fullName,
    },
    email: {
      type: 'text',
      optional: true,
      aliases: ['email address', 'email id'],
      rule: emailField,
    },
    phone: {
      type: 'number',
      optional: true,
      aliases: ['phone no', 'mobile', 'mobile no', 'telephone', 'contact no'],
      rule: phoneField,
    },
  },
} as const satisfies Layout

type Row = RowOf<typeof layout>

/** Gives the lines that look like a member who is already there under a slightly other number. */
async function checkNumbers({ db, context, table, advance }: Job<Row>): Promise<number[]> {
  const known = await indexMembers(db, context.caller)
  const checkOnce = onceOnly(table.problems, 'membershipNo')
  const lookalikes: number[] = []
  await forEachPaced([...table.rows, ...table.faultyRows], (row, index) => {
    const { line, membershipNo, fullName } = row
    advance('checking', index + 1)
    if (!membershipNo) return
    checkOnce(line, membershipNo)
    const holder = known.get(membershipNo)
    if (holder) {
      const message = `${holder.fullName} already has the number ${holder.membershipNo}`
      return table.problems.add(line, 'membershipNo', message)
    }
    const near = known.get(known.nearMiss(membershipNo) ?? '')
    if (near && fold(near.fullName) === fold(fullName ?? '')) lookalikes.push(line)
  })
  return lookalikes
}

function mailNote({ context, table }: Job<Row>): string[] {
  const count = table.rows.reduce((sum, row) => sum + Number(row.email !== null), 0)
  if (count === 0 || !context.mailer.configured) return []
  return [`${countOf(count, 'member')} will be sent their activation code by e-mail.`]
}

async function plan(job: Job<Row>): Promise<Plan> {
  const { context, importId, table } = job
  const { society, societyId } = context.caller
  let invitations: Awaited<ReturnType<typeof addMembers>> = []
  return {
    matches: {
      lines: await checkNumbers(job),
      because: 'a member of that name has the same number, but for zeros or punctuation',
    },
    totals: new Tally().totals(table.rows.length),
    sample: sampleOf(table.rows).map(({ line, membershipNo, fullName, email, phone }) => {
      const detail = [membershipNo, email, phone].filter(Boolean).join(' · ')
      return { line, title: fullName, detail, kind: null, amount: null }
    }),
    notes: mailNote(job),
    async before(tx) {
      invitations = []
      await saveInParts(job, table.rows, async (part) => {
        const members = part.map((row) => ({ ...row, role: 'member' }) as const)
        const added = await addMembers(tx, context, { societyId, importId }, members)
        invitations.push(...added.filter(({ row }) => row.email !== null))
      })
      await keepCodeBatch(tx, context, importId, table.rows.length)
    },
    committed: () => mailInvitations(context, society, invitations),
  }
}

export const membersImporter: Importer<typeof layout> = {
  layout,
  template: Object.keys(layout.columns),
  plan,
  async undo(db, { caller }, id) {
    const registered = await queries.selectRegisteredMember(db, caller, id)
    if (registered) throw cannotUndo(`${registered.fullName} has registered.`)
    const held = await queries.selectAccountOfImportedMember(db, caller, id)
    if (held) {
      throw cannotUndo(`${held.fullName} has the account ${held.accountNo}. Remove accounts first.`)
    }
    const { all, edited, first } = await queries.countImported(db, caller, { id, table: 'members' })
    if (first) refuseEdited(edited, 'members', `number ${first}`)
    return {
      removes: all,
      remove: (tx) =>
        queries.deleteImportedMembers(tx, caller, id).catch((error: unknown) => {
          if (!isStillReferenced(error)) throw error
          throw cannotUndo('one of its members is on a recovery sheet or has a document.')
        }),
    }
  },
}
