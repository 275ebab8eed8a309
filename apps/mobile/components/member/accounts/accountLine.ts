import type { Account } from '@coop/contracts'
import { countOf, formatRate, toMinor } from '@coop/domain'
import type { Formats } from '@/lib/format'
import type { Tone } from '@/lib/theme'
import { isActive } from './accountLooks'

/** The one thing that its holder most needs to know about an account, if there is any. */
export function accountLine(
  account: Account,
  format: Formats
): { label: string; tone: Tone } | undefined {
  const { behind, loanProgress, maturesOn, ratePercent } = account
  if (!isActive(account)) return { label: 'Closed', tone: 'muted' }
  if (behind && toMinor(behind) > 0)
    return { label: `${format.money(behind)} behind`, tone: 'warning' }
  if (loanProgress?.endsIn === null) return { label: 'Paid off', tone: 'credit' }
  if (loanProgress)
    return { label: `${countOf(loanProgress.instalmentsLeft, 'instalment')} left`, tone: 'muted' }
  if (maturesOn && maturesOn <= format.today()) {
    return { label: `Matured ${format.date(maturesOn)}`, tone: 'credit' }
  }
  if (maturesOn) return { label: `Matures ${format.date(maturesOn)}`, tone: 'muted' }
  if (behind?.startsWith('-'))
    return { label: `${format.money(behind.slice(1))} ahead`, tone: 'credit' }
  if (behind) return { label: 'Up to date', tone: 'credit' }
  return ratePercent ? { label: formatRate(ratePercent), tone: 'muted' } : undefined
}
