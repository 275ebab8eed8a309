import { addDays } from '@coop/domain'
import type { TestSociety } from '../../apps/server/test/society'
import type { App } from './app'

type Row = [date: string, amount: string, description?: string]

export async function saverWith(society: TestSociety, rows: Row[]) {
  const saver = await society.addMember()
  const account = await society.openAccount(saver.member.id, { openedOn: '2025-01-01' })
  const posted = []
  for (const [date, amount, description] of rows) {
    posted.push(await society.post(account.id, date, amount, { description }))
  }
  return { saver, id: account.id, posted }
}

/** Credits of 10, one a day from 1 January 2025. */
export const daily = (count: number) =>
  Array.from({ length: count }, (_, day): Row => [
    addDays('2025-01-01', day),
    '10',
    `Day ${day + 1}`,
  ])

export const rowsOf = (app: App) =>
  app.page.getByRole('button', { name: /(Credit|Debit) of .*, balance / })
export const chartOf = (app: App) => app.page.getByRole('slider', { name: /^Balance chart/ })
export const figure = (app: App, label: string) => app.text(new RegExp(`^${label}$`)).locator('..')

export async function chooseDates(app: App, From: string, To: string) {
  await app.row(/^Period/).click()
  await app.fill({ From, To })
  await app.answer('Show these dates')
}

export async function search(app: App, text: string) {
  if (!(await app.field('Search history').isVisible())) await app.button('Search').click()
  await app.field('Search history').fill(text)
}

export async function showOnly(app: App, entries: string) {
  await app.row(/^Show:/).click()
  await app.answer(entries)
}

/** The line of the period's figures, which opens. */
export const figuresOf = (app: App) => app.page.locator('[aria-expanded]').filter({ visible: true })
