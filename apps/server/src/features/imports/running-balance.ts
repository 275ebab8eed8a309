import { formatFigure, isLoan, signedAmount, startOfDay, toDecimal } from '@coop/domain'
import type { Posting } from './lookalikes'
import type { Job } from './plan'

interface Difference {
  line: number
  said: number
  reached: number
}

/**
 * Follows one balance for each key. It starts from `startOf`, or where that is not known, from the
 * first balance that the file gives.
 */
function firstDifference(
  postings: Posting[],
  keyOf: (posting: Posting) => string,
  startOf: (posting: Posting) => number | undefined
): Difference | undefined {
  const balances = new Map<string, number | undefined>()
  for (const posting of postings) {
    const { line, balance, account, entry } = posting
    const key = keyOf(posting)
    const before = balances.has(key) ? balances.get(key) : startOf(posting)
    const reached = before === undefined ? undefined : before + signedAmount(entry)
    // A loan's ledger shows what is owed with or without a minus sign.
    const isOwed = isLoan(account.type)
    const said = balance !== null && isOwed ? -Math.abs(balance) : balance
    if (said !== null && reached !== undefined && said !== reached) {
      return isOwed ? { line, said: -said, reached: -reached } : { line, said, reached }
    }
    balances.set(key, reached ?? said ?? undefined)
  }
  return undefined
}

/** Compares a running-balance column with the rows, in the order in which they are posted. */
export function compareBalances(job: Job, postings: Posting[]): string[] {
  const { problems, questions, context } = job
  const given = postings.reduce((count, { balance }) => count + Number(balance !== null), 0)
  if (given === 0) return []
  const difference = firstDifference(
    postings,
    ({ accountId }) => accountId,
    ({ account, entry }) =>
      startOfDay(entry.date) > account.lastPosition ? account.balance : undefined
  )
  // A day book keeps one balance, that of the cash, across all accounts.
  const isDayBook = (): boolean =>
    given > 1 &&
    postings.some(({ accountId }) => accountId !== postings[0]?.accountId) &&
    !firstDifference(
      postings,
      () => 'cash',
      () => undefined
    )
  if (!difference || isDayBook()) return ['The running balance agrees with the rows.']

  const { line, said, reached } = difference
  const figure = (units: number): string =>
    formatFigure(toDecimal(units), context.caller.society.moneyStyle)
  const message =
    `On ${problems.nameOf(line)} the file's balance is ${figure(said)}, ` +
    `but the account comes to ${figure(reached)}. A row may be missing or misread. ` +
    'Go on with the rows as they are?'
  questions.confirm({ topic: 'balance_differs', message })
  return []
}
