import { SKIP, type Mapping } from '@coop/contracts'
import { countOf, datesNamedIn, formatDate, textOf } from '@coop/domain'
import type { CalendarDate, CellHabits } from '@coop/domain'
import { usualUses, type Presets } from '../columns/headings'
import { isScheme, type Match } from '../columns/match'
import type { Line, Tab } from '../files/tab'
import { wordsOf, type Asking, type Reading } from './reading'

const LOST_LETTERS = /\?\?|\p{L}\?\p{L}/u

/** Gives the tabs to read: only the first, until the office has said. */
export function askForTabs(tabs: Tab[], { questions }: Asking): Tab[] {
  const message = `${countOf(tabs.length, 'tab')} of this workbook have such rows. Which are read?`
  const answer = questions.choose({ topic: 'tabs', message }, [
    { value: 'all', label: 'All of them' },
    ...tabs.map(({ name }, index) => ({ value: String(index + 1), label: `Only ${name}` })),
  ])
  return answer === 'all' ? tabs : tabs.filter((_, index) => index + 1 === Number(answer ?? 1))
}

/** Whether hidden rows are read. They are not, until the office has said. */
export function askForHidden(lines: Line[], tabs: Tab[], { questions, problems }: Asking): boolean {
  if (tabs.some(({ hidesRows }) => hidesRows)) {
    const message =
      'This .ods file has hidden rows. To leave them out, save it as .xlsx. Read them too?'
    questions.confirm({ topic: 'hidden_rows', message })
  }
  const hidden = lines.filter((line) => line.hidden)
  if (hidden.length === 0) return true
  const message = `${countOf(hidden.length, 'row is', 'rows are')} hidden. Do hidden rows count?`
  const rows = hidden.map((line) => problems.at(line.line, null, wordsOf(line)))
  const answer = questions.choose({ topic: 'hidden_rows', message, rows }, [
    { value: 'read', label: 'Read them too' },
    { value: SKIP, label: 'Leave them out' },
  ])
  return answer === 'read'
}

/** The dates that the file itself suggests for its balances. Null if it has none that need one. */
export function balanceDatesOf(
  match: Match,
  title: string,
  { layout }: Presets,
  habits: CellHabits
): CalendarDate[] | null {
  const { uses, headings } = match
  const own = headings.texts.filter((_, at) => uses[at] === 'openingBalance' || isScheme(uses[at]))
  const hasBalances = uses.some((use) => use === 'openingBalance' || isScheme(use))
  if (!hasBalances || !layout.columns.balanceDate || uses.includes('balanceDate')) return null
  return datesNamedIn([...own, title].join('\n'), habits).filter((date) => date <= habits.today)
}

/** Null dates each balance on the day that its account was opened, as an opening balance is. */
export function askForBalanceDate(
  match: Match,
  { title, presets, mapping }: { title: string; presets: Presets; mapping: Mapping },
  { questions, habits }: Asking
): CalendarDate | null {
  const named = balanceDatesOf(match, title, presets, habits)
  if (!named || mapping.balanceDate) return (named && mapping.balanceDate) ?? null
  const place = match.uses.indexOf('openingBalance')
  const isOpening = usualUses(match.headings.texts, presets)[place] === 'openingBalance'
  if (isOpening && named.length === 0) return null
  const days = [...new Set([...named, habits.today])].map((value) => {
    const today = value === habits.today ? 'Today, ' : ''
    return { value, label: today + formatDate(value, habits.order) }
  })
  const opened = { value: 'opened', label: 'The day on which each account was opened' }
  const message = 'On which day did the accounts have these balances?'
  const answer = questions.choose({ topic: 'balance_date', message }, [
    ...days,
    ...(match.uses.includes('openedOn') ? [opened] : []),
  ])
  return answer === opened.value ? null : (answer ?? habits.today)
}

/** A program that saves in an encoding without a script's letters writes question marks. */
export function askAboutLostLetters(lines: Line[], { slots, questions, problems }: Reading): void {
  const texts = slots.filter(({ column }) => column.type === 'text')
  const rows = lines.flatMap(({ line, cells }) =>
    texts
      .filter(({ place }) => LOST_LETTERS.test(String(cells[place])))
      .map(({ name, place }) => problems.at(line, name, textOf(cells[place]).slice(0, 80)))
  )
  if (rows.length === 0) return
  const message =
    `${countOf(rows.length, 'cell has', 'cells have')} question marks in place of letters. ` +
    'Saving the original file as .xlsx keeps the letters. Go on with the question marks?'
  questions.confirm({ topic: 'lost_letters', message, rows })
}
