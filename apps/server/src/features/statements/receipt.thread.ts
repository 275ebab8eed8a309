import type { TransactionDetail } from '@coop/contracts'
import { accountRules, formatMonth, shownBalance } from '@coop/domain'
import { Paper } from '../../platform/pdf/paper'
import { formatInstant } from '../../platform/pdf/wording'
import { drawAccountFacts, subjectOf, type AccountIssue } from './account-facts'
import { amountInWords } from './amount-in-words'

export interface ReceiptInput extends AccountIssue {
  transaction: TransactionDetail
  receiptNo: string
  /** The entry that reversed this one. */
  reversal: TransactionDetail | null
}

function drawAmounts(paper: Paper, { transaction, account: { type } }: ReceiptInput): void {
  const { kind, category, amount, balanceBefore, balanceAfter } = transaction
  const { isSavings, categoryNames } = accountRules[type]
  const balance = isSavings ? 'Balance' : 'Owed'
  paper.figures([
    [isSavings ? `Amount ${kind}ed` : categoryNames[category], amount],
    [`${balance} before`, shownBalance(type, balanceBefore)],
    [`${balance} after`, shownBalance(type, balanceAfter)],
  ])
}

export default function renderReceipt(input: ReceiptInput): Buffer {
  const { transaction, society, account, receiptNo, reversal } = input
  const at = (instant: string): string => formatInstant(Date.parse(instant), society)
  const [correction] = transaction.corrections
  const paper = new Paper(input, { title: `Receipt ${receiptNo}` })
  const title = reversal ? 'Receipt (Reversed)' : 'Receipt'
  paper.begin({ title, subtitle: `No. ${receiptNo}`, subject: subjectOf(account) })
  if (reversal) {
    paper.section(`Reversed on ${paper.date(reversal.date)}. This entry no longer counts.`, 'alert')
    paper.note(reversal.description ?? '', { size: 9.5 })
  }
  drawAccountFacts(paper, input)
  drawAmounts(paper, input)
  paper.facts([
    ['In words', amountInWords(transaction.amount, society.moneyStyle)],
    ['Category', accountRules[account.type].categoryNames[transaction.category]],
    ['For the month', transaction.forMonth && formatMonth(transaction.forMonth)],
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
