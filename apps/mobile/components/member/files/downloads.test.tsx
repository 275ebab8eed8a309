import { Platform } from 'react-native'
import {
  openApp,
  press,
  pullToRefresh,
  screen,
  see,
  server,
  setOnline,
  stored,
  waitFor,
} from '@/test/app'
import { disk } from '@/test/fakes/fileSystem'
import { viewer } from '@/test/fakes/viewer'
import { fileForm, samplePdf } from '../../../../server/test/uploads'

const bytes = samplePdf('receipt '.repeat(40_000))

async function memberWithReceipt() {
  const society = await server.addSociety()
  const asha = await society.addMember()
  const fields = { title: 'March receipt', category: 'receipt', memberId: asha.member.id }
  await society.admin.api.documents.upload({ form: fileForm('r.pdf', bytes, fields) })
  await openApp({ as: asha, path: '/documents' })
  return { society, asha }
}

const offered = (name: string) => screen.findAllByRole('button', { name })

async function opened(name: string) {
  viewer.opened = []
  await press(name)
  await waitFor(() => expect(viewer.opened.length).toBe(1))
  return viewer.opened[0]!
}

/** Stops the next download after its first piece, until the function returned is called. */
function holdDownload() {
  let release = () => {}
  const held = new Promise<void>((resolve) => (release = resolve))
  disk.onPiece = () => held
  return release
}

const fileCountIs = (count: number) => waitFor(() => expect(disk.files().length).toBe(count))

test('check 6, Offline document', async () => {
  const { society, asha } = await memberWithReceipt()
  await press('Download March receipt')
  await offered('Open March receipt')
  // The next save of the cache has the list in it.
  stored.delete('cache')
  await pullToRefresh()
  await waitFor(() => expect(stored.has('cache')).toBe(true))
  expect([...stored.values()].join()).not.toContain('March')

  setOnline(false)
  await openApp({ path: '/documents' })
  await see(/Last updated/)
  const file = await opened('Open March receipt')
  expect(file.bytes.equals(bytes)).toBe(true)
  expect([file.name, file.mimeType]).toEqual(['March receipt.pdf', 'application/pdf'])
  expect(file.by).toBe(Platform.OS === 'android' ? 'view' : 'share')
  viewer.installed = false
  expect((await opened('Open March receipt')).by).toBe('share')

  // A copy is its member's alone, and outlasts a session that merely ended.
  setOnline(true)
  const { id } = (await asha.api.documents.list()).items[0]!
  await society.admin.api.documents.update({ params: { id }, body: { memberId: null } })
  await openApp({ as: await society.addMember(), path: '/documents' })
  await offered('Download March receipt')
  await openApp({ as: asha, path: '/documents' })
  await offered('Open March receipt')

  await press('More')
  await press('Sign out')
  await see('Sign out?')
  await press('Sign out')
  await fileCountIs(0)
  await waitFor(() => expect([...stored.keys()]).toEqual(['societyCode']))
})

test('a download that is cut, cancelled or too big for the device leaves nothing', async () => {
  await memberWithReceipt()
  disk.onPiece = () => Promise.reject(new Error('Connection reset'))
  await press('Download March receipt')
  await see(/download didn't finish/)
  expect(disk.files()).toEqual([])

  disk.onPiece = () => (disk.freeBytes = 0)
  await press('Download March receipt')
  await see('Not enough space on device.')
  expect(disk.files()).toEqual([])

  disk.freeBytes = Infinity
  const release = holdDownload()
  const pressedAt = Date.now()
  await press('Download March receipt')
  // A double tap finds no Cancel under the finger. A slow machine only makes the wait longer.
  await offered('Cancel March receipt')
  expect(Date.now() - pressedAt).toBeGreaterThan(600)
  await fileCountIs(1)
  expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeLessThan(100)
  await press('Cancel March receipt')
  release()
  await fileCountIs(0)

  // Never released: the app is killed in the middle.
  holdDownload()
  await press('Download March receipt')
  await fileCountIs(1)
  await openApp({ path: '/documents' })
  await offered('Download March receipt')
  await fileCountIs(0)
})

test('a saved statement is not opened as current once the account or its holder has changed', async () => {
  const society = await server.addSociety()
  const asha = await society.addMember()
  const { id } = await society.openAccount(asha.member.id)
  await society.post(id, '2026-03-01', '1000')
  await openApp({ as: asha, path: `/accounts/${id}` })
  await press('Statement')
  await press('Download CSV')
  expect(String((await opened('Open CSV')).bytes)).toContain('1000.00')
  await press('Close')

  await society.post(id, '2026-03-02', '-250')
  await press('Statement')
  await see(/may be out of date/)
  expect(String((await opened('Open older copy: CSV')).bytes)).not.toContain('750.00')
  await press('Download CSV')
  expect(String((await opened('Open CSV')).bytes)).toContain('750.00')
  await fileCountIs(1)
  await press('Close')

  const body = { fullName: 'Corrected Name' }
  await society.admin.api.members.update({ params: { id: asha.member.id }, body })
  await press('Statement')
  await see(/may be out of date/)
})
