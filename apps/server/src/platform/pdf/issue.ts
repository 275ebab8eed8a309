import type { Society } from '@coop/contracts'
import type { Context } from '../context'

/** Who gives a paper out, and when. */
export interface Issue {
  society: Society
  issuedAt: number
}

export function issueFor({ caller, clock }: Context): Issue {
  return { society: caller.society, issuedAt: clock.now() }
}
