import type { HeldAccount, Transaction } from '@coop/contracts'
import { lookUpAccount, readAccount } from '@/hooks/data/useOfficeAccounts'
import { sendPosting } from '@/hooks/data/usePosting'
import { isPassing, isRefusal, messageOf } from '@/lib/errors'
import type { Formats } from '@/lib/format'
import { entryFormSchema, usualMonth, type EntryInput } from '../entryValues'
import { changeOf, shortfallToAgree } from '../shortfall'

export const NO_SUCH_NUMBER = 'No account has this number'

/** What the office must say yes to before a slip is posted. */
export type Doubt = 'belowZero' | 'repeat'

export interface TypedSlip {
  number: string
  /** Known once it has been picked from the list, or its number has been looked up. */
  account?: HeldAccount
  values: EntryInput
}

export type Outcome =
  | { state: 'waiting' }
  | { state: 'posted'; row: Transaction }
  | { state: 'stopped'; message: string; doubt?: Doubt }
  /** It was sent and no answer came, so it may be in the books. */
  | { state: 'unanswered' }

export interface Slip extends TypedSlip {
  /** Also its idempotency key, so that sending it again never posts it twice. */
  id: string
  agreed: Doubt[]
  /** It has passed every check here and gone to the server at least once. */
  wasSent: boolean
  outcome: Outcome
}

export const nameOf = ({ number }: TypedSlip): string =>
  number ? `the slip for ${number}` : 'the slip with no account'

const stopped = (message: string, doubt?: Doubt): Outcome => ({ state: 'stopped', message, doubt })

/** Read afresh, since a slip ahead of this one in the pile may have made a month up. */
async function monthNow(account: HeldAccount, { category }: EntryInput): Promise<string> {
  if (category !== 'payment' || account.behind === null) return ''
  return usualMonth(await readAccount(account.id)) ?? ''
}

/** Takes a slip as far as it can go, and never rejects: the outcome says what became of it. */
export async function postSlip(slip: Slip, format: Formats): Promise<Slip> {
  let { account, values, wasSent } = slip
  const attempt = async (): Promise<Outcome> => {
    if (slip.number === '') return stopped('It has no account number')
    account ??= await lookUpAccount(slip.number)
    if (!account) return stopped(NO_SUCH_NUMBER)
    if (values.forMonth === null) values = { ...values, forMonth: await monthNow(account, values) }
    const { data, error } = entryFormSchema.safeParse(values)
    if (error) return stopped(error.issues.map(({ message }) => message).join('. '))
    const { reason: _, ...entry } = data
    if (!wasSent && !slip.agreed.includes('belowZero')) {
      const shortfall = await shortfallToAgree(changeOf(account, entry), format)
      if (shortfall) return stopped(shortfall, 'belowZero')
    }
    wasSent = true
    const mayRepeat = slip.agreed.includes('repeat')
    const row = await sendPosting({ accountId: account.id, entry, key: slip.id, mayRepeat })
    return { state: 'posted', row }
  }
  const outcome = await attempt().catch((error: unknown): Outcome => {
    if (wasSent && isPassing(error)) return { state: 'unanswered' }
    // The balance may have moved by the time that it is tried again.
    wasSent = false
    return stopped(
      messageOf(error),
      isRefusal(error, 'confirmation_required') ? 'repeat' : undefined
    )
  })
  return { ...slip, account, values, wasSent, outcome }
}
