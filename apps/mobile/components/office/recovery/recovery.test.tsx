import { sheetsOf, sheetText } from '../../../../server/test/sheets'
import { createCipher } from '@/lib/device/cipher'
import { memberStorage } from '@/lib/device/storage'
import { useSession } from '@/store/session'
import { openApp, press, screen, see, server, setOnline, waitFor } from '@/test/app'
import { willPick } from '@/test/fakes/pickers'

const pickSheet = (lines: string[]) =>
  willPick({ name: 'sheet.csv', mimeType: 'text/csv', bytes: sheetText(lines) })

async function savedCache() {
  const cipher = createCipher(useSession.getState().session!.cacheKey)
  return cipher.open((await memberStorage.getItem('cache')) ?? '')
}

test('check 7, Recovery CSV: an unknown number is listed and no sheet is saved', async () => {
  const society = await server.addSociety()
  const { api } = society.admin
  const { id } = await society.addPendingMember({ membershipNo: '0042' })
  await society.openAccount(id, { accountNo: 'TD-0042' })
  await openApp({ as: society.admin, path: '/admin/recovery/new' })

  pickSheet(['0042,TD-0042,2500,2500', '9999,TD-9999,2500,2500'])
  await press('Choose file')
  await press('Continue')
  await see('Line 3 · membershipNo')
  await see('No member has the number 9999.')
  expect(screen.queryAllByText('Save sheet').length).toBe(0)
  expect((await api.recovery.list()).items).toEqual([])

  pickSheet(['0042,TD-0042,2500,2500'])
  await press('Choose file again')
  await press('Continue')
  await press('Save sheet')
  await see('Post to accounts')
  expect((await api.recovery.list()).items).toMatchObject([{ recoveredAmount: '2500.00' }])
})

test('Payments is still there after a restart offline', async () => {
  const society = await server.addSociety()
  const member = await society.addMember({ membershipNo: '1' })
  const { id } = await society.openAccount(member.member.id, { accountNo: 'TD-1' })
  await sheetsOf(society).uploadAndPost('2026-03', ['1,TD-1,2500,1500'], '2026-04-05')
  // A closed account ends at its last sheet, which keeps March on top whatever today is.
  await society.admin.api.accounts.update({ params: { id }, body: { status: 'closed' } })
  await openApp({ as: member, path: `/accounts/${id}` })
  await press('Payments')
  await see('Part paid · ₹1,000.00 short')
  await waitFor(async () => expect(await savedCache()).toContain('part_paid'))

  setOnline(false)
  await openApp({ path: `/accounts/${id}` })
  await press('Payments')
  await see(/Last updated/)
  await press(/^March 2026, Part paid · ₹1,000.00 short, ₹1,500.00 of ₹2,500.00/)
  await see('Sheet 2026-03')
})

test('a month whose amount came in by another way does not read as uncredited', async () => {
  const society = await server.addSociety()
  const member = await society.addMember({ membershipNo: '1' })
  const { id } = await society.openAccount(member.member.id, { accountNo: 'TD-1' })
  await society.post(id, '2026-03-31', '1500')
  await sheetsOf(society).upload('2026-03', ['1,TD-1,2500,1500'])
  await society.admin.api.accounts.update({ params: { id }, body: { status: 'closed' } })
  await openApp({ as: member, path: `/accounts/${id}` })
  await press('Payments')
  await see(/^Recovered · the same amount came in on 31 Mar/)
  await see('₹1,000.00 less than was due')
})
