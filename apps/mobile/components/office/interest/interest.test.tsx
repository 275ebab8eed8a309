import { fill, openApp, press, see, server } from '@/test/app'

test('the office posts a run, and its entry says how it was worked out', async () => {
  const { admin, openAccount, post } = await server.addSociety()
  const body = { name: 'Thrift', type: 'deposit', method: 'closing' } as const
  const { id: schemeId } = await admin.api.schemes.create({ body })
  const account = await openAccount(admin.member.id, { schemeId })
  await post(account.id, '2020-01-01', '12000')
  await openApp({ as: admin, path: '/admin/interest/new' })

  await fill({ Rate: '10' })
  await press('Preview')
  await press('Post 1 entry')
  await see(/Posted by Sample Secretary/)
  await press(new RegExp(account.accountNo))
  await press('How was this worked out?')
  await see(/For April: ₹12,000.00 × 10% ÷ 12, which comes to ₹100.00/)
  expect((await admin.api.accounts.get({ params: account })).balance).toBe('13200.00')
})

test('a matured deposit is paid out with its interest filled in', async () => {
  const { admin, openAccount, post } = await server.addSociety()
  const terms = { accountNo: 'FD-1', openedOn: '2024-01-31', termMonths: 12, ratePercent: '8.5' }
  const params = await openAccount(admin.member.id, terms)
  await post(params.id, terms.openedOn, '100000')
  await openApp({ as: admin, path: '/admin/maturing' })

  await press('Pay out FD-1')
  await see(/The expected value, less what was paid in/)
  await press('Pay out and close')
  await see('Nothing matures soon')
  const { items } = await admin.api.history.transactions({ params })
  expect(items.map((row) => row.amount)).toEqual(['108774.80', '8774.80', '100000.00'])
})
