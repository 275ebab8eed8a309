import Landmark from 'lucide-react-native/icons/landmark'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Screen } from '@/components/layout'
import { Text } from '@/components/ui'
import { colors } from '@/lib/theme'

interface AuthScreenProps {
  title: string
  intro: string
  children: ReactNode
}

/** The frame of every screen that comes before signing in. */
export function AuthScreen({ title, intro, children }: AuthScreenProps): ReactElement {
  return (
    <Screen>
      <View className="w-full max-w-[420px] grow justify-center gap-5 self-center px-1 pt-6">
        <View className="flex-row items-center gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-control bg-primary">
            <Landmark size={22} color={colors.ink} />
          </View>
          <Text variant="title" className="shrink">
            Coop Portal
          </Text>
        </View>
        <View className="gap-1">
          <Text role="heading" aria-level={1} variant="headline">
            {title}
          </Text>
          <Text tone="muted">{intro}</Text>
        </View>
        {children}
      </View>
    </Screen>
  )
}
