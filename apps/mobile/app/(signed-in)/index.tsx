import type { ReactElement } from 'react'
import { Screen } from '@/components/layout/Screen'
import { useIdentity } from '@/hooks/useIdentity'

export default function HomeRoute(): ReactElement {
  const { member, society } = useIdentity()
  return <Screen overline={society.name} title={member.fullName} />
}
