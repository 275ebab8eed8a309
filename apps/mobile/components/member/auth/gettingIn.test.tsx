import { Linking } from 'react-native'
import {
  act,
  fill,
  network,
  openApp,
  PASSWORD,
  press,
  screen,
  secrets,
  see,
  server,
  settled,
} from '@/test/app'
import { signIn } from '../../../../server/test/society'

const WRONG_LOGIN = 'Incorrect society code, username or password'

async function logIn(code: string, username: string, password = PASSWORD) {
  await fill({ 'Society code': code, Username: username, Password: password })
  await press('Sign in')
  await settled()
}

test.each([true, false])(
  'check 1, Register: activation required is %s',
  async (activationRequired) => {
    const society = await server.addSociety()
    await society.admin.api.societies.update({ body: { activationRequired } })
    const pending = await society.addPendingMember({ fullName: 'Asha Rao' })
    await openApp()
    await press('Register')
    await fill({
      'Membership number': pending.membershipNo,
      'Society code': society.code,
      Username: 'asha',
      Password: PASSWORD,
      'Repeat password': PASSWORD,
    })
    await press('Register')
    if (activationRequired) {
      await fill({ 'Activation code': pending.activationCode })
      await press('Activate')
    }
    await see('Forgot password')
    await logIn(society.code, 'asha')
    await see('Asha Rao')
  }
)

test('check 2, Wrong code, and check 3, Lockout', async () => {
  const society = await server.addSociety()
  await openApp()
  await logIn('WRONG99', 'secretary')
  await see(WRONG_LOGIN)
  for (let attempt = 0; attempt < 5; attempt++) await logIn(society.code, 'secretary', 'guess-123')
  await see(/fifth wrong try, so this account is locked for 15 minutes/)
  await logIn(society.code, 'secretary')
  await see(/Try again in 15 minutes/)
  expect(secrets.size).toBe(0)
})

test('check 9, Password change', async () => {
  const society = await server.addSociety()
  const otherDevice = await signIn(server.url, society.code, 'secretary')
  await openApp({ as: society.admin, path: '/profile' })
  await press(/Change password/)
  await fill({
    'Current password': PASSWORD,
    'New password': 'a-better-1',
    'Repeat new password': 'a-better-1',
  })
  await press('Save password')
  await see(/Password changed/)
  await expect(otherDevice.api.auth.me()).rejects.toMatchObject({ status: 401 })

  await press('Back')
  await press('Sign out')
  await see('Sign out?')
  await press('Sign out')
  await logIn(society.code, 'secretary')
  await see(WRONG_LOGIN)
  await logIn(society.code, 'secretary', 'a-better-1')
  await see('Sample Secretary')
})

test('a link opened while signed out is reached after signing in', async () => {
  const society = await server.addSociety()
  const body = { type: 'news', title: 'Picnic', body: 'Bring a hat.' } as const
  const { id } = await society.admin.api.news.create({ body })
  const listen = jest.mocked(Linking.addEventListener).mockClear()
  await openApp()
  await see('Forgot password')
  const url = `coopportal://news/${id}`
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener({ url })))
  await logIn(society.code, 'secretary')
  await see('Bring a hat.')
})

test('after Reset sign-in the member is sent to Register, and a lost reply is made good', async () => {
  const society = await server.addSociety()
  const asha = await society.addMember({ fullName: 'Asha Rao', username: 'asha' })
  const { activationCode } = await society.admin.api.members.resetSignIn({ params: asha.member })
  await openApp({ as: asha })
  await see(/The office has reset your sign-in/)
  await fill({ Password: 'a-better-1', 'Repeat password': 'a-better-1' })
  await press('Register')
  await fill({ 'Activation code': activationCode })
  network.onReply = () => Promise.reject(new Error('Network Error'))
  await press('Activate')
  await see(/Couldn't reach the server/)
  network.onReply = undefined
  await press('Activate')

  await see('Forgot password')
  expect(screen.queryByText(/You were signed out/)).toBeNull()
  await fill({ Password: 'a-better-1' })
  await press('Sign in')
  await see('Asha Rao')
})
