import { Platform } from 'react-native'
import {
  act,
  fill,
  holdReplies,
  network,
  openApp,
  PASSWORD,
  press,
  pullToRefresh,
  rebuildWindow,
  screen,
  secrets,
  see,
  server,
  setOnline,
  stored,
  waitFor,
} from '@/test/app'
import { endSession, useSession } from './session'

const ASHAS_BALANCE = '₹7,531.00'

async function societyWithSavers() {
  const society = await server.addSociety()
  async function saver(fullName: string, username: string, balance: string) {
    const person = await society.addMember({ fullName, username })
    const account = await society.openAccount(person.member.id)
    await society.post(account.id, '2026-03-05', balance)
    return person
  }
  return { society, asha: await saver('Asha Rao', 'asha', '7531'), saver }
}

const cacheSaved = () => waitFor(() => expect(stored.has('cache')).toBe(true))
const timesShown = (text: string | RegExp) =>
  screen.queryAllByText(text, { includeHiddenElements: true }).length

async function signOut() {
  await press('More')
  await press('Sign out')
  await see('Sign out?')
  await press('Sign out')
  await see('Forgot password')
}

test('a cold start with no network opens on the cached Home, kept as ciphertext', async () => {
  const { asha, society } = await societyWithSavers()
  await openApp({ as: asha })
  await see(ASHAS_BALANCE)
  await cacheSaved()
  expect(network.reachabilityUrl).toBe(`${server.url}/api/health`)
  expect([...secrets.values()].join()).toContain(asha.token)
  const plain = [...stored].flat().join() + atob(stored.get('cache')!)
  for (const secret of [asha.token, 'Asha', '7531.00', 'Thrift'])
    expect(plain).not.toContain(secret)
  expect(stored.get('societyCode')).toBe(society.code)

  setOnline(false)
  await openApp()
  await see(ASHAS_BALANCE)
  await see(/^Offline · Last updated \d+:\d\d [ap]m$/)
})

test('a rebuilt window follows the one live cache, and deleting the app signs out', async () => {
  const { asha } = await societyWithSavers()
  await openApp({ as: asha })
  await see(ASHAS_BALANCE)
  await rebuildWindow()
  await see(ASHAS_BALANCE)
  const home = useSession
    .getState()
    .queryClient.getQueryCache()
    .find({ queryKey: ['home'] })
  expect(home?.getObserversCount()).toBeGreaterThan(0)

  stored.clear()
  if (Platform.OS === 'android') secrets.clear()
  await openApp()
  await see('Forgot password')
  expect(secrets.size).toBe(0)
})

test('a cache that has been tampered with is dropped, and the member stays signed in', async () => {
  const { asha } = await societyWithSavers()
  await openApp({ as: asha })
  await cacheSaved()
  const warned = jest.spyOn(console, 'warn').mockImplementation()
  setOnline(false)
  stored.set('cache', btoa(`x${atob(stored.get('cache')!)}`))
  await openApp()
  await see('Needs internet')
  await see('Asha Rao')
  expect(timesShown(/₹/)).toBe(0)
  warned.mockRestore()
})

test('H6: nothing of one member reaches the next, even from a request in flight', async () => {
  const { asha, saver } = await societyWithSavers()
  await saver('Binod Sen', 'binod', '42')
  await openApp({ as: asha })
  await see(ASHAS_BALANCE)
  await cacheSaved()

  const heldUp: (() => void)[] = []
  network.onReply = () => new Promise<void>((release) => heldUp.push(release))
  await pullToRefresh()
  await waitFor(() => expect(heldUp.length).toBeGreaterThan(0))
  await signOut()
  await waitFor(() => expect([...secrets.keys(), ...stored.keys()]).toEqual(['societyCode']))
  await waitFor(() => expect(asha.api.auth.me()).rejects.toMatchObject({ status: 401 }))

  network.onReply = undefined
  await fill({ Username: 'binod', Password: PASSWORD })
  await press('Sign in')
  await see('₹42.00')
  await act(async () => heldUp.forEach((release) => release()))
  await cacheSaved()
  expect(timesShown(/Asha|7,531/)).toBe(0)

  setOnline(false)
  await openApp()
  await see('₹42.00')
  expect(timesShown(/Asha|7,531/)).toBe(0)
  expect([...secrets, ...stored].join()).not.toContain(asha.member.id)
})

test('H6: the answer to a write is not shown once its member has signed out', async () => {
  const society = await server.addSociety()
  const { id } = await society.openAccount(society.admin.member.id)
  await openApp({ as: society.admin, path: `/admin/accounts/${id}` })
  await press('Post a transaction')
  await fill({ Amount: '250' })
  let release: (() => void) | undefined
  network.onReply = ({ status }) => status === 201 && new Promise<void>((go) => (release = go))
  await press('Post credit')
  await waitFor(() => expect(release).toBeDefined())
  await act(() => endSession('chosen'))
  await act(async () => release?.())
  await see('Forgot password')
  expect(timesShown(/250/)).toBe(0)
})

test('H7: a hung or failing server leaves the cached figure with its time; being disabled wipes it', async () => {
  const { asha, society } = await societyWithSavers()
  await openApp({ as: asha })
  await see(ASHAS_BALANCE)
  await cacheSaved()

  network.onReply = () => new Promise(() => undefined)
  await openApp()
  await see(/^Slow connection · Last updated /)
  await see(ASHAS_BALANCE)

  network.onReply = (reply) => void (reply.status = 500)
  await openApp()
  await see(/^Couldn't load — try again · Last updated /)
  await see(ASHAS_BALANCE)

  const answer = holdReplies()
  const params = { id: asha.member.id }
  await society.admin.api.members.update({ params, body: { status: 'disabled' } })
  await press('Try again')
  await answer()
  await see(/Your sign-in has been disabled/)
  await waitFor(() => expect([...secrets.keys(), ...stored.keys()]).toEqual(['societyCode']))
})

test('a demoted administrator leaves Admin at the first refusal, and keeps none of its lists', async () => {
  const { society } = await societyWithSavers()
  const clerk = await society.addMember({ role: 'admin', fullName: 'Sample Clerk' })
  await openApp({ as: clerk, path: '/admin/members' })
  await see('Asha Rao')
  const answer = holdReplies()
  await society.admin.api.members.update({ params: clerk.member, body: { role: 'member' } })
  await press(/Asha Rao/)
  await answer()
  await see(/The office has changed your role/)
  await see('No scheme accounts yet.')
  expect(timesShown('Asha Rao')).toBe(0)
  const queries = useSession.getState().queryClient.getQueryCache().getAll()
  expect(JSON.stringify(queries.map(({ state }) => state.data))).not.toContain('Asha')
})
