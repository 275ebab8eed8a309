import { v7 } from 'uuid'

/** Ids rise with time, so they sort by age and new rows land at the end of an index. */
export function newId(): string {
  return v7()
}

/** Where a newest-first list starts. */
export const AFTER_EVERY_ID = '~'
