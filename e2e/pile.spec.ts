import type { TestSociety } from '../apps/server/test/society'
import { expect, test, type App } from './support/fixtures'

const NUMBERS = ['7', '27', '127', '277', '4210']
const POSTING = '**/api/admin/accounts/*/transactions*'

/** Accounts whose numbers run into each other, each with a holder of its own. */
async function openAccounts(society: TestSociety) {
  const ids = new Map<string, string>()
  for (const accountNo of NUMBERS) {
    const phone = accountNo === '27' ? '984 000 1111' : null
    const holder = await society.addPendingMember({ fullName: `Holder of ${accountNo}`, phone })
    const scheme = accountNo === '7' ? ({ schemeName: 'Festival', type: 'extra' } as const) : {}
    ids.set(accountNo, (await society.openAccount(holder.id, { accountNo, ...scheme })).id)
  }
  /** Each account's amounts, in the order in which they were posted. */
  return async () => {
    const books: Record<string, string[]> = {}
    for (const [number, id] of ids) {
      const { items } = await society.admin.api.history.transactions({ params: { id }, query: {} })
      if (items.length > 0) books[number] = items.map((row) => row.amount).reverse()
    }
    return books
  }
}

/** Whole numbers under a limit, the same ones for the same seed. */
function seeded(seed: number) {
  let state = seed * 7919
  return (limit: number) => (state = (state * 48271) % 2147483647) % limit
}

async function openPile(app: App, society: TestSociety) {
  const books = await openAccounts(society)
  await app.signIn(society.admin, '/admin/post')
  await expect(app.field('Account')).toBeFocused()
  return books
}

for (const [seed, longestDelay, longestKeyGap] of [
  [1, 250, 1],
  [2, 1000, 120],
] as const) {
  test(`a pile typed without looking up lands as typed, at delays up to ${longestDelay} ms @tablet`, async ({
    app,
    society,
  }) => {
    const books = await openPile(app, society)
    const [delay, choose] = [seeded(seed), seeded(seed + 100)]
    await app.page.route('**/api/**', async (route) => {
      await new Promise((go) => setTimeout(go, delay(longestDelay)))
      await route.continue()
    })
    const expected: Record<string, string[]> = {}
    let [keys, faulty] = ['', 0]
    for (let slip = 1; slip <= 14; slip++) {
      const number = [...NUMBERS, '421', '984'][choose(7)]!
      const amount = choose(8) === 0 ? '1.2.3' : String(slip * 10 + choose(10))
      keys += `${number}\n${amount}\n`
      if (NUMBERS.includes(number) && amount !== '1.2.3') {
        expected[number] = [...(expected[number] ?? []), `${amount}.00`]
      } else faulty++
    }
    for (const key of keys) await app.page.keyboard.type(key, { delay: choose(longestKeyGap) })

    await expect(app.text(`Just posted: ${14 - faulty}`)).toBeVisible({ timeout: 60_000 })
    await expect(app.page.getByText('Not posted', { exact: true })).toHaveCount(faulty)
    expect(await books()).toEqual(expected)
  })
}

test('Enter takes a whole number or a marked row, and what stops a slip waits beside the form @tablet', async ({
  app,
  society,
}) => {
  const { keyboard } = app.page
  const books = await openPile(app, society)
  // The only match of each is 4210, and the account whose holder has that phone number.
  for (const part of ['421', '984']) {
    await keyboard.type(part)
    await expect(app.row(part === '421' ? /^Holder of 4210/ : /^Holder of 27 /)).toBeVisible()
    await keyboard.type('\n5\n')
  }
  await expect(app.text('To check: 2')).toBeVisible()
  await app.button('Remove: the slip for 984').click()
  await app.button('Change: the slip for 421').click()
  await expect(app.field('Amount')).toHaveValue('5')
  await app.fill({ Account: 'holder 421' })
  await expect(app.row(/^Holder of 4210/)).toBeVisible()
  await expect(async () => {
    await keyboard.press('ArrowDown')
    await expect(app.row(/^Holder of 4210/)).toHaveAttribute('aria-current', 'true', {
      timeout: 500,
    })
  }).toPass()
  await keyboard.type('\n\n')
  await expect(app.text('Just posted: 1')).toBeVisible()

  await app.loseNextAnswer(POSTING)
  await keyboard.type('127\n12\n')
  await expect(app.text('this may already be saved')).toBeVisible()
  await app.page.getByRole('radio', { name: 'Debit' }).click()
  await app.field('Account').focus()
  await keyboard.type('7\n20\n27\n1\n')
  await expect(app.text('This takes 7 below zero')).toBeVisible()
  await expect(app.text('This would take 27 below zero')).toBeVisible()
  await app.expectAccessible()
  await app.button('Back').click()
  await expect(app.text('Leave 3 slips unchecked?')).toBeVisible()
  await app.answer('Stay')
  await app.button('Send again: the slip for 127').click()
  await app.button('Go below zero: the slip for 7').click()
  await expect(app.text('Just posted: 3')).toBeVisible()

  await app.page.getByRole('radio', { name: 'Credit' }).click()
  await app.field('Account').focus()
  await keyboard.type('127\n12\n277\n3\n')
  await expect(app.text('already has a credit of ₹12.00')).toBeVisible()
  await expect(app.text('Just posted: 4')).toBeVisible()
  expect(await books()).toEqual({ 7: ['20.00'], 127: ['12.00'], 277: ['3.00'], 4210: ['5.00'] })
  await app.button('Post it again: the slip for 127').click()
  await expect.poll(async () => (await books())[127]).toEqual(['12.00', '12.00'])
})

