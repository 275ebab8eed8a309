import { expect, PASSWORD, test, type App } from './support/fixtures'

const WRONG_LOGIN = 'Incorrect society code, username or password'
const NEW_PASSWORD = 'a-better-1-to-keep'

async function logIn(app: App, code: string, username: string, password = PASSWORD) {
  await app.fill({ 'Society code': code, Username: username, Password: password })
  const answered = app.page.waitForResponse('**/api/auth/login')
  await app.field('Password').press('Enter')
  await answered
  await expect(app.page.locator('[aria-busy=true]')).toHaveCount(0)
}

async function fillRegistration(app: App, code: string, membershipNo: string, username = 'asha') {
  await app.page.goto('/')
  await app.button('Register').click()
  await expect(app.heading('Register')).toBeVisible()
  await app.fill({
    'Society code': code,
    'Membership number': membershipNo,
    Username: username,
    Password: PASSWORD,
    'Repeat password': PASSWORD,
  })
}

const storedText = (app: App) =>
  app.page.evaluate(() => ({ tab: { ...sessionStorage }, lasting: { ...localStorage } }))

test('check 1, Register: with the activation step', async ({ app, society }) => {
  const pending = await society.addPendingMember({ fullName: 'Asha Rao' })
  await fillRegistration(app, society.code.toLowerCase(), pending.membershipNo, 'secretary')
  await app.fill({ 'Repeat password': 'something-else-1' })
  await app.button('Register').click()
  await expect(app.text("The two passwords don't match")).toBeVisible()
  await app.expectAccessible()

  await app.fill({ 'Repeat password': PASSWORD })
  await app.button('Register').click()
  await app.fill({ 'Activation code': 'AAAAAAAA' })
  await app.button('Activate').click()
  await expect(app.page.getByRole('alert')).toBeVisible()
  await app.fill({ 'Activation code': pending.activationCode })
  await app.button('Activate').click()

  await expect(app.text(/username is (already )?taken/)).toBeVisible()
  await app.fill({ Username: 'asha' })
  await app.button('Register').click()
  await expect(app.field('Activation code')).toHaveValue(pending.activationCode)
  await app.button('Activate').click()

  await expect(app.heading('Sign in')).toBeVisible()
  await expect(app.field('Society code')).toHaveValue(society.code)
  await logIn(app, society.code, 'asha')
  await expect(app.heading('Asha Rao')).toBeVisible()
})

test('check 1, Register: with the activation step off', async ({ app, society }) => {
  await society.admin.api.societies.update({ body: { activationRequired: false } })
  const pending = await society.addPendingMember({ fullName: 'Asha Rao' })
  await fillRegistration(app, society.code, pending.membershipNo)
  await app.button('Register').click()
  await expect(app.heading('Sign in')).toBeVisible()
  await logIn(app, society.code, 'asha')
  await expect(app.heading('Asha Rao')).toBeVisible()
  expect(await app.text('Sign in to continue').count()).toBe(0)
})

test('check 2, Wrong code, and check 3, Lockout', async ({ app, society }) => {
  await society.addMember({ username: 'asha' })
  await app.page.goto('/profile')
  await logIn(app, 'WRONG99', 'asha')
  await expect(app.text(WRONG_LOGIN)).toBeVisible()
  expect((await storedText(app)).tab).toEqual({})
  await app.expectAccessible()

  for (let attempt = 0; attempt < 5; attempt++) await logIn(app, society.code, 'asha', 'guess-123')
  await expect(app.text(/this account is locked for 15 minutes/)).toBeVisible()
  await logIn(app, society.code, 'asha')
  await expect(app.text(/Try again in 15 minutes/)).toBeVisible()
  expect((await storedText(app)).tab).toEqual({})
})

test('check 9, Password change', async ({ app, otherApp, society }) => {
  const asha = await society.addMember({ username: 'asha', fullName: 'Asha Rao' })
  await otherApp.page.goto('/')
  await logIn(otherApp, society.code, 'asha')
  await expect(otherApp.heading('Asha Rao')).toBeVisible()
  await otherApp.close()

  await app.signIn(asha, '/more')
  await expect(app.row('Profile')).toBeVisible()
  await app.expectAccessible()
  await app.row('Profile').click()
  await app.row('Change password').click()
  const twice = { 'New password': NEW_PASSWORD, 'Repeat new password': NEW_PASSWORD }
  await app.fill({ 'Current password': 'not-mine-1', ...twice })
  await app.button('Save password').click()
  await expect(app.field('Current password')).toHaveAttribute('aria-invalid', 'true')
  await app.button('Close').click()
  await app.expectAccessible()
  await app.answer('Keep editing')
  await app.fill({ 'Current password': PASSWORD })
  await app.loseNextAnswer('**/api/auth/change-password')
  await app.button('Save password').click()
  await expect(app.text("Couldn't reach the server")).toBeVisible()
  await app.button('Save password').click()
  await expect(app.text('Password changed')).toBeVisible()
  await expect(asha.api.auth.me()).resolves.toBeDefined()

  await otherApp.page.goto('/')
  await expect(otherApp.text('You were signed out')).toBeVisible()
  await logIn(otherApp, society.code, 'asha')
  await expect(otherApp.text(WRONG_LOGIN)).toBeVisible()
  await logIn(otherApp, society.code, 'asha', NEW_PASSWORD)
  await expect(otherApp.heading('Asha Rao')).toBeVisible()
})

