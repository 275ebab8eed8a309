import { expect, test } from 'vitest'
import { ACCOUNTS, MEMBERS, MOVES, useOffices } from '../../../test/imports'
import { refusalOf } from '../../../test/use-server'

const { officeWithAccount } = await useOffices()

test('an undo takes imports out in reverse order, as corrections, and frees their files', async () => {
  const { send, undo, api, members, accounts, accountOf, balancesOf } = await officeWithAccount()
  const rows = Array.from({ length: 2500 }, (_, no) => `TD-0073,5/3/26,credit,1,No ${no}`)
  const moves = await send('transactions', MOVES + rows.join('\n'))
  expect((await refusalOf(undo(members))).message).toContain('Zoë Rao has the account TD-0073')
  expect((await refusalOf(undo(accounts))).message).toContain('TD-0073 has been posted to')

  const undone = await undo(moves)
  expect(await undo(moves)).toEqual(undone)
  expect(await balancesOf('TD-0073')).toEqual([100])
  expect((await api.ledger.societyCorrections()).items).toMatchObject([
    { action: 'undo_import', reason: '2,500 transactions from transactions.csv' },
  ])
  const params = { id: (await accountOf('TD-0073')).id }
  expect((await api.ledger.accountCorrections({ params })).items[0]).toMatchObject({
    action: 'undo_import',
    before: { amount: '1.00', description: 'No 2499' },
  })
  await undo(accounts)
  await undo(members)
  expect((await api.members.list()).items).toHaveLength(1)
  await send('members', MEMBERS)
  const { items } = await api.imports.list()
  expect(items.map((each) => each.undoneBy)).toEqual([null, ...Array(3).fill('Sample Secretary')])
})

test('an undo is still possible after a form was saved untouched', async () => {
  const { api, accountOf, accounts, members, undo } = await officeWithAccount()
  const { id, schemeName, memberId, memberName } = await accountOf('TD-0073')
  await api.accounts.update({ params: { id }, body: { schemeName } })
  await api.members.update({
    params: { id: memberId },
    body: { fullName: memberName, phone: '' },
  })
  for (const past of [accounts, members]) expect((await undo(past)).undoneAt).not.toBeNull()
})

test('an undo is refused while an edited row is there, or where the ledger forbids it', async () => {
  const { send, undo, api, post, accountOf, historyOf, balancesOf } = await officeWithAccount()
  const spent = await send('transactions', `${MOVES}TD-0073,5/3/26,credit,500,`)
  await post((await accountOf('TD-0073')).id, '2026-04-01', '-400')
  expect(await refusalOf(undo(spent))).toMatchObject({ code: 'overdraft' })

  const edited = await send('transactions', `${MOVES}TD-0073,5/4/26,credit,7,`)
  const { id, version } = (await historyOf('TD-0073'))[3]!
  await api.ledger.edit({ params: { id }, body: { version, amount: '8' } })
  expect((await refusalOf(undo(edited))).message).toContain(
    '1 of its transactions has since been edited (TD-0073 on 5 Apr 2026)'
  )
  expect(await balancesOf('TD-0073')).toEqual([100, 600, 200, 208])
  await api.ledger.remove({ params: { id }, query: { version: version + 1 } })
  await undo(edited)

  const members = await send('members', 'membershipNo,fullName\nE1,One\nE2,Two')
  const [one] = (await api.members.list({ query: { q: 'E1' } })).items
  await api.members.update({ params: { id: one!.id }, body: { fullName: 'Uno' } })
  expect((await refusalOf(undo(members))).status).toBe(409)
  expect((await api.members.list()).items).toHaveLength(5)
  await api.members.remove({ params: { id: one!.id } })
  await undo(members)
  expect((await api.members.list()).items).toHaveLength(3)

  const accounts = await send('accounts', `${ACCOUNTS}0074,E3,Thrift,deposit,1/1/2020,9,`)
  const params = { id: (await accountOf('E3')).id }
  for (const schemeName of ['One', 'Two'])
    await api.accounts.update({ params, body: { schemeName } })
  expect((await refusalOf(undo(accounts))).message).toContain('has since been edited (E3)')
  expect(await balancesOf('E3')).toEqual([9])
})

test('an undo removes what is left after rows were deleted by hand, and frees the file', async () => {
  const { send, undo, api, accountOf, historyOf, balancesOf } = await officeWithAccount()
  const file = `${MOVES}TD-0073,5/3/26,credit,1,\nTD-0073,6/3/26,credit,20,`
  const moves = await send('transactions', file)
  const { id, version } = (await historyOf('TD-0073'))[1]!
  await api.ledger.remove({ params: { id }, query: { version } })
  expect((await refusalOf(send('transactions', file))).message).toContain('undo that import')
  await undo(moves)
  expect((await api.ledger.societyCorrections()).items).toMatchObject([
    { action: 'undo_import', reason: '1 transaction from transactions.csv' },
    { action: 'delete' },
  ])
  await send('transactions', file)
  expect(await balancesOf('TD-0073')).toEqual([100, 101, 121])

  const two = `${ACCOUNTS}0074,N1,S,deposit,1/1/2020,,\n0074,N2,S,deposit,1/1/2020,5,`
  const accounts = await send('accounts', two)
  await api.accounts.remove({ params: { id: (await accountOf('N1')).id } })
  await undo(accounts)
  expect((await send('accounts', two)).rowCount).toBe(2)
})

test('an undo moves the entries between its own, even two that cancel each other', async () => {
  const { send, undo, post, accountOf, balancesOf } = await officeWithAccount()
  const rows = ['5/3/26,credit,1', '6/3/26,debit,2', '9/3/26,credit,4', '12/3/26,credit,8']
  const moves = await send('transactions', MOVES + rows.map((row) => `TD-0073,${row},`).join('\n'))
  const { id } = await accountOf('TD-0073')
  await post(id, '2026-03-07', '50')
  await post(id, '2026-03-08', '-50')
  await post(id, '2026-03-10', '-30')
  expect(await balancesOf('TD-0073')).toEqual([100, 101, 99, 149, 99, 103, 73, 81])
  await undo(moves)
  expect(await balancesOf('TD-0073')).toEqual([100, 150, 100, 70])
})
