import { useEffect, type ReactElement, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { addHost, useOverlays, type OpenQuestion } from '@/store/overlays'
import { useSession } from '@/store/session'
import { Button } from '../controls/Button'
import { TopLayer } from './FullModal'
import { LockScreen } from './LockScreen'
import { Text } from '../display/Text'

function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question
  return (
    <TopLayer aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim/70 p-6">
        <View className="max-h-full w-full max-w-sm rounded-sheet border border-line bg-bar">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            <View className="mt-3 flex-row flex-wrap gap-3">
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={() => answer(false)}
                className="grow"
              />
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => answer(true)}
                className="grow"
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </TopLayer>
  )
}

/**
 * Shows `confirm` questions and the app lock. The app has one and each open sheet another;
 * only the newest draws, because iOS presents a modal only from the topmost one.
 */
export function Overlays({ id }: { id: string }): ReactNode {
  const { hosts, question } = useOverlays()
  const locked = useSession((state) => state.locked)
  useEffect(() => addHost(id), [id])
  if (hosts.at(-1) !== id) return null
  if (locked) return <LockScreen />
  return question && <Dialog question={question} />
}
