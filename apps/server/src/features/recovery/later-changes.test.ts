import { expect, test } from 'vitest'
import { march, useSheetServer } from '../../../test/sheet-society'
import { refusalOf } from '../../../test/use-server'

const { setUp } = await useSheetServer()

test('rows follow a renumbering, and the old file still makes no difference', async () => {
  const { api, ben, replace, uploadAndPost, change, rowsOf, credits, thrift } = await setUp()
  const sheet = await uploadAndPost('2026-03', march, '2026-04-05')
  await change(thrift, { accountNo: 'NEW-1' })
  expect((await replace('2026-03', march)).differences.count).toBe(0)
  expect((await replace('2026-03', march)).differences.count).toBe(0)
  expect(await credits(thrift)).toEqual(['2026-04-05 2500.00 v1'])
  const both = await refusalOf(replace('2026-03', [...march, '0073,NEW-1,5,5']))
  expect(both.rows).toMatchObject([{ line: 5, message: 'NEW-1 is also on line 2' }])

  await api.members.update({ params: { id: ben.id }, body: { membershipNo: '7400' } })
  expect(await rowsOf(sheet)).toMatchObject([{ accountNo: 'NEW-1' }, {}, { membershipNo: '7400' }])
})

test('no row is credited to a deleted account, a new holder, or an account twice', async () => {
  const { society, api, ben, upload, post, change, credits, rowsOf, thrift, shares, bens } =
    await setUp()
  const borrower = await society.addPendingMember({ membershipNo: '90' })
  const sheet = await upload('2026-03', [...march, '74,LOAN-1,9,9', '90,LOAN-2,9,9'])
  await api.accounts.remove({ params: { id: thrift.id } })
  await change(shares, { memberId: ben.id })
  await change(bens, { accountNo: 'LOAN-1' })
  expect(await post(sheet, '2026-04-05')).toMatchObject({
    creditsAdded: 1,
    notPosted: { count: 4 },
  })
  expect([await credits(shares), await credits(bens)]).toEqual([[], ['2026-04-05 1200.00 v1']])
  expect((await api.payments.list({ params: { id: shares.id } })).items).toEqual([])
  expect((await rowsOf(sheet))[0]).toMatchObject({ accountNo: 'TD-0073', accountId: null })
  const removal = api.members.remove({ params: { id: borrower.id } })
  expect((await refusalOf(removal)).code).toBe('has_history')
})

test('a posted sheet waits whenever a loan row comes by an account, and no longer', async () => {
  const { society, api, asha, ben, uploadAndPost, change, waiting } = await setUp()
  await uploadAndPost('2026-03', [...march, '74,RD-1,9,9', '74,RD-2,9,9'], '2026-04-05')
  const account = await society.openAccount(asha.id, { accountNo: 'RD-1' })
  const seen = [await waiting()]
  for (const changes of [{ memberId: ben.id }, { accountNo: 'RD-3' }, { accountNo: 'RD-2' }]) {
    await change(account, changes)
    seen.push(await waiting())
  }
  await api.accounts.remove({ params: { id: account.id } })
  expect([...seen, await waiting()]).toEqual([0, 1, 0, 1, 0])
})