test('after Enter on an empty box, nothing is posted until the clerk says what it meant @tablet', async ({
  app,
  society,
}) => {
  const books = await openPile(app, society)
  // An amount left out, Enter twice after an amount and after a number, and a number left out.
  await app.page.keyboard.type('27\n\n127\n50\n\n277\n\n7\n\n27\n4210\n1,000\n7\n')
  await app.page.keyboard.press('Shift+Tab')
  await expect(app.button('Remove these slips')).toBeFocused()
  await expect(app.text('Not posted: Enter or Tab was pressed with no amount for 27')).toBeVisible()
  await expect(app.text('Account 27: amount 127')).toBeVisible()
  await expect(app.text('Account 127: amount 50')).toBeVisible()
  await app.expectAccessible()
  expect(await books()).toEqual({})

  await app.button('I left out the amount').click()
  await app.button('I pressed the key twice').click()
  await expect(app.text('no amount for 277')).toBeVisible()
  await app.button('I pressed the key twice').click()
  await app.button('I left out the account').click()
  await expect(app.field('Amount')).toBeFocused()
  await app.page.keyboard.type('8\n')
  await expect(app.text('Just posted: 4')).toBeVisible()
  await expect(app.text('To check: 2')).toBeVisible()
  expect(await books()).toEqual({ 7: ['8.00'], 127: ['50.00'], 277: ['7.00'], 4210: ['1000.00'] })
})

test('keys typed without looking never answer the question about an empty box @tablet', async ({
  app,
  society,
}) => {
  const { keyboard } = app.page
  const books = await openPile(app, society)
  await keyboard.type('27\n\n127\n50')
  for (const key of ['Tab', 'Tab', 'Enter', 'Enter']) await keyboard.press(key)
  await expect(app.field('Anything more that you type waits too')).toBeFocused()
  await app.button('I left out the amount').dblclick()
  await expect(app.text('Just posted: 1')).toBeVisible()
  await expect(app.text('Not posted: Enter or Tab was pressed with no account')).toBeVisible()
  expect(await books()).toEqual({ 127: ['50.00'] })
})

test('Tab goes from the account to the amount, with or without a list @tablet', async ({
  app,
  society,
}) => {
  const { keyboard } = app.page
  const books = await openPile(app, society)
  await keyboard.type('27')
  await expect(app.row(/^Holder of 277/)).toBeVisible()
  for (const keys of ['50\n127', '60\n']) {
    await keyboard.press('Tab')
    await keyboard.type(keys)
  }
  // Past the date to the reference, with no stop on the calendar.
  await keyboard.type('7\n70')
  for (const key of ['Tab', 'Tab']) await keyboard.press(key)
  await expect(app.field('Reference')).toBeFocused()
  await keyboard.press('Enter')
  await expect(app.text('Just posted: 3')).toBeVisible()
  expect(await books()).toEqual({ 7: ['70.00'], 27: ['50.00'], 127: ['60.00'] })
})

test('a Tab too many loses no slip, and an empty form can still be tabbed through @tablet', async ({
  app,
  society,
}) => {
  const { keyboard } = app.page
  const books = await openPile(app, society)
  const type = async (keys: string) => {
    for (const key of keys) await (key === '\t' ? keyboard.press('Tab') : keyboard.type(key))
  }
  const piles = ['\t27\n1\n7\n2\n', '\t27\t3\n7\t4\n', '27\t\t5\n7\t6\n', '27\n\t7\n7\n8\n']
  for (const [index, keys] of piles.entries()) {
    await type(keys)
    await app.button('I pressed the key twice').click()
    await expect(app.text(`Just posted: ${2 * index + 2}`)).toBeVisible()
  }
  expect(await books()).toEqual({
    27: ['1.00', '3.00', '5.00', '7.00'],
    7: ['2.00', '4.00', '6.00', '8.00'],
  })

  await type('\t0073\n9\n')
  await expect(app.text('Account 0073: amount 9')).toBeVisible()
  await app.button('Remove these slips').click()
  await app.answer('Remove')
  await expect(app.field('Account')).toBeFocused()
  await type('\t\t')
  await expect(app.field('Date')).toBeFocused()
})

test('a form left open overnight says that its date is not today @phone', async ({
  app,
  society,
}) => {
  await app.page.clock.install({ time: '2026-06-15T18:00:00+05:30' })
  await openPile(app, society)
  await expect(app.field('Date')).toHaveValue('15/06/2026')
  await app.page.clock.fastForward('15:00:00')
  await expect(app.text('The date is 15 Jun 2026, which is not today')).toBeVisible()
  await app.page.keyboard.type('27\n50\n')
  await expect(app.row(/Holder of 27.*Dated 15 Jun 2026/)).toBeVisible()
  await app.button('Use today’s date').click()
  await expect(app.field('Date')).toHaveValue('16/06/2026')
})

test('each slip on an account that is behind pays its oldest short month @tablet', async ({
  app,
  society,
}) => {
  const { recovery, history } = society.admin.api
  const terms = { accountNo: '27', monthlyAmount: '1500', firstMonth: '2026-05' }
  const params = await society.openAccount(society.admin.member.id, terms)
  for (const month of ['2026-05', '2026-06']) {
    const { id } = await recovery.prepare({ body: { month } })
    const [row] = (await recovery.rows({ params: { id } })).items
    await recovery.editRow({ params: { id, rowId: row!.id }, body: { recoveredAmount: '0' } })
  }
  await app.signIn(society.admin, '/admin/post')
  await app.field('Account').fill('27')
  await expect(app.button('For the salary month: May 2026')).toBeVisible()
  await app.page.keyboard.type('\n1500\n27\n1501\n27\n9\n')
  await expect(app.text('Just posted: 3')).toBeVisible()
  const { items } = await history.transactions({ params })
  expect(items.map(({ forMonth }) => forMonth)).toEqual([null, '2026-06', '2026-05'])
})
