import { addDays, rangeOf, todayIn, yearPeriod } from '@coop/domain'
import { expect, test } from './support/fixtures'
import { chartOf, figure, figuresOf, rowsOf, saverWith, search, showOnly } from './support/history'

test('Home shows four accounts at once, and the eye hides every amount @phone', async ({
  app,
  society,
}) => {
  const { saver } = await saverWith(society, [['2025-03-01', '1000', 'March deposit']])
  const open = (schemeName: string, terms: object) =>
    society.openAccount(saver.member.id, { schemeName, ...terms })
  await open('Share Capital', { type: 'contribution', monthlyAmount: '500' })
  await open('Fixed Deposit', { openedOn: '2025-03-15', termMonths: 600, ratePercent: '1' })
  await society.post((await open('Surety Loan', { type: 'loan' })).id, '2025-03-02', '-600')

  await app.signIn(saver)
  await expect(app.text('Total across 3 savings accounts').locator('../..')).toContainText(
    '₹1,000.00'
  )
  await expect(figure(app, 'You owe')).toContainText('₹600.00')
  await expect(app.text(/^Due in /).locator('..')).toContainText('₹500.00')
  await expect(app.row(/^Share Capital/)).toContainText('Up to date')
  await expect(app.row(/^Fixed Deposit/)).toContainText('Matures 15 Mar 2075')
  await expect(app.row(/^Surety Loan/)).toContainText('₹600.00owed')
  await expect(app.row(/^Surety Loan/)).toBeInViewport({ ratio: 1 })
  await app.expectAccessible()

  await app.button('Hide balances').click()
  await expect(app.page.locator('body')).not.toContainText('₹')
  await expect(app.page.getByLabel('₹')).toHaveCount(0)
  // The choice is saved a moment later, and nothing on the screen says when.
  await expect(async () => {
    if (await app.button('Hide balances').isVisible()) await app.button('Hide balances').click()
    await app.page.waitForTimeout(1000)
    await app.page.reload()
    expect(await app.row(/^Surety Loan/).textContent()).toContain('••••••')
  }).toPass()
  await app.button('Show balances').click()
  await expect(app.row(/^Surety Loan/)).toContainText('₹600.00')

  await app.row(/^Fixed Deposit/).click()
  await expect(app.text(/^Matures in \d+ months$/)).toBeVisible()
})

test('last year’s interest stands in until this year has some, and a loan is listed last @phone', async ({
  app,
  society,
}) => {
  const saver = await society.addMember()
  await society.openAccount(saver.member.id, { type: 'loan', schemeName: 'Surety Loan' })
  const { id } = await society.openAccount(saver.member.id)
  const yearStart = rangeOf(yearPeriod(todayIn('Asia/Kolkata', Date.now()), 4)).from!
  await society.post(id, addDays(yearStart, -1), '70', { category: 'interest' })

  await app.signIn(saver)
  await expect(figure(app, 'Interest last year')).toContainText('₹70.00')
  await expect(app.row(/^(Surety Loan|Thrift Deposit)/)).toContainText('Thrift Deposit')

  await society.post(id, yearStart, '12', { category: 'dividend' })
  await app.button('Refresh').click()
  await expect(figure(app, 'Earned this year')).toContainText('₹12.00')
})

