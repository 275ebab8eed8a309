import { addDays, dateAt, endOfDay, signedAmount, startOfDay } from '@coop/domain'
import type { Db } from '../../platform/database/database'
import { forEachPaced } from '../../platform/pacing'
import type { Posting as LedgerPosting } from '../ledger/service'
import type { IndexedAccount } from '../spreadsheets/service'
import { countTwins, selectSheetCredits, type Probe } from './queries'

export type Posting = LedgerPosting & {
  line: number
  account: IndexedAccount
  /** What the file says the balance is after it. */
  balance: number | null
}

/** How far a day book's date may be from the day on which the sheet was posted. */
const NEARBY_DAYS = 15

const wordingOf = ({ entry }: Posting): string =>
  ['', entry.reference, entry.description].join('\n')

/**
 * The lines that repeat an earlier line in every cell, and those that match a transaction already
 * there. A match ignores the wording, and one transaction is the match of one line at most.
 */
export async function findLookalikes(
  db: Db,
  postings: Posting[]
): Promise<{ repeats: number[]; matches: number[] }> {
  const repeats: number[] = []
  const firsts = new Map<string, Posting>()
  const seen = new Set<string>()
  const groups = new Map<string, { probe: Probe; lines: number[] }>()
  const probes: Probe[] = []
  await forEachPaced(postings, (posting) => {
    const { line, account, entry } = posting
    const { date, kind, amount } = entry
    const key = [account.accountNo, date, signedAmount(entry)].join('\n')
    // Wording can be long, so it is kept only for lines that agree in all else.
    const first = firsts.get(key)
    if (first) {
      seen.add(key + wordingOf(first))
      if (seen.size === seen.add(key + wordingOf(posting)).size) repeats.push(line)
    } else firsts.set(key, posting)

    const from = startOfDay(date)
    if (from > account.lastPosition) return
    const probe = { line, accountId: account.id, from, to: endOfDay(date), kind, amount }
    const group = groups.get(key)
    if (group) return void group.lines.push(line)
    groups.set(key, { probe, lines: [line] })
    probes.push(probe)
  })

  const twins = new Map<number, number>()
  await forEachPaced(await countTwins(db, probes), ({ line, count }) => twins.set(line, count))
  const matches: number[] = []
  await forEachPaced(groups.values(), ({ probe, lines }) => {
    for (const line of lines.slice(0, twins.get(probe.line) ?? 0)) matches.push(line)
  })
  return { repeats, matches }
}

/**
 * The lines that look like a credit which a recovery sheet made a few days earlier or later. One
 * such credit is the match of one line at most, and of none if a line has its very date.
 */
export async function findSheetCredits(
  db: Db,
  postings: Posting[],
  matched: ReadonlySet<number>
): Promise<number[]> {
  const probed = new Map<number, Posting>()
  const probes: Probe[] = []
  const sameDay = new Set<string>()
  await forEachPaced(postings, (posting) => {
    const { line, account, accountId, entry } = posting
    const { date, kind, amount } = entry
    if (matched.has(line)) return void sameDay.add([accountId, date, kind, amount].join())
    if (kind !== 'credit' || account.lastPosition === 0) return
    const from = startOfDay(addDays(date, -NEARBY_DAYS))
    if (from > account.lastPosition) return
    probes.push({ line, accountId, from, to: endOfDay(addDays(date, NEARBY_DAYS)), kind, amount })
    probed.set(line, posting)
  })

  const lines = new Set<number>()
  const taken = new Set<string>()
  await forEachPaced(await selectSheetCredits(db, probes), ({ line, position }) => {
    const posting = probed.get(line)
    if (!posting || lines.has(line)) return
    const { accountId, entry } = posting
    if (sameDay.has([accountId, dateAt(position), entry.kind, entry.amount].join())) return
    if (taken.size < taken.add(accountId + position).size) lines.add(line)
  })
  return [...lines]
}
