import { expect, test } from './support/fixtures'
import { saverWith } from './support/history'

test('after a short cut the total is fetched again, under a banner until it comes @phone', async ({
  app,
  society,
}) => {
  const { saver, id } = await saverWith(society, [['2025-03-01', '500', 'March deposit']])
  await app.signIn(saver)
  await expect(app.text('₹500.00')).toBeVisible()
  await app.goOffline()
  await expect(app.text(/^Offline/)).toBeVisible()
  await society.post(id, '2025-04-01', '250')

  const release = await app.hold('**/api/home')
  await app.goOnline()
  await expect(app.text(/^(Updating|Slow connection) · Last updated/)).toBeVisible()
  release()
  await expect(app.text('₹750.00')).toBeVisible()
  await expect(app.text(/Last updated/)).toBeHidden()
})

test('an app that is too old for its server says so @phone', async ({ app, society }) => {
  const { saver } = await saverWith(society, [['2025-03-01', '500', 'March deposit']])
  const sent = app.page.waitForRequest('**/api/home')
  await app.signIn(saver)
  expect((await sent).headers()['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/)
  await expect(app.text('₹500.00')).toBeVisible()

  await app.page.route('**/api/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-app-version': '0.0.1' } })
  )
  await app.button('Refresh').click()
  await expect(app.text(/^Update the app · Last updated/)).toBeVisible()
  await expect(app.text('₹500.00')).toBeVisible()
  await app.page.goto('/recovery')
  await expect(app.text(/too old for your society's server/)).toBeVisible()
  await app.page.unrouteAll()
  await app.button('Reload').last().click()
  await expect(app.text('Update the app')).toBeHidden()
})

test("Settings shows a colleague's change, and keeps what is being typed @phone", async ({
  app,
  society,
}) => {
  const rename = (name: string) => society.admin.api.societies.update({ body: { name } })
  await app.signIn(society.admin, '/admin')
  await expect(app.row('Settings')).toBeVisible()
  await rename('Renamed Society')
  await app.row('Settings').click()
  await expect(app.field('Society name')).toHaveValue('Renamed Society')

  await app.fill({ 'Society name': 'Half typed' })
  await rename('Renamed again')
  await app.tab('Home').click()
  await app.button('Refresh').click()
  await expect(app.text('Renamed again')).toBeVisible()
  await app.page.goBack()
  await expect(app.field('Society name')).toHaveValue('Half typed')
})
