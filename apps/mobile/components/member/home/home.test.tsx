import { act, openApp, pullToRefresh, screen, see, server, setOnline, waitFor } from '@/test/app'
import { tray } from '@/test/fakes/notifications'

test('a refresh that brings entries raises a notice with no amount, which opens their list', async () => {
  const society = await server.addSociety()
  const saver = await society.addMember()
  const { id } = await society.openAccount(saver.member.id)
  await society.post(id, '2025-03-01', '1000')
  await openApp({ as: saver })
  await see('1 new entry')
  expect(tray.shown).toEqual([])

  await society.post(id, '2025-03-02', '-250', { description: 'Late slip' })
  await pullToRefresh()
  await see('2 new entries')
  const content = { title: '2 new entries', body: 'Open the app to see what has changed.' }
  await waitFor(() => expect(tray.shown).toMatchObject([{ content }]))

  // Offline, the list shows what Home knows, and nothing counts as seen.
  setOnline(false)
  await act(async () => tray.tap(tray.shown[0]!))
  await see("What's new")
  await screen.findByLabelText(/^Late slip.*, new$/)
  expect((await saver.api.home.get({})).unseen.count).toBe(2)

  setOnline(true)
  await waitFor(async () => expect((await saver.api.home.get({})).unseen.count).toBe(0))
  await screen.findByLabelText(/^Late slip.*, new$/)
  expect(tray.shown).toHaveLength(1)
})
