import type { Society } from '@coop/contracts'
import { createFormats, type Formats } from '@/lib/format'
import { useIdentity } from '@/hooks/data/useIdentity'

const formatsBySociety = new WeakMap<Society, Formats>()

export function useFormat(): Formats {
  const { society } = useIdentity()
  const formats = formatsBySociety.get(society) ?? createFormats(society)
  formatsBySociety.set(society, formats)
  return formats
}
