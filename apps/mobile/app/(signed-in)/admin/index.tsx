import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'

export default function AdminRoute(): ReactElement {
  return <Screen title="Admin" />
}
