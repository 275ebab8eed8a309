import type { RowSearch } from '@coop/contracts'
import { searchTextOf } from '@coop/domain'
import { sql } from 'kysely'
import type { Db } from '../../platform/database/database'
import { contains, searchWords } from '../../platform/database/expressions'
import type { SheetRecord } from '../../platform/database/tables'
import { fewKeys, type Candidates } from '../../platform/database/narrowing'
import { keysByTerm, termsOf } from '../../platform/database/terms'
import { selectLines, type LineFilter, type SavedLine } from './row-queries'

/** The members that a word may find: by their own terms, an account's, or a loan's number. */
function membersFor(sheet: SheetRecord, word: string): Candidates {
  return [
    keysByTerm(sheet, word, { terms: 'memberTerms', key: 'members.id' }),
    keysByTerm(sheet, word, { terms: 'accountTerms', key: 'accounts.memberId' }),
    sql`select "memberId" as key from "recoveryRows"
      where "sheetId" = ${sheet.id} and "accountId" is null and ${contains('searchText', word)}`,
  ]
}

/** Only what the row shows counts: a member's contact details are not the board's to probe. */
function matches(line: SavedLine, words: string[]): boolean {
  const { membershipNo, fullName, accountNo, schemeName } = line
  const terms = termsOf(searchTextOf(membershipNo, fullName, accountNo, schemeName))
  return words.every((word) => terms.some((term) => term.startsWith(word)))
}

/** The rows where each word starts a word or number, as in the lists of members and accounts. */
export async function searchLines(
  db: Db,
  sheet: SheetRecord,
  {
    q,
    outstandingOnly,
    memberId,
  }: Pick<RowSearch, 'q' | 'outstandingOnly'> & { memberId?: string },
  { after = 0, limit }: { after?: number; limit: number }
): Promise<SavedLine[]> {
  const words = searchWords(q)
  const candidates = words.map((word) => membersFor(sheet, word))
  const memberIds = memberId ? [memberId] : await fewKeys(db, candidates)
  if (memberIds?.length === 0) return []
  const filter: LineFilter = { words, outstandingOnly, memberIds }
  const found: SavedLine[] = []
  // Each stretch is twenty times the last, so that a page costs little more than the rows it passes.
  for (let reach = memberIds ? sheet.rowCount : limit; after < sheet.rowCount; reach *= 20) {
    const upTo = Math.min(after + reach, sheet.rowCount)
    const lines = await selectLines(db, sheet, filter, { after, upTo, limit })
    found.push(...lines.filter((line) => matches(line, words)))
    if (found.length >= limit) break
    after = lines[limit - 1]?.place ?? upTo
  }
  return found.slice(0, limit)
}
