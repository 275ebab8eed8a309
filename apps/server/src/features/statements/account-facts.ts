import type { HeldAccountFacts } from '@coop/contracts'
import { accountRules } from '@coop/domain'
import type { Issue } from '../../platform/pdf/issue'
import type { Paper } from '../../platform/pdf/paper'

/** What a statement and a receipt both start from. */
export interface AccountIssue extends Issue {
  account: HeldAccountFacts
}

export function subjectOf({ memberName, schemeName, accountNo }: HeldAccountFacts): string {
  return `${memberName} · ${schemeName} · Account ${accountNo}`
}

export function drawAccountFacts(paper: Paper, { account, society }: AccountIssue): void {
  paper.facts(
    [
      ['Member', account.memberName],
      ['Membership no.', account.membershipNo],
      ['Currency', society.currency],
      ['Present rate', account.ratePercent && `${account.ratePercent}% a year`],
    ],
    [
      ['Account no.', account.accountNo],
      ['Scheme', account.schemeName],
      ['Type', `${accountRules[account.type].name}, ${account.status}`],
      ['Opened on', paper.date(account.openedOn)],
    ]
  )
}
