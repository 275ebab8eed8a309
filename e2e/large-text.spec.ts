import { expect, test, type App } from './support/fixtures'

/** Texts that run off the side of the window, and amounts or short words that are broken over two lines. */
function lostTexts({ page }: App) {
  return page.evaluate(() => {
    const lost: string[] = []
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    while (texts.nextNode()) {
      const text = texts.currentNode as Text
      if (!text.parentElement?.checkVisibility({ visibilityProperty: true })) continue
      const range = document.createRange()
      range.selectNode(text)
      const lines = [...range.getClientRects()]
      const cutOff = lines.some(({ left, right }) => left < 0 || right > innerWidth)
      const isBroken = [...text.data.matchAll(/[+−]?₹[\d,.]*\d|\b[a-z]{2,12}\b/gi)].some((word) => {
        range.setStart(text, word.index)
        range.setEnd(text, word.index + word[0].length)
        return range.getClientRects().length > 1
      })
      if (cutOff || isBroken) lost.push(text.data)
    }
    return lost
  })
}

async function shrinkTo320(app: App, textSize: string) {
  await app.page.setViewportSize({ width: 320, height: 844 })
  await app.page.addInitScript((size) => {
    addEventListener(
      'readystatechange',
      () => (document.documentElement.style.fontSize = size),
      true
    )
  }, textSize)
}

const cases = [
  { name: '200% text', textSize: '200%' },
  { name: 'usual text', textSize: '100%' },
]

for (const { name, textSize } of cases) {
  test(`the largest amount and long names fit 320 wide with ${name} @phone`, async ({
    app,
    society,
  }) => {
    const fullName = 'Venkatanarasimharajuvaripeta Lakshminarayana Subramaniam'
    const member = await society.addMember({ fullName })
    const account = await society.openAccount(member.member.id)
    const row = await society.post(account.id, '2026-03-05', '99999999999.99', {
      description: 'Salary recovery, March',
      reference: 'HDFCR52024030112345678901234567890123456',
    })
    await society.admin.api.ledger.edit({
      params: { id: row.id },
      body: { version: 1, amount: '999999999999.99' },
    })
    const director = await society.admin.api.board.create({
      body: { name: fullName, position: 'Chair', termFrom: '2025-04-01' },
    })
    await shrinkTo320(app, textSize)

    const screens = {
      '/': 'Salary recovery',
      '/accounts': 'Thrift Deposit',
      [`/accounts/${account.id}`]: 'Highest',
      [`/accounts/${account.id}/transactions/${row.id}`]: 'Posted by',
      [`/board/${director.id}`]: 'Since',
      '/profile': 'Change password',
    }
    for (const [path, shown] of Object.entries(screens)) {
      await app.signIn(member, path)
      await expect(app.text(shown)).toBeVisible()
      await expect.poll(() => lostTexts(app), path).toEqual([])
    }
  })

  test(`an entry’s working fits 320 wide with ${name} @phone`, async ({ app, society }) => {
    const member = await society.addMember()
    const { id, schemeId } = await society.openAccount(member.member.id)
    await society.post(id, '2025-04-01', '136395.17')
    const span = { fromMonth: '2025-04', toMonth: '2025-09', date: '2025-09-30' }
    await society.admin.api.interest.run({
      body: { ...span, schemeId, category: 'interest', ratePercent: '7.25', method: 'daily' },
    })
    await shrinkTo320(app, textSize)
    await app.signIn(member)
    await app.row(/^Interest, /).click()
    await app.button('How was this worked out?').click()
    await expect(app.page.getByRole('group', { name: /^May 2025/ })).toBeVisible()
    await expect.poll(() => lostTexts(app)).toEqual([])
  })
}
