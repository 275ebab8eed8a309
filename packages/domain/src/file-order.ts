import type { CalendarDate } from './calendar'

interface Dated {
  accountId: string
  entry: { date: CalendarDate }
}

/** Whether a file's dates only ever fall: all the way down, or within one block per account. */
export function runsNewestFirst(rows: readonly Dated[]): boolean {
  const whole = { falls: false, rises: false }
  const blocks = { falls: false, rises: false }
  const finished = new Set<string>()
  let grouped = true
  rows.forEach((row, index) => {
    const above = rows[index - 1]
    if (!above) return
    const sameAccount = row.accountId === above.accountId
    if (!sameAccount) grouped &&= !finished.add(above.accountId).has(row.accountId)
    if (row.entry.date === above.entry.date) return
    const way = row.entry.date < above.entry.date ? 'falls' : 'rises'
    whole[way] = true
    if (sameAccount) blocks[way] = true
  })
  return (whole.falls && !whole.rises) || (grouped && blocks.falls && !blocks.rises)
}
