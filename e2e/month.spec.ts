import { addMonths, formatMonth, monthName, monthOf, todayIn } from '@coop/domain'
import { loanTerms, payrollOf } from '../apps/server/test/payroll'
import type { TestSociety } from '../apps/server/test/society'
import { download } from './support/download'
import { expect, test, type App } from './support/fixtures'

const MEMBERS = 12
const now = monthOf(todayIn('Asia/Kolkata', Date.now()))
const numberOf = (index: number) => String(index).padStart(4, '0')
const monthly = { monthlyAmount: '1500', firstMonth: now }

/** Everyone saves 1,500 a month, and every second member has a loan that is due 1,120. */
async function fillSociety(society: TestSociety) {
  for (let index = 1; index <= MEMBERS; index++) {
    const membershipNo = numberOf(index)
    const { id } = await society.addPendingMember({ membershipNo, fullName: `Saver ${index}` })
    await society.openAccount(id, { accountNo: `TD-${membershipNo}`, ...monthly })
    if (index % 2 === 1) continue
    await society.openAccount(id, {
      ...loanTerms,
      accountNo: `LN-${membershipNo}`,
      firstMonth: now,
    })
  }
}

const exceptions = {
  'TD-0001': '0',
  'TD-0003': '1000',
  'LN-0004': '0',
  'TD-0005': '500',
  'LN-0006': '1000',
}

/** Goes as far as payroll's list, and counts every press from Home on. */
async function prepareMonth(app: App, society: TestSociety) {
  await fillSociety(society)
  await app.signIn(society.admin, '/')
  await app.page.evaluate(() =>
    addEventListener(
      'pointerdown',
      () => (sessionStorage.presses = Number(sessionStorage.presses ?? 0) + 1),
      true
    )
  )
  await app.row(/^Admin/).click()
  await app.row('Recovery sheets').click()
  await app.button('New sheet').click()
  await app.button(`Prepare ${formatMonth(now)}`).click()
  await expect(app.text('To be deducted from salaries')).toBeVisible()
  return (await download(app, 'Download payroll’s list')).bytes.toString()
}

async function postAndCheck(app: App, society: TestSociety) {
  await app.answer('Post')
  await expect(app.text(/^Posted \d+ \w+ \d{4}/)).toBeVisible()
  expect(await app.page.evaluate(() => Number(sessionStorage.presses))).toBeLessThan(20)
  const { api } = society.admin
  const [sheet] = (await api.recovery.officeList()).items
  expect(sheet).toMatchObject({ recoveredAmount: `${MEMBERS * 2060 - 4240}.00`, waiting: false })
  expect(await api.payments.behind()).toMatchObject({ count: 5, total: '4240.00' })
}

test('a month with five exceptions is closed in under twenty presses @phone', async ({
  app,
  society,
}) => {
  await prepareMonth(app, society)
  await app.expectAccessible()
  await app.button('Enter exceptions').click()
  for (const [accountNo, recovered] of Object.entries(exceptions)) {
    await expect(app.field('Name or number')).toBeFocused()
    await app.page.keyboard.type(accountNo)
    await app.page.getByRole('dialog').getByRole('button', { name: accountNo }).click()
    await expect(app.field('Recovered')).toBeFocused()
    await app.page.keyboard.press('Enter')
    await expect(app.text('Enter an amount, or 0 if nothing was recovered')).toBeVisible()
    await app.page.keyboard.type(recovered)
    await app.answer('Save')
  }
  const rest = app.button(/^The other [\d,]+ were recovered in full$/)
  await rest.click()
  await expect(app.field('Posting date')).toBeVisible()
  // The way back is not counted among the presses.
  for (const name of ['Close', 'Change exceptions', 'Undo “recovered in full”']) {
    await app.button(name).press('Enter')
  }
  await rest.press('Enter')
  await postAndCheck(app, society)

  await app.button('Back').click()
  await app.row('Who is behind').click()
  await expect(app.row('TD-0001')).toContainText('₹1,500.00')
  await app.expectAccessible()
  expect((await download(app, 'Download the list')).bytes.toString()).toContain('LN-0004')
})

