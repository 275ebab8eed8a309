import type { TransactionDetail } from '@coop/contracts'
import { Paper } from '../../platform/pdf/paper'
import { formatInstant } from '../../platform/pdf/wording'
import { drawAccountFacts, subjectOf, type AccountIssue } from './account-facts'
import { amountInWords } from './amount-in-words'

export interface ReceiptInput extends AccountIssue {
  transaction: TransactionDetail
  receiptNo: string
}

export default function renderReceipt(input: ReceiptInput): Buffer {
  const { transaction, society, account, receiptNo } = input
  const at = (instant: string): string => formatInstant(Date.parse(instant), society)
  const [correction] = transaction.corrections
  const paper = new Paper(input, { title: `Receipt ${receiptNo}` })
  paper.begin({ title: 'Receipt', subtitle: `No. ${receiptNo}`, subject: subjectOf(account) })
  drawAccountFacts(paper, input)
  paper.figures([
    [transaction.kind === 'credit' ? 'Amount credited' : 'Amount debited', transaction.amount],
    ['Balance before', transaction.balanceBefore],
    ['Balance after', transaction.balanceAfter],
  ])
  paper.facts([
    ['In words', amountInWords(transaction.amount, society.moneyStyle)],
    ['Date', paper.date(transaction.date)],
    ['Details', transaction.description],
    ['Reference', transaction.reference],
    ['Recorded', at(transaction.postedAt)],
    ['Recorded by', transaction.postedByName],
    ['Last corrected', correction && at(correction.correctedAt)],
  ])
  paper.signature()
  return paper.finish()
}
