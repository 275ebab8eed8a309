import type { HeldAccountFacts } from '@coop/contracts'
import type { Issue, Paper } from '../../platform/pdf/paper'

/** What a statement and a receipt both start from. */
export interface AccountIssue extends Issue {
  account: HeldAccountFacts
}

const typeNames = { deposit: 'Deposit', contribution: 'Contribution', extra: 'Extra', loan: 'Loan' }

export function subjectOf({ memberName, schemeName, accountNo }: HeldAccountFacts): string {
  return `${memberName} · ${schemeName} · Account ${accountNo}`
}

export function drawAccountFacts(paper: Paper, { account, society }: AccountIssue): void {
  paper.facts(
    [
      ['Member', account.memberName],
      ['Membership no.', account.membershipNo],
      ['Currency', society.currency],
    ],
    [
      ['Account no.', account.accountNo],
      ['Scheme', account.schemeName],
      ['Type', `${typeNames[account.type]}, ${account.status}`],
      ['Opened on', paper.date(account.openedOn)],
    ]
  )
}
