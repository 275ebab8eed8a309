import type { Tx } from '../database'
import { convertBooks } from './020-books-conversion'
import { convertSearch } from './050-plain-search-conversion'

/** Changes to data that SQL cannot make alike on both engines. Each runs after its migration. */
export const conversions: Record<string, (tx: Tx) => Promise<void>> = {
  m020Books: convertBooks,
  m050PlainSearch: convertSearch,
}
