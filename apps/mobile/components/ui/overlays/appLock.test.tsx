import { AppState } from 'react-native'
import { act, fill, openApp, PASSWORD, press, screen, see, server, waitFor } from '@/test/app'
import { finger } from '@/test/fakes/biometrics'
import { switcher } from '@/test/fakes/switcher'

const SWITCH = 'Fingerprint or face lock'
const LOCKED = 'Coop Portal is locked'
const timesShown = (text: string | RegExp) => screen.queryAllByText(text).length

async function withLockOn() {
  const society = await server.addSociety()
  await openApp({ as: society.admin, path: '/profile' })
  await press(SWITCH)
  await screen.findByRole('switch', { checked: true })
  return async function signInWithPassword() {
    await press('Sign in with password')
    await see('Forgot password')
    await fill({ 'Society code': society.code, Username: 'secretary', Password: PASSWORD })
    await press('Sign in')
    await see('Sample Secretary')
  }
}

test('the lock hides everything at start and after a while away, until a finger matches', async () => {
  const signInWithPassword = await withLockOn()
  finger.answer = 'user_cancel'
  const listen = jest.mocked(AppState.addEventListener)
  listen.mockClear()
  await openApp()
  await see(LOCKED)
  expect(timesShown('Sample Secretary')).toBe(0)
  finger.answer = 'match'
  await press('Unlock')
  await see('Sample Secretary')

  finger.answer = 'user_cancel'
  function stayAway(milliseconds: number) {
    listen.mock.calls.forEach(([, listener]) => listener('background'))
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + milliseconds)
    act(() => listen.mock.calls.forEach(([, listener]) => listener('active')))
    later.mockRestore()
  }
  stayAway(10_000)
  expect(timesShown(LOCKED)).toBe(0)
  stayAway(120_000)

  // The password lets them in this once, and does not turn the lock off.
  await signInWithPassword()
  await openApp()
  await see(LOCKED)
})

test('a prompt that fails says why, a cancelled one says nothing, and neither lets anyone in', async () => {
  await withLockOn()
  finger.answer = 'authentication_failed'
  await openApp()
  await see(/could not confirm that it is you/)
  finger.answer = 'lockout'
  await press('Unlock')
  await see(/too many tries/)
  finger.answer = 'user_cancel'
  await press('Unlock')
  await waitFor(() => expect(screen.queryAllByRole('alert').length).toBe(0))

  const warned = jest.spyOn(console, 'warn').mockImplementation()
  finger.answer = 'throws'
  await press('Unlock')
  await see(/could not confirm that it is you/)
  warned.mockRestore()
  expect([timesShown(LOCKED), timesShown('Sample Secretary')]).toEqual([1, 0])
  // What keeps VoiceOver from reading the screens underneath.
  expect(screen.root.findAllByProps({ accessibilityViewIsModal: true })).not.toHaveLength(0)
})

test('once the phone has no screen lock, the password opens the app and ends its lock', async () => {
  const signInWithPassword = await withLockOn()
  finger.enrolled = false
  await openApp()
  await see(/no longer has a fingerprint, face or screen lock/)
  await signInWithPassword()
  await openApp({ path: '/profile' })
  await see('Your details')
  expect([timesShown(LOCKED), timesShown(SWITCH)]).toEqual([0, 0])
})

test('the lock stays as it is unless the prompt passes, and hides the app in the switcher', async () => {
  await withLockOn()
  expect(switcher.hidden).toBe(true)
  finger.answer = 'authentication_failed'
  await press(SWITCH)
  await see(/could not confirm that it is you/)
  await screen.findByRole('switch', { checked: true })
  finger.answer = 'match'
  await press(SWITCH)
  await screen.findByRole('switch', { checked: false })
  expect(switcher.hidden).toBe(false)
})
