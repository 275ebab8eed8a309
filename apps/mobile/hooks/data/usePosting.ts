import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import type { ApiError } from '@coop/client'
import type {
  NewReversal,
  NewTransaction,
  NewTransfer,
  OutlookQuery,
  Transaction,
  TransactionChanges,
  TransactionDetail,
  TransactionRemoval,
} from '@coop/contracts'
import { isCalendarDate, type Outlook } from '@coop/domain'
import { randomId } from '@/lib/device/random'
import { isPassing, isRefusal } from '@/lib/errors'
import { api } from './api'
import { useRemoval } from './useRemoval'
import { useWrite, type Write } from './useWrite'

export type Place = OutlookQuery & { accountId: string }

export function readOutlook(
  { accountId: id, ...query }: Place,
  signal?: AbortSignal
): Promise<Outlook> {
  return api.ledger.outlook({ params: { id }, query, signal })
}

export function useOutlook(place: Place): UseQueryResult<Outlook> {
  return useQuery({
    queryKey: ['outlook', place],
    queryFn: ({ signal }) => readOutlook(place, signal),
    enabled: isCalendarDate(place.date),
    // Each form starts from the server's figures, never from those of an earlier one.
    gcTime: 0,
  })
}

export interface Attempt {
  accountId: string
  entry: NewTransaction
  /** The same on every try of one slip, so that a retry never posts twice. */
  key: string
  /** The office has said that this is not a slip that was already posted. */
  mayRepeat: boolean
}

export function sendPosting({
  accountId: id,
  entry,
  key,
  mayRepeat,
}: Attempt): Promise<Transaction> {
  const query = { askIfRepeated: !mayRepeat }
  return api.ledger.post({ params: { id }, query, body: entry, idempotencyKey: key })
}

export interface Posting {
  post: (attempt: Omit<Attempt, 'key'>) => Promise<Transaction>
  /** The last try got no answer, so it may or may not have been saved. */
  unanswered: boolean
}

/** A try that got no answer was posted, and the form has been changed since. */
export class AlreadyPosted extends Error {
  readonly row: TransactionDetail

  constructor(row: TransactionDetail, message: string) {
    super(message)
    this.row = row
  }
}

/** The refusal of a spent key, with the row that spent it where that can be read. */
async function explain(refusal: ApiError): Promise<Error> {
  const { id } = refusal.current
  if (typeof id !== 'string') return refusal
  return api.history.transaction({ params: { id } }).then(
    (row) => new AlreadyPosted(row, refusal.message),
    () => refusal
  )
}

/** One form's postings. Its key lasts through every retry, so that a retry never posts twice. */
export function usePosting(): Posting {
  const key = useRef<string>(undefined)
  const [unanswered, setUnanswered] = useState(false)
  const { save } = useWrite(async (attempt: Omit<Attempt, 'key'>) => {
    try {
      const row = await sendPosting({ ...attempt, key: (key.current ??= randomId()) })
      key.current = undefined
      setUnanswered(false)
      return row
    } catch (error) {
      setUnanswered(isPassing(error))
      if (!isRefusal(error, 'idempotency_key_reused')) throw error
      // The key is spent, and the form will now say so.
      key.current = undefined
      throw await explain(error)
    }
  })
  return { post: save, unanswered }
}

export interface OnceOnly<Body> extends Pick<Posting, 'unanswered'> {
  save: (body: Body) => Promise<unknown>
}

/** For a form that closes when it has saved, and so needs one key for all of its tries. */
export function useOnceOnly<Body>(
  send: (request: { body: Body; idempotencyKey: string }) => Promise<unknown>,
  done: string
): OnceOnly<Body> {
  const [idempotencyKey] = useState(randomId)
  const [unanswered, setUnanswered] = useState(false)
  const { save } = useWrite(
    (body: Body) =>
      send({ body, idempotencyKey }).catch((error: unknown) => {
        setUnanswered(isPassing(error))
        throw error
      }),
    { done }
  )
  return { save, unanswered }
}

export function useTransfer(): OnceOnly<NewTransfer> {
  return useOnceOnly<NewTransfer>(api.ledger.transfer, 'Transfer posted')
}

export function useReversal(id: string): OnceOnly<NewReversal> {
  return useOnceOnly<NewReversal>(
    (request) => api.ledger.reverse({ params: { id }, ...request }),
    'Reversal posted'
  )
}

export function useEditTransaction(id: string): Write<TransactionChanges, Transaction> {
  return useWrite((body: TransactionChanges) => api.ledger.edit({ params: { id }, body }), {
    done: 'Transaction saved',
  })
}

export function useDeleteTransaction(id: string): Write<TransactionRemoval, void> {
  return useRemoval((query: TransactionRemoval) => api.ledger.remove({ params: { id }, query }), {
    done: 'Transaction deleted',
  })
}
