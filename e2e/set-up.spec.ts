import { launchServer } from '../apps/server/test/app-server'
import { expect, PASSWORD, test } from './support/fixtures'
import { serverDir } from './support/global-setup'

test('the one-time link creates the society and signs its administrator in @tablet', async ({
  app,
}) => {
  const { address, stop } = await launchServer(serverDir)
  try {
    await app.page.goto(address.setupUrl!)
    await expect(app.field('Time zone')).toHaveValue('America/Chicago')
    await app.fill({
      'Society name': 'Lakeside Savings',
      'Society code': 'abc123',
      Currency: 'kes',
      'Number and date format': 'en-KE',
      'Time zone': 'Africa/Nowhere',
      'Your name': 'Sample Secretary',
      Username: 'secretary',
      Password: PASSWORD,
      'Repeat password': PASSWORD,
    })
    await app.row('Financial year starts in').click()
    await app.answer('July')
    await app.button('Create society').click()
    await expect(app.field('Time zone')).toHaveAttribute('aria-invalid', 'true')
    await app.expectAccessible()

    await app.fill({ 'Time zone': 'Africa/Nairobi' })
    await app.loseNextAnswer('**/api/setup')
    await app.field('Time zone').press('Enter')
    await expect(app.text("Couldn't reach the server")).toBeVisible()
    const entered = app.page.waitForResponse('**/api/auth/login')
    await app.button('Create society').click()
    expect((await (await entered).json()).society).toMatchObject({ currency: 'KES', yearStarts: 7 })
    await expect(app.heading('Sample Secretary')).toBeVisible()
    await expect(app.text('Lakeside Savings')).toBeVisible()
    await expect(app.tab('Admin')).toBeVisible()
  } finally {
    await stop()
  }
})
