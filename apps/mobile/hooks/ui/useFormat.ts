import { createContext, use } from 'react'
import type { Society } from '@coop/contracts'
import { createFormats, type Formats } from '@/lib/format'
import { useIdentity } from '@/hooks/data/useIdentity'

/** Under a true one, every amount is written as dots. */
export const AmountsHiddenContext = createContext(false)

const dots = (): string => '••••••'
const formatsBySociety = new WeakMap<Society, Formats>()

export function useFormat(): Formats {
  const { society } = useIdentity()
  const formats = formatsBySociety.get(society) ?? createFormats(society)
  formatsBySociety.set(society, formats)
  return use(AmountsHiddenContext) ? { ...formats, money: dots, signedMoney: dots } : formats
}
