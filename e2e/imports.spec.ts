import { readFile } from 'node:fs/promises'
import { bookOf, workbookOf } from '../apps/server/test/tables'
import type { App } from './support/app'
import { expect, test } from './support/fixtures'

async function pick(app: App, name: string, content: string | Buffer) {
  const chooser = app.page.waitForEvent('filechooser')
  await app.button(/^Choose file/).click()
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })
}

/** Accepts the columns as their headings preset them. */
async function choose(...file: Parameters<typeof pick>) {
  await pick(...file)
  await file[0].button('Continue').click()
}

async function download(app: App, label: string) {
  const started = app.page.waitForEvent('download')
  await app.button(label).click()
  return readFile(await (await started).path(), 'utf8')
}

const radio = (app: App, name: string) => app.page.getByRole('radio', { name })

test('a secretary brings in members, accounts and history, and undoes a file @phone', async ({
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

  const headings = ['Member No', 'A/C No', 'Scheme', 'Type', 'Opened on', 'Brought in']
  const account = ['TD-0073', 'Thrift Deposit', 'Deposit']
  await pick(app, 'accounts.xlsx', workbookOf([headings, [73, ...account, '31/04/2020', 5]]))
  await app.button('Column F, Brought in: Choose').click()
  await app.answer('Balance')
  await app.button('Continue').click()
  await radio(app, 'The day on which each account was opened').click()
  await expect(app.text('Line 2 · Opened on')).toBeVisible()
  await expect(app.text('Did you mean 0073?')).toBeVisible()
  await app.expectAccessible()
  const corrected = workbookOf([headings, ['0073', ...account, '04/03/2020', 125000.5]])
  await pick(app, 'accounts.xlsx', corrected)
  await expect(app.button('Column F, Brought in: Balance')).toBeVisible()
  await app.button('Continue').click()
  await radio(app, 'The day on which each account was opened').click()
  await expect(app.text('+₹1,25,000.50')).toBeVisible()
  await expect(app.text('opened 4 Mar 2020')).toBeVisible()
  await app.button('Import 1 account').click()
  await app.button('Next: import transactions').click()

  const moves =
    'accountNo,date,debit,credit\nTD-0073,4-Mar-20,,"1,25,000.50"\nTD-0073,5-Mar-26,250,'
  await choose(app, 'history.csv', moves)
  await expect(app.text('1 row seems to be there already (line 2)')).toBeVisible()
  await app.expectAccessible()
  await radio(app, 'Import only the 1 new row').click()
  await app.button('Import 1 transaction').click()
  await expect(app.text('Imported by Sample Secretary')).toBeVisible()
  const balance = async () => (await society.admin.api.accounts.search()).items[0]?.balance
  expect(await balance()).toBe('124750.50')

  await app.button('Undo import').click()
  await app.answer('Undo import')
  await expect(app.text('Undone by Sample Secretary')).toBeVisible()
  expect(await balance()).toBe('125000.50')
})

test('a wide register goes in as it is, and is sent only once', async ({ app, society }) => {
  const register = [
    ['Register of members as on 31 March 2026'],
    [],
    ['Sl', 'M.No', 'Name', 'Thrift Deposit', 'Surety Loan', 'Age'],
    [1, 101, 'Asha Rao', 124500.5, 230000, 41],
    [2, 102, 'Imran Khan', 18000, null, 35],
    [null, null, 'Total', 142500.5, 230000],
  ]
  const uploads: string[] = []
  app.page.on('request', (request) => {
    if (request.headers()['content-type']?.includes('multipart')) uploads.push(request.url())
  })
  await app.signIn(society.admin, '/admin/imports/members')
  await pick(app, 'register.xls', bookOf({ Register: register }, 'xls'))
  for (const [heading, type] of Object.entries({
    'Thrift Deposit': 'Deposit',
    'Surety Loan': 'Loan',
  })) {
    await app.row(`${heading}: Choose`).click()
    await app.answer('A new scheme')
    await radio(app, type).click()
    await app.answer('Use this scheme')
  }
  await app.expectAccessible()
  await app.button('Continue').click()
  await expect(app.text('The totals on line 6 agree with the rows.')).toBeVisible()
  await expect(app.button('Answer the questions above first')).toBeDisabled()
  await app.page.getByRole('switch', { name: 'Yes, go ahead' }).click()
  await app.button('Import 2 members and 3 accounts').click()
  await expect(app.button('Next: import transactions')).toBeVisible()
  expect(uploads).toHaveLength(1)
  expect((await society.admin.api.schemes.list()).items).toMatchObject([
    { name: 'Surety Loan', balance: '-230000.00' },
    { name: 'Thrift Deposit', balance: '142500.50' },
  ])
})

test('a lost reply imports nothing twice and loses no codes @phone', async ({ app, society }) => {
  await app.signIn(society.admin, '/admin/imports/members')
  await choose(app, 'register.csv', 'membershipNo,fullName\n1,Asha Rao')
  const save = app.button('Import 1 member')
  await expect(save).toBeVisible()
  await app.loseNextAnswer('**/api/admin/imports/members*')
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
