import type { Tx } from '../database'
import { convertBooks } from './020-books-conversion'

/** Changes to data that SQL cannot make alike on both engines. Each runs after its migration. */
export const conversions: Record<string, (tx: Tx) => Promise<void>> = {
  m020Books: convertBooks,
}
