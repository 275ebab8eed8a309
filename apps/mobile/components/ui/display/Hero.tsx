import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { usePaneWidth } from '@/hooks/ui/usePane'
import { HeroGradient } from './HeroGradient'
import { LargeMoney, Money } from './Money'
import { Text } from './Text'

const PADDING = 20

interface HeroProps {
  label: string
  /** A decimal string, as the server sends it. */
  amount: string
  badge?: string
  caption?: string
  figures?: { label: string; amount: string }[]
  children?: ReactNode
  className?: string
}

export function Hero(props: HeroProps): ReactElement {
  const { label, amount, badge, caption, figures, children, className = '' } = props
  const [width, setWidth] = useState(usePaneWidth() - 32)
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      className={`justify-center gap-1 overflow-hidden rounded-card bg-heroFrom px-5 py-4 ${className}`}
    >
      <HeroGradient />
      <View className="absolute -right-14 -top-16 h-36 w-36 rounded-full bg-ink/10" />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" tone="heroCaption" className="shrink">
          {label}
        </Text>
        {badge !== undefined && (
          <View className="rounded-full bg-heroTo px-2 py-0.5">
            <Text variant="caption">{badge}</Text>
          </View>
        )}
      </View>
      <LargeMoney amount={amount} width={width - 2 * PADDING} />
      {caption !== undefined && (
        <Text variant="caption" tone="heroCaption">
          {caption}
        </Text>
      )}
      {figures && (
        <View className="mt-1.5 flex-row flex-wrap justify-between gap-x-4 gap-y-2">
          {figures.map((figure) => (
            <View key={figure.label} accessible className="max-w-full">
              <Text variant="caption" tone="heroCaption">
                {figure.label}
              </Text>
              <Money amount={figure.amount} strong />
            </View>
          ))}
        </View>
      )}
      {children}
    </View>
  )
}
