import { router, usePathname } from 'expo-router'
import MessageQuestion from 'lucide-react-native/icons/message-circle-question-mark'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { sectionOf } from '@/hooks/ui/usePane'

/** For one of the member's own entries. */
export function AskAboutEntryButton({ transactionId }: { transactionId: string }): ReactElement {
  const params = { transactionId, from: sectionOf(usePathname()) }
  return (
    <Button
      variant="secondary"
      icon={MessageQuestion}
      label="Ask about this entry"
      needsInternet
      onPress={() => router.push({ pathname: '/applications/new', params })}
    />
  )
}
