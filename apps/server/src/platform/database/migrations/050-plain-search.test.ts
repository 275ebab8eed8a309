import { expect, test } from 'vitest'
import { useServer } from '../../../../test/use-server'
import { convertSearch } from './050-plain-search-conversion'

const server = await useServer()

test('what version 0.1.0 stored with accents is found without them', async () => {
  const { admin, addPendingMember, openAccount, post } = await server.addSociety()
  const { members, accounts, history, ledger } = admin.api
  const { id, societyId } = await addPendingMember({ fullName: 'Zoë' })
  const params = await openAccount(id, { schemeName: 'Épargne' })
  const row = await post(params.id, '2026-01-10', '5', { description: 'Café' })
  await ledger.edit({ params: row, body: { version: 1, amount: '6', reason: 'Mislaid' } })

  await server.platform.db.write(societyId, async (tx) => {
    await tx.updateTable('members').set({ searchText: 'zoë' }).where('id', '=', id).execute()
    await tx.updateTable('accounts').set({ searchText: 'épargne' }).execute()
    await tx.updateTable('transactions').set({ searchText: 'café' }).execute()
    await tx.updateTable('corrections').set({ searchText: '' }).execute()
    await convertSearch(tx)
  })
  const pages = await Promise.all([
    members.list({ query: { q: 'zoe' } }),
    accounts.search({ query: { q: 'epargne' } }),
    history.transactions({ params, query: { q: 'CAFÉ' } }),
    ledger.societyCorrections({ query: { q: 'cafe mislaid' } }),
  ])
  expect(pages.map(({ items }) => items.length)).toEqual([1, 1, 1, 1])
})
