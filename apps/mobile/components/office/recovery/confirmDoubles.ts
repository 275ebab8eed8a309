import type { LedgerEffect } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { confirm } from '@/components/ui'

/** Asks only where credits seem to be in the accounts already. */
export async function confirmDoubles({ alreadyThere }: LedgerEffect): Promise<boolean> {
  if (alreadyThere.count === 0) return true
  return confirm({
    title: 'Credit them again?',
    message: `${countOf(alreadyThere.count, 'account')} may have this money already, as an earlier credit or in an opening balance. Go on only if that was a different payment.`,
    confirmLabel: 'Credit anyway',
    destructive: true,
  })
}
