import { limits } from '@coop/contracts'
import { countOf } from '@coop/domain'

export function newEntriesText(count: number): string {
  if (count >= limits.newEntriesCounted) return `${count} or more new entries`
  return countOf(count, 'new entry', 'new entries')
}