test('an entry made late is counted, listed first and marked until it is seen @phone', async ({
  app,
  society,
}) => {
  const { saver, id } = await saverWith(society, [
    ['2025-03-01', '1000', 'March deposit'],
    ['2025-06-01', '1000', 'June deposit'],
  ])
  await saver.api.activity.markSeen({})
  const { id: applicationId } = await saver.api.applications.create({
    body: { type: 'other', subject: 'A question', details: 'Text' },
  })
  await app.signIn(saver)
  await expect(app.row('June deposit')).toBeVisible()
  await expect(app.text(/new entr/)).toBeHidden()

  await society.post(id, '2025-04-01', '-300', { description: 'Late slip' })
  await society.admin.api.applications.decide({
    params: { id: applicationId },
    body: { version: 1, status: 'info_requested', remark: 'Which month?' },
  })
  await app.button('Refresh').click()
  await expect(app.row('The office needs your answer')).toContainText('A question')
  await app.row(/^Thrift Deposit/).click()
  await expect(app.row(/^Late slip/)).toContainText('New')
  await app.button('Back').click()
  await app.row(/^1 new entry since/).click()
  await expect(app.heading('Entered today')).toBeVisible()
  await expect(rowsOf(app).first()).toHaveAccessibleName(/^Late slip.*, new$/)
  await app.expectAccessible()
  await app.row(/^Late slip/).click()
  await expect(app.text('Entered later, on')).toBeVisible()
  await app.button('Back').click()
  await expect(app.heading("What's new")).toBeVisible()
  await app.button('Back').click()
  await expect(app.text(/new entr/)).toBeHidden()
  await expect(app.row(/^Late slip/)).not.toContainText('New')
})

test('History tells entries apart, offline too, and its chart reads by keyboard @phone', async ({
  app,
  society,
}) => {
  const { saver, id } = await saverWith(society, [])
  await society.post(id, '2025-01-01', '50000', { category: 'opening' })
  await society.post(id, '2025-03-31', '3750', { category: 'interest' })
  await society.post(id, '2025-03-31', '-3750')
  const cheque = await society.post(id, '2025-05-01', '900', {
    description: 'Cheque',
    reference: 'CHQ-77',
  })
  await society.admin.api.ledger.reverse({
    params: { id: cheque.id },
    body: { date: '2025-05-04', reason: 'Bounced' },
  })
  await app.signIn(saver, `/accounts/${id}`)
  await expect(rowsOf(app).nth(3)).toBeInViewport({ ratio: 1 })
  await expect(app.row(/^Opening balance of ₹50,000.00/)).toBeInViewport({ ratio: 1 })
  await expect(app.text('Highest ₹53,750.00')).toBeVisible()
  await chartOf(app).press('Home')
  await chartOf(app).press('ArrowRight')
  await expect(chartOf(app)).toHaveAttribute('aria-valuetext', '₹53,750.00 on 31 Mar 2025')

  await app.goOffline()
  await figuresOf(app).click()
  await expect(figure(app, 'Opening')).toContainText('₹50,000.00')
  await expect(figuresOf(app).locator('..')).toContainText('Paid out−₹3,750.00Interest+₹3,750.00')
  await showOnly(app, 'Interest')
  await expect(rowsOf(app)).toHaveAccessibleName(/^Interest, Credit of ₹3,750.00/)
  await showOnly(app, 'All entries')
  await search(app, 'chq')
  await expect(app.row(/^Cheque.*reversed$/)).toContainText('Ref. CHQ-77')
  await app.row(/^Cheque.*reversed$/).click()
  await app.row('This entry was reversed').click()
  await expect(app.text(/Bounced/)).toBeVisible()
  await expect(app.row('This takes back another entry')).toBeVisible()
})

test("a loan's history is in its borrower's words @tablet", async ({ app, society }) => {
  const saver = await society.addMember()
  const { id } = await society.openAccount(saver.member.id, { schemeName: 'Loan', type: 'loan' })
  await society.post(id, '2025-03-01', '-12000')
  await society.post(id, '2025-04-01', '-120', { category: 'interest' })
  await society.post(id, '2025-04-01', '1120')
  await app.signIn(saver, `/accounts/${id}`)
  await expect(app.row(/^Repayment of ₹1,120.00/)).toContainText('₹11,000.00')
  await expect(app.row(/^Interest charged of ₹120.00/)).toContainText('₹12,120.00')
  await expect(app.page.getByText('−₹')).toHaveCount(0)
  await app.row(/^Repayment/).click()
  await expect(figure(app, 'Owed before')).toContainText('₹12,120.00')
})
