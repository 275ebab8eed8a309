import { moneyStyleFor, monthWordsFor, type CellHabits } from '@coop/domain'
import type { PlainLayout } from '../src/features/tables/columns'
import { parseTable } from '../src/features/tables/parse-table'

export const layout = {
  columns: {
    accountNo: { type: 'number' },
    amount: { type: 'amount' },
    note: { type: 'text', optional: true, aliases: ['remarks'] },
    date: { type: 'date', optional: true },
  },
} as const
export const habits = {
  moneyStyle: moneyStyleFor('en-IN', 'INR'),
  order: 'dmy',
  timeZone: 'Asia/Kolkata',
  today: '2026-06-01',
  monthWords: monthWordsFor('en-IN'),
} as const

export async function read(
  file: string | Buffer,
  as: PlainLayout = layout,
  by: CellHabits = habits
) {
  const { rows, problems, notes } = await parseTable(Buffer.from(file), as, by)
  const errors = problems.listed.map(({ line, column, message }) => `${line} ${column}: ${message}`)
  return { values: rows.map((row) => row.slice(1)), errors, notes }
}
