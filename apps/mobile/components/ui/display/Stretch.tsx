import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useTextScale } from '@/hooks/ui/useTextScale'

interface StretchProps {
  /** The width that it wants, in points at normal text size. */
  from: number
  /** Its share of the room that is left over. */
  share?: number
  children: ReactNode
}

/** A part of a wrapping row, which asks for more room as text grows. On a phone `rem` does not. */
export function Stretch({ from, share = 1, children }: StretchProps): ReactElement {
  const flexBasis = from * useTextScale()
  return <View style={{ flexBasis, flexGrow: share, flexShrink: 1 }}>{children}</View>
}
