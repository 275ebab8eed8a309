import { expect, test } from 'vitest'
import type { Person } from '../../../test/society'
import { fileForm } from '../../../test/uploads'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
const { admin, addMember, addPendingMember, openAccount, post } = await server.addSociety()
const account = await openAccount(admin.member.id)
const entry = { date: '2026-01-10', kind: 'credit', amount: '5' } as const

const deeds: Record<string, (api: Person['api']) => Promise<unknown>> = {
  'an entry': (api) => api.ledger.post({ params: account, body: entry }),
  'a correction': async (api) =>
    api.ledger.remove({ params: await post(account.id, entry.date, '7'), query: { version: 1 } }),
  'a batch': (api) =>
    api.imports.members({ form: fileForm('members.csv', 'membershipNo,fullName\nB1,Brought In') }),
  'a decision': async (api) => {
    const body = { type: 'other', subject: 'Pass book', details: 'Mine is full' } as const
    const params = await admin.api.applications.create({ body })
    return api.applications.decide({ params, body: { status: 'approved' } })
  },
}

test.each(Object.keys(deeds))('an administrator whose name is on %s is kept', async (deed) => {
  const { api, member: params } = await addMember({ role: 'admin' })
  await deeds[deed]?.(api)
  await admin.api.members.update({ params, body: { role: 'member' } })
  const refusal = await refusalOf(admin.api.members.remove({ params }))
  expect(refusal).toMatchObject({ code: 'has_history', status: 409 })
  expect((await api.accounts.mine()).items).toEqual([])
})

test('an administrator who has done nothing can be deleted', async () => {
  const { member: params } = await addMember({ role: 'admin' })
  await admin.api.members.remove({ params })
  expect((await refusalOf(admin.api.members.get({ params }))).status).toBe(404)
})

test('an emptied account keeps its holder, whose name stays on its corrections', async () => {
  const { accounts, ledger, members } = admin.api
  const holder = await addPendingMember({ fullName: 'First Holder' })
  const params = await openAccount(holder.id)
  await ledger.remove({ params: await post(params.id, entry.date, '9'), query: { version: 1 } })
  const refusal = await refusalOf(accounts.update({ params, body: { memberId: admin.member.id } }))
  expect(refusal.fields).toHaveProperty('memberId')

  await accounts.remove({ params })
  await members.remove({ params: holder })
  const { items } = await ledger.societyCorrections({ query: { q: 'first holder' } })
  expect(items.map(({ memberName }) => memberName)).toEqual(['First Holder'])
})
