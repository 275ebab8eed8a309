import { accountRules, categoryFits, chosenCategories, countOf, wordKeyOf } from '@coop/domain'
import type { ChosenCategory, Movement } from '@coop/domain'
import { forEachPaced } from '../../platform/pacing'
import type { Row } from '../spreadsheets/service'
import type { Job } from './plan'

type Line = Row<'transactions'>

/** What a row moves; null for a row of zero; or the column at fault and what is wrong with it. */
export type MovementReading = Movement | null | [column: string, message: string]

const NO_MINUS = 'Write the amount without a minus sign: debit or credit gives its direction'

/** Each category under its own name, and under the names that statements give it. */
const categoriesByWord = new Map<string, ChosenCategory>(
  chosenCategories.flatMap((category) =>
    [category, ...Object.values(accountRules).map((rules) => rules.categoryNames[category])].map(
      (name) => [wordKeyOf(name), category] as const
    )
  )
)

/** The row's amount with the direction that the file gives it, before its sign is looked at. */
function sideOf(row: Line, columns: string[]): [column: string, Line['kind'], number | null] {
  const { kind, amount, debit, credit } = row
  if (columns.includes('debit')) {
    return debit ? ['debit', 'debit', debit] : ['credit', 'credit', credit ?? debit]
  }
  if (columns.includes('kind')) return ['amount', kind, amount]
  return (amount ?? 0) < 0 ? ['amount', 'debit', -(amount ?? 0)] : ['amount', 'credit', amount]
}

/** Asks what the file's signs leave in doubt, and gives the way to read each row's money. */
export async function movementReader(
  job: Job<'transactions'>
): Promise<(row: Line) => MovementReading> {
  const { table, questions, problems } = job
  const { rows, columns, fingerprint: covers } = table
  const [minus, plain]: [number[], number[]] = [[], []]
  await forEachPaced(rows, (row) => {
    const [, kind, figure] = sideOf(row, columns)
    if (kind === 'debit' && figure) (figure < 0 ? minus : plain).push(row.line)
  })
  // Among plain debits, one with a minus sign may be meant to undo another.
  const minusIsDebit = minus.length > 0 && plain.length === 0
  if (minusIsDebit) {
    const which = `Every debit has a minus sign or Dr (${problems.nameAll(minus)}).`
    questions.confirm({
      topic: 'minus_debits',
      message: `${which} Read them as money out?`,
      covers,
    })
  }
  if (!columns.includes('debit') && !columns.includes('kind') && plain.length === 0) {
    const message = 'No column says credit or debit, and no amount is below zero.'
    questions.confirm({
      topic: 'all_credits',
      message: `${message} Is every row money in?`,
      covers,
    })
  }

  return (row) => {
    if (row.debit && row.credit) return ['credit', 'A row has a debit or a credit, not both']
    const [column, kind, figure] = sideOf(row, columns)
    if (figure === 0) return null
    if (!kind) return ['kind', 'Write credit or debit']
    if (figure === null) return [column, 'The row needs an amount of more than zero']
    if (figure < 0 && !(kind === 'debit' && minusIsDebit)) return [column, NO_MINUS]
    return { kind, amount: Math.abs(figure) }
  }
}

/** Undefined leaves the choice to the ledger: a payment for a credit, a withdrawal for a debit. */
export function categoryIn({ category }: Line, { kind }: Movement): ChosenCategory | undefined {
  const named = category === null ? undefined : categoriesByWord.get(wordKeyOf(category))
  return named && categoryFits(named, kind) ? named : undefined
}

export function askAboutCategories({ questions, problems }: Job, rows: Line[]): void {
  if (rows.length === 0) return
  questions.confirm({
    topic: 'unknown_category',
    message:
      `${countOf(rows.length, 'row has', 'rows have')} a category that can't be used. ` +
      `The categories are ${chosenCategories.join(', ')}. ` +
      'Import those credits as payments, and those debits as withdrawals?',
    rows: rows.map(({ line, category }) => problems.at(line, 'category', category ?? '')),
  })
}
