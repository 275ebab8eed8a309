import { openURL } from 'expo-linking'
import { limits } from '@coop/contracts'
import {
  act,
  fill,
  network,
  openApp,
  press,
  pullToRefresh,
  screen,
  see,
  server,
  setOnline,
  stored,
  TABLET,
  waitFor,
} from '@/test/app'
import { disk } from '@/test/fakes/fileSystem'
import { tray } from '@/test/fakes/notifications'
import { camera, willPick } from '@/test/fakes/pickers'
import { pickFile } from '@/lib/device/pickers'
import { fileRules } from '@/lib/pickedFile'
import { noticeOf } from '@/lib/newsNotice'
import type { TestSociety } from '../../../../server/test/society'
import { fileForm, samplePdf, samplePhoto } from '../../../../server/test/uploads'

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }))

const publish = (society: TestSociety, title: string) =>
  society.admin.api.news.create({ body: { type: 'announcement', title, body: `About ${title}` } })

const notified = () => tray.shown.map(({ content }) => content.body)

/** From the top. A recycled row keeps its place in the tree, so each is asked for its index. */
function headlines() {
  const indexOf = (node: ReturnType<typeof screen.getByText>): number =>
    node.props.index ?? indexOf(node.parent!)
  const titles = screen.getAllByText(/^Item \w$/)
  return titles.sort((a, b) => indexOf(a) - indexOf(b)).map((title) => title.props.children)
}

/** Waits until the cache on the device has been written afresh. */
async function saved() {
  const before = stored.get('cache')
  await pullToRefresh()
  await waitFor(() => expect(stored.get('cache') === before).toBe(false))
}

test('check 11, New news item: a refresh raises a notification, and the item tops the list', async () => {
  const society = await server.addSociety()
  await publish(society, 'Item A')
  await openApp({ as: await society.addMember() })
  await see('Item A')
  await waitFor(() => expect(network.requests).toContain('GET /news'))
  await saved()
  expect([notified(), tray.timesAsked]).toEqual([[], 0])

  // More than Home has room for, while the app was closed.
  for (const letter of 'BCDE') await publish(society, `Item ${letter}`)
  await openApp()
  await waitFor(() => expect(notified()).toEqual(['Item B', 'Item C', 'Item D', 'Item E']))

  await press('News')
  const latest = await publish(society, 'Item F')
  await pullToRefresh()
  await waitFor(() => expect(headlines().slice(0, 2)).toEqual(['Item F', 'Item E']))
  await waitFor(() => expect(notified()).toHaveLength(5))
  await society.admin.api.news.remove({ params: latest })
  await pullToRefresh()
  await waitFor(() => expect(headlines()[0]).toBe('Item E'))
  expect([notified().slice(4), tray.timesAsked]).toEqual([['Item F'], 1])

  setOnline(false)
  act(() => tray.tap(tray.shown[0]!))
  await see('About Item B')
})

test('check 10, Isolation: no news of another society shows, and a refused permission breaks nothing', async () => {
  const [ours, theirs] = [await server.addSociety(), await server.addSociety()]
  await publish(theirs, 'Item X')
  tray.answer = 'denied'
  await openApp({ as: await ours.addMember(), path: '/news' })
  await see('No news yet')
  for (const title of ['Item A', 'Item B']) {
    await publish(ours, title)
    await pullToRefresh()
    await see(`New announcement: ${title}`)
  }
  expect([headlines(), notified(), tray.timesAsked]).toEqual([['Item B', 'Item A'], [], 1])
})

test('a notification holds no amount', () => {
  const shows = (title: string) =>
    noticeOf({ id: '', type: 'news', title, eventDate: null, publishedAt: '' }).body === title
  const amounts = [
    'Bonus of ₹500',
    'Rs. 750 due',
    'KES 300 fee',
    'Limit 1,50,000',
    'Pay 500/-',
    '20 €',
  ]
  expect(amounts.filter(shows)).toEqual([])
  expect(['AGM 2027 on 24 January', 'Dividend for 2025–26'].every(shows)).toBe(true)
})

