import type { AccountChanges } from '@coop/contracts'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
const society = await server.addSociety()

test('a member lists their own accounts, in the order that they were opened', async () => {
  const { api, member } = await society.addMember()
  for (const accountNo of ['TD-a', 'SC-a']) await society.openAccount(member.id, { accountNo })
  await society.openAccount(society.admin.member.id)
  expect((await api.accounts.mine()).items).toMatchObject([
    { accountNo: 'TD-a', balance: '0.00' },
    { accountNo: 'SC-a' },
  ])
  const twin = await refusalOf(society.openAccount(member.id, { accountNo: 'td-A' }))
  expect(twin).toMatchObject({ status: 409, fields: { accountNo: expect.any(String) } })
})

test('an edit may not put the existing history outside the rules', async () => {
  const { id } = await society.openAccount(society.admin.member.id, { type: 'extra' })
  await society.post(id, '2026-02-01', '-5')
  await society.post(id, '2026-03-01', '10')
  const update = (body: AccountChanges) =>
    society.admin.api.accounts.update({ params: { id }, body })
  const other = await society.addPendingMember()

  expect((await refusalOf(update({ type: 'deposit' }))).fields.type).toContain('1 Feb 2026')
  expect((await refusalOf(update({ openedOn: '2026-02-02' }))).fields.openedOn).toContain('1 Feb')
  expect((await refusalOf(update({ memberId: other.id }))).fields).toHaveProperty('memberId')
  expect(await update({ balanceDate: '2026-02-01' })).toMatchObject({ balance: '5.00' })
  expect((await refusalOf(society.post(id, '2026-01-31', '1'))).message).toContain('already counts')
})
