import type { SampleRow } from '@coop/contracts'
import { countOf, fold, formatFigure, toDecimal } from '@coop/domain'
import { isStillReferenced } from '../../platform/database/failures'
import { newId } from '../../platform/ids'
import { forEachPaced, mapPaced } from '../../platform/pacing'
import { keepCodeBatch } from '../activation-codes/service'
import { addMembers, mailInvitations } from '../members/service'
import { SchemeBook } from '../schemes/service'
import { indexAccounts, indexMembers, type FaultyRow, type Row } from '../spreadsheets/service'
import { undoAccounts } from './accounts'
import { planOpenings } from './openings'
import { askForOnlyNew, cannotUndo, confirmMatches, onceOnly, refuseEdited } from './plan'
import { sampleOf, saveInParts, type Importer, type Job, type Plan } from './plan'
import * as queries from './queries'
import { openingsInRegister, type RegisterRow } from './register'

type OwnJob = Job<'members'>

interface Person extends RegisterRow {
  row: Row<'members'>
  isNew: boolean
}

/** `lookalikes` are the lines of someone who is there under a slightly different number. */
async function findPeople(job: OwnJob): Promise<{ people: Person[]; lookalikes: number[] }> {
  const { db, context, table, problems, advance } = job
  const known = await indexMembers(db, context.caller)
  const employees = new Map<string, string>()
  await forEachPaced(known.values(), ({ employeeNo, fullName }) => {
    if (employeeNo) employees.set(fold(employeeNo), fullName)
  })
  const [checkOnce, checkEmployeeOnce] = [onceOnly(problems), onceOnly(problems)]
  const lookalikes: number[] = []
  const holderOf = (row: FaultyRow<'members'>): Person['member'] | undefined => {
    const { line, membershipNo = '', employeeNo, fullName = '' } = row
    if (membershipNo) checkOnce(line, 'membershipNo', membershipNo)
    if (employeeNo) checkEmployeeOnce(line, 'employeeNo', employeeNo)
    const holder = known.get(membershipNo)
    if (holder && fold(holder.fullName) !== fold(fullName)) {
      const message = `${holder.fullName} already has the number ${holder.membershipNo}`
      problems.add(line, 'membershipNo', message)
    }
    if (holder) return holder
    const employee = employeeNo && employees.get(fold(employeeNo))
    if (employee) problems.add(line, 'employeeNo', `${employee} already has this employee number`)
    const near = known.get(known.nearMiss(membershipNo) ?? '')
    if (near && fold(near.fullName) === fold(fullName)) lookalikes.push(line)
  }

  const people: Person[] = []
  await forEachPaced(table.rows, (row, index) => {
    advance('checking', index + 1)
    const holder = holderOf(row)
    people.push({
      row,
      isNew: !holder,
      member: holder ?? { id: newId(), membershipNo: row.membershipNo },
    })
  })
  await forEachPaced(table.faultyRows, holderOf)
  return { people, lookalikes }
}

function mailNote({ context }: OwnJob, added: Person[]): string[] {
  const count = added.reduce((sum, { row }) => sum + Number(row.email !== null), 0)
  if (count === 0 || !context.mailer) return []
  return [`${countOf(count, 'member')} will be sent their activation code by e-mail.`]
}

function toSample({ row }: Person, { table, context }: OwnJob): SampleRow {
  const { line, membershipNo, employeeNo, fullName, email, phone, inSchemes = [] } = row
  const balances = table.schemes.map(({ schemeName }, at) => {
    const units = inSchemes[at] ?? null
    const { moneyStyle } = context.caller.society
    return units !== null && `${schemeName} ${formatFigure(toDecimal(units), moneyStyle)}`
  })
  const detail = [membershipNo, employeeNo, email, phone, ...balances].filter(Boolean).join(' · ')
  return { line, title: fullName, detail, kind: null, amount: null }
}

async function plan(job: OwnJob): Promise<Plan> {
  const { db, context, importId, table } = job
  const { caller } = context
  const { people, lookalikes } = await findPeople(job)
  const added = people.filter(({ isNew }) => isNew)
  const book = await SchemeBook.read(db, caller)
  const { openings } =
    table.schemes.length > 0
      ? await openingsInRegister(job, people, { book, accounts: await indexAccounts(db, caller) })
      : { openings: [] }
  const accounts = await planOpenings(job, openings, book)

  const there = people.filter(({ isNew }) => !isNew).map(({ row }) => row.line)
  const matches = [
    ...askForOnlyNew(job, there, added.length + openings.length + table.faultyRows.length > 0),
    ...confirmMatches(job, lookalikes, {
      topic: 'already_there',
      because: 'a member of that name has the same number, but for zeros or punctuation',
      question: 'Add them as other members?',
    }),
  ]
  let invitations: Awaited<ReturnType<typeof addMembers>> = []
  return {
    ...accounts,
    matches,
    totals: { ...accounts.totals, rowCount: added.length },
    sample: sampleOf(added.length > 0 ? added : people).map((each) => toSample(each, job)),
    notes: [...accounts.notes, ...mailNote(job, added)],
    async before(tx) {
      invitations = []
      await saveInParts(job, added, async (part) => {
        const members = await mapPaced(
          part,
          ({ row, member }) => ({ ...row, ...member, role: 'member' }) as const
        )
        const made = await addMembers(
          tx,
          context,
          { societyId: caller.societyId, importId },
          members
        )
        invitations.push(...made.filter(({ row }) => row.email !== null))
      })
      if (added.length > 0) await keepCodeBatch(tx, context, importId, added.length)
      await accounts.before(tx)
    },
    committed: () => mailInvitations(context, caller.society, invitations),
  }
}

export const membersImporter: Importer<'members'> = {
  template: ['membershipNo', 'fullName', 'email', 'phone', 'employeeNo'],
  plan,
  async undo(db, context, id) {
    const { caller } = context
    const registered = await queries.selectRegisteredMember(db, caller, id)
    if (registered) throw cannotUndo(`${registered.fullName} has registered.`)
    const held = await queries.selectAccountOfImportedMember(db, caller, id)
    if (held) {
      throw cannotUndo(`${held.fullName} has the account ${held.accountNo}. Remove accounts first.`)
    }
    const { all, edited, first } = await queries.countImported(db, caller, { id, table: 'members' })
    if (first) refuseEdited(edited, 'members', `number ${first}`)
    const accounts = await undoAccounts(db, context, id)
    return {
      removes: all,
      async remove(tx) {
        await accounts.remove(tx)
        await queries.deleteImportedMembers(tx, caller, id).catch((error: unknown) => {
          if (!isStillReferenced(error)) throw error
          throw cannotUndo('one of its members is on a recovery sheet or has a document.')
        })
      },
    }
  },
}