test('check 8, Application review: a rejection needs a remark, which the member then sees', async () => {
  const society = await server.addSociety()
  const member = await society.addMember()
  await openApp({ as: member, path: '/applications/new' })
  await press('Loan')
  await fill({ Subject: 'Roof repair', Details: 'Over two years.' })
  expect(camera.timesAsked).toBe(0)
  willPick({ name: 'IMG_1.png', mimeType: 'image/png', bytes: samplePhoto(3 * 2 ** 20) })
  await press('Take photo')
  await see('3.0 MB')
  await press('Submit')
  await see('Status history')

  await openApp({ as: society.admin, path: '/admin/applications', size: TABLET })
  await see('3.0 MB')
  await press('Reject')
  await press('Save decision')
  await see('Add a remark that tells the member why')
  expect((await member.api.applications.mine()).items[0]?.status).toBe('submitted')
  await fill({ Remark: 'A loan is already running' })
  await press('Save decision')
  await see('Decision saved')

  await openApp({ as: member, path: '/applications' })
  await press(/Roof repair/)
  await see('Remark from the office: A loan is already running')
})

test('a refused camera still leaves PDF, and a lost answer doubles nothing', async () => {
  const member = await (await server.addSociety()).addMember()
  await openApp({ as: member, path: '/applications/new' })
  await press('Loan')
  await fill({ Subject: 'New address', Details: 'I have moved.' })
  camera.allowed = false
  await press('Take photo')
  await see(/The camera isn't allowed/)
  willPick({
    name: 'Big.png',
    mimeType: 'image/png',
    bytes: samplePhoto(limits.attachmentBytes + 1),
  })
  await press('Choose photo')
  await see('Big.png is over 10 MB. Choose a smaller file.')
  for (const name of ['Lease पट्टा.pdf', 'Bill.pdf']) {
    willPick({ name, mimeType: 'application/pdf', bytes: samplePdf(name) })
    await press('Choose file')
  }

  network.onReply = ({ config }) =>
    config.url?.endsWith('/attachments') && Promise.reject(new Error())
  await press('Submit')
  await see(/has gone to the office, but Lease पट्टा.pdf may not have arrived/)
  network.onReply = undefined
  await press('Retry upload')
  await see('Status history')
  const { items } = await member.api.applications.mine()
  expect(items.map(({ attachments }) => attachments.map(({ name }) => name))).toEqual([
    ['Lease पट्टा.pdf', 'Bill.pdf'],
  ])
  expect(network.requests.filter((request) => request.endsWith('/attachments'))).toHaveLength(2)

  await press('More')
  await press('Sign out')
  await press('Sign out')
  await waitFor(() => expect(disk.files()).toEqual([]))
})

test('the board shows offline with its photos, and a tap calls or mails', async () => {
  const society = await server.addSociety()
  const { board } = society.admin.api
  const contact = { phone: '+44 (0) 20 7946-0000', email: 'chair@example.org' }
  const body = { name: 'Sample Chair', position: 'Chair', termFrom: '2025-04-01', ...contact }
  const params = await board.create({ body })
  const term = { position: 'Treasurer', termFrom: '2020-04-01' }
  await board.create({ body: { ...term, name: 'Former Treasurer', termTo: '2021-03-31' } })
  await board.create({ body: { ...term, name: 'Sample Treasurer', termTo: '2099-03-31' } })
  const { photo } = await board.setPhoto({ params, form: fileForm('me.png', samplePhoto()) })
  await openApp({ as: await society.addMember(), path: '/board' })
  await see('Since 1 Apr 2025')
  expect(screen.getAllByText('Term ended')).toHaveLength(1)
  await saved()

  setOnline(false)
  await openApp({ path: '/board' })
  jest.mocked(openURL).mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No app'))
  await press('Call Sample Chair')
  await press('Mail Sample Chair')
  expect(jest.mocked(openURL).mock.calls).toEqual([
    ['tel:+442079460000'],
    ['mailto:chair@example.org'],
  ])
  await see('No app on this device can do that. Use chair@example.org.')
  const portrait = screen.getByTestId('portrait', { includeHiddenElements: true })
  expect(portrait.props.source).toEqual({ uri: photo })
})

test("a HEIC photo that Android has turned into JPEG will do for a director's photo", async () => {
  const heic = { name: 'IMG_7.HEIC', mimeType: 'image/heic', bytes: samplePhoto() }
  willPick({ ...heic, copyName: 'a1.jpeg' })
  const picked = await pickFile(fileRules.photo, 'photos')
  expect(picked).toMatchObject({ name: 'IMG_7.jpg', mimeType: 'image/jpeg' })
  willPick({ ...heic, copyName: 'a1.heic' })
  await expect(pickFile(fileRules.photo, 'photos')).rejects.toThrow("IMG_7.HEIC can't be used")
})
