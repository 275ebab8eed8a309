import { Paper } from '../../platform/pdf/paper'
import type { Holding } from '../figures/service'
import { drawLedger, type Ledger } from './ledger-table'
import { accountsWithFigures, drawYearPage, type YearIssue } from './year-page'

export interface YearStatementInput extends YearIssue {
  holding: Holding
  /** By account id. An account with too many entries to list has none. */
  ledgers: Record<string, Ledger>
}

/** One member's: the first page stands alone, and each account's entries follow it. */
export default function renderYearStatement(input: YearStatementInput): Buffer {
  const { holding, ledgers } = input
  const paper = new Paper(input, { title: `Statement of the year ${holding.membershipNo}` })
  drawYearPage(paper, input, holding)
  accountsWithFigures(holding).forEach(({ id, type, schemeName, accountNo }, index) => {
    if (index === 0) paper.nextPage()
    paper.section(`${schemeName} · Account ${accountNo}`)
    const ledger = ledgers[id]
    if (ledger) drawLedger(paper, type, ledger)
    else paper.note("This account has too many entries to list here. See the account's statement.")
  })
  return paper.finish()
}