test("the same month is closed from payroll's wide file @tablet", async ({ app, society }) => {
  const [header = [], ...lines] = (await prepareMonth(app, society))
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(',').slice(0, -1))
  for (const [accountNo, recovered] of Object.entries(exceptions)) {
    const line = lines.find(([number]) => number?.includes(accountNo.slice(3)))!
    line[header.indexOf(accountNo.startsWith('LN') ? 'Surety Loan' : 'Thrift Deposit')] = recovered
  }
  await app.button('Upload file').click()
  await app.chooseFile('payroll.csv', Buffer.from([header, ...lines].join('\n')))
  await app.button('Continue').click()
  await expect(app.text('5 differences from the saved sheet')).toBeVisible()
  await app.button('Save sheet').click()
  await app.button('Post to accounts').click()
  await postAndCheck(app, society)
})

test('posting settles each doubt on screen, and can be corrected and undone @tablet', async ({
  app,
  society,
}) => {
  const { id } = await society.addPendingMember({ membershipNo: '1' })
  const thrift = await society.openAccount(id, { accountNo: 'TD-1' })
  const shares = await society.openAccount(id, { accountNo: 'SC-1', schemeName: 'Shares' })
  const small = await society.openAccount(id, {
    ...loanTerms,
    accountNo: 'LN-1',
    principal: '1000',
  })
  const missed = await society.openAccount(id, { ...loanTerms, accountNo: 'LN-2' })
  await society.post(thrift.id, '2026-01-28', '1500')
  const { upload, read } = payrollOf(society)
  const sheet = await upload('2026-01', ['1,TD-1,1500,1500', '1,LN-1,1200,1200'], { confirm: true })
  const balances = () =>
    Promise.all([thrift, shares, small, missed].map(async (one) => (await read(one)).balance))

  await app.signIn(society.admin, `/admin/recovery/${sheet.id}`)
  await app.button('Post to accounts').click()
  await expect(app.button('Post')).toBeDisabled()
  await app.page.getByRole('radio', { name: 'Shares · SC-1' }).click()
  await expect(app.text(/row is blocked/)).toBeHidden()
  await app.answer('Match it')
  await app.answer('Add with nothing recovered')
  await expect(app.text('1 deduction will be matched')).toBeVisible()
  await app.expectAccessible()
  await app.answer('Post')
  await expect(app.text('Posted 31 Jan 2026')).toBeVisible()
  expect(await balances()).toEqual(['1500.00', '190.00', '0.00', '-12120.00'])

  await app.button('Add a row').click()
  await app.button('Account: choose').click()
  await app.row('SC-1').click()
  await app.fill({ Recovered: '5000', Due: '500' })
  await app.answer('Add row')
  await app.page.getByRole('switch', { name: 'Yes, go ahead' }).click()
  await app.answer('Add row')
  await expect(app.row(/SC-1.*₹4,500.00 advance/)).toBeVisible()
  await app.row(/SC-1/).click()
  await app.answer('Remove row')
  await app.answer('Remove')
  await expect(app.row(/SC-1/)).toBeHidden()

  await app.button('Undo posting').click()
  await app.answer('Undo posting')
  await expect(app.button('Post to accounts')).toBeVisible()
  expect(await balances()).toEqual(['1500.00', '0.00', '-1000.00', '-12000.00'])
})

test('an approved application opens a loan, with its schedule previewed @tablet', async ({
  app,
  society,
}) => {
  const { api } = society.admin
  const member = await society.addMember({ membershipNo: '7' })
  await api.schemes.create({
    body: { name: 'Surety Loan', type: 'loan', numberPrefix: 'LN-', ratePercent: '10.5' },
  })
  const { id } = await member.api.applications.create({
    body: { type: 'loan', subject: 'House repair', details: 'For the roof.' },
  })
  await app.signIn(society.admin, `/admin/applications/${id}`)
  await expect(app.row('Savings and loans')).toBeVisible()
  await expect(app.button('Open the loan')).toBeHidden()
  await api.applications.decide({ params: { id }, body: { status: 'approved', version: 1 } })
  await app.page.reload()
  await app.button('Open the loan').click()
  await app.fill({ 'Amount lent': '1,00,000' })
  await app.answer('Open loan')
  await expect(app.page.getByRole('alert')).toContainText('instalments')
  await app.fill({ Instalments: '24' })
  await app.page.getByRole('radio', { name: 'Equal instalments' }).click()
  await expect(app.text('₹11,302.53')).toBeVisible()
  await app.answer('Open loan')
  await expect(app.text('₹0.00 of ₹1,00,000.00 repaid')).toBeVisible()

  await app.button('Edit account').click()
  await app.fill({ 'Amount lent': '90000' })
  await app.answer('Save')
  await expect(app.text('₹0.00 of ₹90,000.00 repaid')).toBeVisible()

  await app.page.goto(`/admin/applications/${id}`)
  await expect(app.row('The loan is opened')).toContainText('LN-7')
  await expect(app.button('Open the loan')).toBeHidden()
})

