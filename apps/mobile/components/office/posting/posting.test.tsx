import { fill, network, openApp, pickDate, press, screen, see, server, TABLET } from '@/test/app'

async function depositOf(balance: string) {
  const society = await server.addSociety()
  const holder = await society.addMember({ fullName: 'Sample Saver' })
  const { id } = await society.openAccount(holder.member.id, { accountNo: 'TD-42' })
  await society.post(id, '2026-01-10', balance)
  const rows = async () =>
    (await holder.api.history.transactions({ params: { id }, query: {} })).items
  return { admin: society.admin, holder, id, rows }
}

test('check 4, Transaction posting: a debit of 250.00 on 1,000.00 leaves 750.00', async () => {
  const { admin, holder, id, rows } = await depositOf('1000')
  await openApp({ as: admin, path: `/admin/accounts/${id}` })
  await press('Post a transaction')
  await press('Debit')
  await fill({ Amount: '250' })
  await pickDate('Date', '2026-03-05')
  await see('₹750.00')
  await press('Post debit')
  await see('Posted a debit of ₹250.00')

  await openApp({ as: holder, path: `/accounts/${id}` })
  await see('₹750.00')
  expect(await screen.findByRole('button', { name: /250\.00.*₹750\.00/ })).toBeTruthy()
  expect((await rows())[0]).toMatchObject({ date: '2026-03-05', balanceAfter: '750.00' })
})

test('check 5, Overdraw: 150.00 from 100.00 is refused; a retried 50.00 posts once', async () => {
  const { admin, rows } = await depositOf('100')
  await openApp({ as: admin, path: '/admin/post', size: TABLET })
  await fill({ Account: 'saver' })
  await press(/Sample Saver/)
  await press('Debit')
  await fill({ Amount: '150' })
  await press('Post debit')
  await see(/This would take TD-42 below zero/)
  expect(await rows()).toHaveLength(1)

  await press('Change: the slip for TD-42')
  await fill({ Amount: '50' })
  network.onReply = (reply) => {
    if (reply.status === 201) reply.status = 504
  }
  await press('Post debit')
  await see(/this may already be saved/)
  network.onReply = undefined
  await press('Send again: the slip for TD-42')
  await see('Just posted: 1')
  expect((await rows()).map((row) => row.balanceAfter)).toEqual(['50.00', '100.00'])
})
