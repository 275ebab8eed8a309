import { readFile } from 'node:fs/promises'
import { workbookOf } from '../apps/server/test/tables'
import { fileForm } from '../apps/server/test/uploads'
import type { App } from './support/app'
import { expect, test } from './support/fixtures'

async function choose(app: App, name: string, content: string | Buffer) {
  const chooser = app.page.waitForEvent('filechooser')
  await app.button(/^Choose file/).click()
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })
}

async function download(app: App, label: string) {
  const started = app.page.waitForEvent('download')
  await app.button(label).click()
  return readFile(await (await started).path(), 'utf8')
}

test('a secretary brings in members, accounts and history, and undoes a file', async ({
  app,
  society,
}) => {
  await app.signIn(society.admin, '/admin/imports')
  await expect(app.text('Nothing imported yet')).toBeVisible()
  await app.row('Step 1').click()
  const template = await download(app, 'Template')
  await choose(app, 'register.csv', `${template}0073,Zoë Rao,zoe@example.org\n0074,Imran Khan`)
  await app.button('Import 2 members').dblclick()
  expect(await download(app, 'Codes as CSV')).toMatch(/Zoë Rao,\w+,\w{8},/)
  await app.button('Next: import accounts').click()

  const headings = ['Member No', 'A/C No', 'Scheme', 'Type', 'Opened on', 'Opening balance']
  const account = ['TD-0073', 'Thrift Deposit', 'Deposit']
  await choose(app, 'accounts.xlsx', workbookOf([headings, [73, ...account, '31/04/2020', 5]]))
  await expect(app.text('Line 2 · openedOn')).toBeVisible()
  await expect(app.text('Did you mean 0073?')).toBeVisible()
  await app.expectAccessible()
  await choose(
    app,
    'accounts.xlsx',
    workbookOf([headings, ['0073', ...account, '04/03/2020', 125000.5]])
  )
  await expect(app.text('+₹1,25,000.50')).toBeVisible()
  await expect(app.text('opened 4 Mar 2020')).toBeVisible()
  await app.button('Import 1 account').click()
  await app.button('Next: import transactions').click()

  const moves =
    'accountNo,date,debit,credit\nTD-0073,4-Mar-20,,"1,25,000.50"\nTD-0073,5-Mar-26,250,'
  await choose(app, 'history.csv', moves)
  await expect(app.text('1 row seems to be there already (line 2)')).toBeVisible()
  await app.expectAccessible()
  await app.button('Import 2 transactions').click()
  await app.answer('Import anyway')
  await expect(app.text('Imported by Sample Secretary')).toBeVisible()
  const balance = async () => (await society.admin.api.accounts.search()).items[0]?.balance
  expect(await balance()).toBe('249751.00')

  await app.button('Undo import').click()
  await app.answer('Undo import')
  await expect(app.text('Undone by Sample Secretary')).toBeVisible()
  expect(await balance()).toBe('125000.50')
})

test('a lost reply imports nothing twice and loses no codes @phone', async ({ app, society }) => {
  await app.signIn(society.admin, '/admin/imports/members')
  await choose(app, 'register.csv', 'membershipNo,fullName\n1,Asha Rao')
  const save = app.button('Import 1 member')
  await expect(save).toBeVisible()
  await app.page.route(
    '**/api/admin/imports/members*',
    async (route) => {
      const form = fileForm('register.csv', 'membershipNo,fullName\n1,Asha Rao')
      await society.admin.api.imports.members({ form })
      await route.abort()
    },
    { times: 1 }
  )
  await save.click()
  await expect(app.text('No file is imported twice')).toBeVisible()
  await save.click()
  await expect(app.text('already imported')).toBeVisible()

  await app.button('See past imports').click()
  await expect(app.row('register.csv')).toBeVisible()
  await app.row('Activation codes').click()
  const first = await download(app, 'Codes as CSV')
  await app.button('Make new codes').click()
  await app.answer('Make new codes')
  await expect(app.text('New codes made')).toBeVisible()
  await expect(async () => expect(await download(app, 'Codes as CSV')).not.toBe(first)).toPass()
  await app.goOffline()
  await expect(app.button('Make new codes. Needs internet')).toBeDisabled()
})
