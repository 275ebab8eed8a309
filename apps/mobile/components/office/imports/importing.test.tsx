import { waitFor } from '@testing-library/react-native'
import { openApp, press, see, server, setOnline } from '@/test/app'
import { willPick } from '@/test/fakes/pickers'
import { viewer } from '@/test/fakes/viewer'

const willPickCsv = (rows: string) =>
  willPick({
    name: 'Members – 2026.csv',
    mimeType: 'text/comma-separated-values',
    bytes: `Member No.,Name\n${rows}`,
  })

test("a file from the phone's own storage is corrected, imported, and ends in slips", async () => {
  const society = await server.addSociety()
  await openApp({ as: society.admin, path: '/admin/imports/members' })

  willPickCsv('0073,Zoë Rao\n0073,Imran Khan')
  await press('Choose file')
  await press('Continue')
  await see('0073 is also on line 2')

  willPickCsv('0073,Zoë Rao\n0074,Imran Khan')
  await press('Choose file again')
  await press('Continue')
  await see('Compare with your books')
  setOnline(false)
  await see('Needs internet')
  setOnline(true)
  await press('Import 2 members')

  await see('2 activation codes')
  const { items } = await society.admin.api.imports.list()
  expect(items).toMatchObject([{ fileName: 'Members – 2026.csv', rowCount: 2 }])
  await press('Slips to print')
  await waitFor(() => expect(viewer.opened[0]?.bytes.toString('latin1', 0, 4)).toBe('%PDF'))
})
