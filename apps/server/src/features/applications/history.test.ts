import { limits, type NewApplication } from '@coop/contracts'
import { describe, expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'
import { DAY_MS } from '../../platform/clock'

const server = await useServer()
const society = await server.addSociety()
const office = society.admin.api.applications
const member = await society.addMember()
const own = member.api.applications
const colleague = await society.addMember({ role: 'admin', fullName: 'Sample Treasurer' })

const loan: NewApplication = { type: 'loan', subject: 'Roof repair', details: 'I need 60,000' }
const QUESTION = 'Over how many months?'

async function asked() {
  const params = await own.create({ body: loan })
  await office.decide({ params, body: { status: 'info_requested', remark: QUESTION } })
  return params
}

describe('the history is only added to', () => {
  test('a reply leaves the request as it was, and a retry adds nothing', async () => {
    const params = await asked()
    const body = { reply: '24 months', answering: QUESTION }
    const replied = await own.reply({ params, body })
    expect(replied).toMatchObject({ ...loan, status: 'submitted', question: null })
    expect(replied.history.at(-1)).toMatchObject({ action: 'reply', reply: '24 months' })
    expect(await own.reply({ params, body })).toEqual(replied)

    await office.decide({ params, body: { status: 'approved' } })
    expect((await refusalOf(own.reply({ params, body: { reply: '12' } }))).status).toBe(422)
  })

  test('an edit keeps the earlier text, and a save with no change answers nothing', async () => {
    const params = await asked()
    const before = await own.get({ params })
    expect(await own.update({ params, body: loan })).toEqual(before)
    const { history } = await own.update({ params, body: { details: 'I need 70,000' } })
    expect(history.at(-1)).toMatchObject({ action: 'edit', status: 'submitted', earlierText: loan })
  })

  test('a reworded remark is a new line under its own author, who then cannot be deleted', async () => {
    const params = await asked()
    const author = await society.addMember({ role: 'admin', fullName: 'Sample Clerk' })
    const remark = 'Over how many years?'
    const { history, question } = await author.api.applications.editRemark({
      params,
      body: { remark },
    })
    expect(question).toBe(remark)
    expect(history.slice(1)).toMatchObject([
      { action: 'status', remark: QUESTION, changedBy: society.admin.member.fullName },
      { action: 'remark', remark, changedBy: 'Sample Clerk' },
    ])
    const removal = society.admin.api.members.remove({ params: author.member })
    expect((await refusalOf(removal)).code).toBe('has_history')
  })
})

describe('a form that was left open', () => {
  test('does not answer a question that it never showed', async () => {
    const params = await asked()
    const sends = [
      own.update({ params, body: { subject: 'Roof', answering: null } }),
      own.update({ params, body: { answering: null } }),
      own.reply({ params, body: { reply: 'Yes', answering: 'An earlier question' } }),
    ]
    for (const refusal of await Promise.all(sends.map(refusalOf))) {
      expect(refusal).toMatchObject({ code: 'stale_version', current: { question: QUESTION } })
    }
    expect(await own.get({ params })).toMatchObject({ ...loan, status: 'info_requested' })
  })

  test('does not undo an edit from another device', async () => {
    const params = await own.create({ body: loan })
    const seen = { details: loan.details }
    await own.update({ params, body: { details: 'I need 70,000', seen } })
    const refusal = await refusalOf(own.update({ params, body: { details: 'Soon', seen } }))
    expect(refusal.fields.details).toContain('I need 70,000')
  })
})

test('an administrator decides their own application only if there is no other', async () => {
  const body = { status: 'approved', remark: 'Agreed' } as const
  const params = await office.create({ body: loan })
  expect((await refusalOf(office.decide({ params, body }))).message).toMatch(/your own/)
  await colleague.api.applications.decide({ params, body: { ...body, status: 'rejected' } })
  expect((await refusalOf(office.editRemark({ params, body: { remark: 'Yes' } }))).status).toBe(422)

  const alone = (await server.addSociety()).admin.api.applications
  const decided = await alone.decide({ params: await alone.create({ body: loan }), body })
  expect(decided.status).toBe('approved')
})

describe('asking about an entry', () => {
  async function entryOf(memberId: string) {
    const account = await society.openAccount(memberId)
    return { account, row: await society.post(account.id, '2026-03-05', '500') }
  }

  test('the office sees the entry as it was, after a correction and a deletion too', async () => {
    const { account, row } = await entryOf(member.member.id)
    const params = await own.create({ body: { ...loan, transactionId: row.id } })
    const asAsked = { accountNo: account.accountNo, date: '2026-03-05', amount: '500.00' }
    const entry = async () => (await office.get({ params })).entry
    expect(await entry()).toMatchObject({ ...asAsked, since: 'unchanged' })

    const { ledger } = society.admin.api
    await ledger.edit({ params: row, body: { amount: '50', version: 1 } })
    expect(await entry()).toMatchObject({ ...asAsked, since: 'corrected' })
    await ledger.remove({ params: row, query: { version: 2 } })
    expect(await entry()).toMatchObject({ ...asAsked, since: 'deleted' })
    expect((await own.mine()).items[0]?.entry).toEqual(await entry())

    const board = (await society.addMember({ role: 'board' })).api.applications
    expect(await board.get({ params })).toMatchObject({ transactionId: row.id, entry: null })
  })

  test("another member's entry gets the answer that a missing one does", async () => {
    const { row } = await entryOf((await society.addMember()).member.id)
    const stranger = (await server.addSociety()).admin.api.applications
    for (const asker of [own, office, stranger]) {
      const refusal = await refusalOf(asker.create({ body: { ...loan, transactionId: row.id } }))
      expect([refusal.status, refusal.message]).toEqual([404, 'No such transaction'])
    }
  })
})

test('a member adds at most 100 steps a day, and can still withdraw', async () => {
  const busy = (await society.addMember()).api.applications
  const params = await busy.create({ body: loan, idempotencyKey: 'first' })
  for (let step = 1; step < limits.applicationStepsPerDay; step++) {
    await busy.update({ params, body: { details: `Try ${step}` } })
  }
  for (const oneMore of [
    () => busy.create({ body: loan }),
    () => busy.update({ params, body: { details: 'Again' } }),
    () => busy.reply({ params, body: { reply: 'Again' } }),
  ]) {
    expect((await refusalOf(oneMore())).code).toBe('limit_exceeded')
  }
  expect((await busy.create({ body: loan, idempotencyKey: 'first' })).id).toBe(params.id)
  await own.create({ body: loan })
  await busy.withdraw({ params })
  server.clock.advance(DAY_MS)
  await busy.create({ body: loan })
})
