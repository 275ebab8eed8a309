import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { keptOffline } from '@/lib/queryClient'

const queryKey = ['amountsHidden']

/** Home's eye. It is saved with the balances, so a restart never shows them before it. */
export function useHiddenAmounts(): { hidden: boolean; toggle: () => void } {
  const client = useQueryClient()
  const hidden = useQuery<boolean>({ queryKey, queryFn: skipToken, ...keptOffline }).data === true
  return { hidden, toggle: () => client.setQueryData(queryKey, !hidden) }
}