test('without mail, a forgotten password is a matter for the office @phone', async ({ app }) => {
  await app.page.goto('/login')
  await app.fill({ Username: 'asha' })
  const release = await app.hold('**/api/auth/options')
  await app.button('Forgot password').click()
  await expect(app.heading('Forgot password')).toBeVisible()
  await expect(app.text('We will send')).toBeHidden()
  release()
  await expect(app.text('does not send e-mail')).toBeVisible()
  await expect(app.button('Send code')).toBeHidden()
  await app.expectAccessible()
  await app.button('Back to sign in').click()
  await expect(app.field('Username')).toHaveValue('asha')
})

test('a forgotten password is reset with a code @phone', async ({ app, mailingServer: server }) => {
  const email = 'asha@example.org'
  const society = await server.addSociety()
  await society.addMember({ username: 'asha', fullName: 'Asha Rao', email })
  await app.page.goto(`${server.url}/login`)
  await logIn(app, society.code, 'asha', 'guess-123')
  await app.button('Forgot password').click()
  await expect(app.heading('Forgot password')).toBeVisible()
  await app.button('Send code').click()
  await expect(app.heading('Check your e-mail')).toBeVisible()
  await app.button('Back to sign in').click()
  await app.button('Forgot password').click()
  await app.button('I already have a code').click()

  const mailedCode = () => /reset code is (\d{6})/.exec(server.mailsTo(email).join())?.[1]
  await expect.poll(mailedCode).toBeDefined()
  const code = mailedCode()!
  const twice = { 'New password': NEW_PASSWORD, 'Repeat new password': NEW_PASSWORD }
  await app.fill({ '6-digit code': code === '000000' ? '111111' : '000000', ...twice })
  await app.button('Set new password').click()
  await expect(app.page.getByRole('alert')).toBeVisible()
  await app.expectAccessible()
  await app.fill({ '6-digit code': code })
  await app.loseNextAnswer('**/api/auth/reset')
  await app.button('Set new password').click()
  await expect(app.text("Couldn't reach the server")).toBeVisible()
  await app.button('Set new password').click()

  await expect(app.heading('Sign in')).toBeVisible()
  await expect(app.text(WRONG_LOGIN)).toBeHidden()
  await expect(app.field('Password')).toHaveValue('')
  await app.fill({ Password: NEW_PASSWORD })
  await app.button('Sign in').click()
  await expect(app.heading('Asha Rao')).toBeVisible()
})

test('a link is reached after signing in, also when a session has ended @phone', async ({
  app,
  society,
}) => {
  const asha = await society.addMember({ username: 'asha' })
  const body = { type: 'news', title: 'Picnic', body: 'Bring a hat.' } as const
  const link = `/news/${(await society.admin.api.news.create({ body })).id}`
  await asha.api.auth.logout()
  for (const open of [() => app.page.goto(link), () => app.signIn(asha, link)]) {
    await open()
    await logIn(app, society.code, 'asha')
    await expect(app.heading('Picnic')).toBeVisible()
    expect(app.page.url()).toContain(link)
  }
})

test('a disabled member is signed out at the next request @tablet', async ({ app, society }) => {
  const asha = await society.addMember({ fullName: 'Asha Rao' })
  await app.signIn(asha, '/admin')
  await expect(app.heading('Asha Rao')).toBeVisible()
  await expect(app.tab('Admin')).toBeHidden()
  await app.close()
  await society.admin.api.members.update({
    params: { id: asha.member.id },
    body: { status: 'disabled' },
  })
  await app.page.goto('/')
  await expect(app.text('Your sign-in has been disabled')).toBeVisible()
  await expect.poll(async () => (await storedText(app)).tab).toEqual({})
})

test('signing out warns first, works offline, and leaves only the society code @phone', async ({
  app,
  society,
}) => {
  await society.addMember({ username: 'asha' })
  await app.page.goto('/')
  await logIn(app, society.code, 'asha')
  await app.goOffline()
  await app.tab('More').click()
  await expect(app.text('Offline')).toBeVisible()
  await app.button('Sign out').click()
  await app.answer('Sign out')
  await expect(app.button('Needs internet')).toBeDisabled()
  await expect
    .poll(() => storedText(app))
    .toEqual({ tab: {}, lasting: { societyCode: society.code } })
})