test('a member sees what is behind, what was made up and a loan’s schedule, offline', async ({
  app,
  society,
}) => {
  const [first, second, third] = [-4, -3, -2].map((back) => addMonths(now, back)) as [
    string,
    string,
    string,
  ]
  const person = await society.addMember()
  const { id } = person.member
  const thrift = await society.openAccount(id, { ...monthly, firstMonth: first })
  await society.openAccount(id, { ...loanTerms, accountNo: 'LN-1', firstMonth: first })
  const { closeMonth, prepare } = payrollOf(society)
  await closeMonth(first, [thrift, '0'])
  await closeMonth(second)
  await closeMonth(third, [thrift, '500'])
  await prepare(addMonths(now, -1))

  const prefetched = ['/schedule', `${thrift.id}/payments`].map((path) =>
    app.page.waitForResponse((reply) => reply.url().includes(path))
  )
  await app.signIn(person, '/')
  for (const reply of prefetched) await (await reply).finished()
  await app.goOffline()
  await app.row('Thrift Deposit').click()
  await app.tab('Payments').click()
  await expect(app.heading('₹1,000.00 behind')).toBeVisible()
  const isTablet = (app.page.viewportSize()?.width ?? 0) >= 720
  await expect(app.text(/^Opened /)).toBeVisible({ visible: isTablet })
  await expect(app.text('Due: ₹1,500.00 + ₹1,000.00')).toBeVisible()
  await expect(app.text(`Made up in ${monthName(second)}`)).toBeVisible()
  await app.expectAccessible()

  await app.tab('Home').click()
  await app.row('Surety Loan').click()
  await expect(app.text('₹3,000.00 of ₹12,000.00 repaid')).toBeVisible()
  await app.tab('Details').click()
  await expect(app.heading('9 instalments left')).toBeVisible()
  await expect(
    app.page.getByRole('group', { name: 'Interest ₹90.00, To pay ₹1,090.00, Left ₹8,000.00' })
  ).toBeVisible()
  await app.expectAccessible()
})

test('Payments and the sheet tell a payment at the office from an account left out @phone', async ({
  app,
  society,
}) => {
  const person = await society.addMember({ membershipNo: '1' })
  const { id } = person.member
  const thrift = await society.openAccount(id, {
    accountNo: 'TD-1',
    monthlyAmount: '1500',
    firstMonth: addMonths(now, -2),
  })
  await society.openAccount(id, { accountNo: 'SC-1', schemeName: 'Shares' })
  const { uploadAndPost } = payrollOf(society)
  const [earlier, last] = [addMonths(now, -2), addMonths(now, -1)]
  await uploadAndPost(earlier, ['1,TD-1,1500,0', '1,SC-1,100,100'], `${earlier}-28`)
  await uploadAndPost(last, ['1,SC-1,200,200'], `${last}-28`)
  await society.post(thrift.id, `${last}-02`, '1500', { forMonth: earlier })

  await app.signIn(person, `/accounts/${thrift.id}`)
  await app.tab('Payments').click()
  await expect(app.heading('Up to date')).toBeVisible()
  await expect(app.row(`${formatMonth(earlier)}, Paid at the office`)).toBeVisible()
  await expect(app.text('Not on this month’s salary list')).toBeVisible()
  await app.page.goto('/recovery')
  await app.row('1 account left out').click()
  await expect(app.text('This sheet has no deduction for Thrift Deposit (TD-1)')).toBeVisible()
})
