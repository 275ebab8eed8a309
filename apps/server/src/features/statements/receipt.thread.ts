import type { TransactionDetail } from '@coop/contracts'
import { formatDate } from '@coop/domain'
import * as paper from './paper'

export interface ReceiptInput extends paper.Issue {
  transaction: TransactionDetail
}

function transactionFacts({ transaction, society }: ReceiptInput): paper.Fact[] {
  const at = (instant: string): string => paper.formatInstant(Date.parse(instant), society)
  const [correction] = transaction.corrections
  const facts: [string, string | null | undefined][] = [
    ['Date', formatDate(transaction.date, society.dateOrder)],
    ['Details', transaction.description],
    ['Reference', transaction.reference],
    ['Recorded', at(transaction.postedAt)],
    ['Recorded by', transaction.postedByName],
    ['Last corrected', correction && at(correction.correctedAt)],
    ['Transaction id', transaction.id],
  ]
  return facts.filter((fact): fact is paper.Fact => Boolean(fact[1]))
}

export default function renderReceipt(input: ReceiptInput): Promise<Buffer> {
  const { transaction, society } = input
  const money = paper.moneyWriter(society)
  const date = formatDate(transaction.date, society.dateOrder)
  const { pdf, y } = paper.startPaper(input, 'Transaction receipt', date)
  const movement = transaction.kind === 'credit' ? 'Amount credited' : 'Amount debited'
  const figures: paper.Fact[] = [
    [movement, money(transaction.amount)],
    ['Balance before', money(transaction.balanceBefore)],
    ['Balance after', money(transaction.balanceAfter)],
  ]
  const belowFacts = paper.drawFacts(pdf, paper.accountFacts(input), y)
  const belowFigures = paper.drawFigures(pdf, figures, belowFacts + 8)
  paper.drawFacts(pdf, [transactionFacts(input)], belowFigures + 16)
  return paper.finishPaper(pdf, input)
}
