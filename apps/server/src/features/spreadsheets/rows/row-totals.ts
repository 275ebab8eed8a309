import { formatFigure, sumMoney, toDecimal } from '@coop/domain'
import type { AnyRow } from './cells'
import type { Reading } from './reading'

/** What a row's own check should come to: its schemes together, or its due less its recovered. */
function expectedIn(row: AnyRow, check: string): bigint | null {
  const { inSchemes, due, recovered } = row
  if (check === 'total') return inSchemes ? sumMoney(inSchemes.map((units) => units ?? 0)) : null
  return typeof due === 'number' && typeof recovered === 'number' ? BigInt(due - recovered) : null
}

/** Compares a Total or an Outstanding column with the rest of each row. */
export function compareRowTotals(rows: AnyRow[], reading: Reading): void {
  const { slots, habits, problems, questions, notes } = reading
  const figure = (units: bigint): string => formatFigure(toDecimal(units), habits.moneyStyle)
  for (const { name, heading, isScheme } of slots) {
    if (isScheme || (name !== 'total' && name !== 'outstanding')) continue
    const compared = rows.flatMap((row) => {
      const [said, read] = [row[name], expectedIn(row, name)]
      return typeof said === 'number' && read !== null ? [{ row, said: BigInt(said), read }] : []
    })
    const differences = compared
      .filter(({ said, read }) => said !== read)
      .map(({ row, said, read }) => {
        const message = `${heading} is ${figure(said)}, but the row comes to ${figure(read)}.`
        return { line: row.line, message }
      })
    const [first] = differences
    if (first) {
      questions.confirm({
        topic: 'total_differs',
        message: `On ${problems.nameOf(first.line)}, ${first.message} Go on without that column?`,
        rows: differences.map(({ line, message }) => problems.at(line, name, message)),
      })
    } else if (compared.length > 0) notes.push(`${heading} agrees with the rest of every row.`)
  }
}
