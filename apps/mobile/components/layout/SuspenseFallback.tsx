import type { ReactElement } from 'react'
import { Text } from '@/components/ui/display/Text'

/** In a browser, stands in for a screen that has not been downloaded yet. */
export function SuspenseFallback(): ReactElement {
  return (
    <Text role="status" tone="muted" className="m-auto">
      Loading…
    </Text>
  )
}
