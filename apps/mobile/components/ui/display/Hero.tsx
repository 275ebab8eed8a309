import { useState, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { usePaneWidth } from '@/hooks/ui/usePane'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { HeroGradient } from './HeroGradient'
import { LargeMoney, Money } from './Money'
import { Text } from './Text'

/** A pane's gutters and the hero's own padding. */
export const HERO_MARGINS = 64

const ROOMY_FROM = 620

export interface HeroFigure {
  label: string
  amount: string
}

export function HeroCard({ className = '', children, ...rest }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card bg-heroFrom px-4 py-3.5 ${className}`} {...rest}>
      <HeroGradient />
      {children}
    </View>
  )
}

/** Small words at the two ends of a line of the hero, and between them. */
export function HeroLine({ parts }: { parts: (string | undefined | false)[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {parts.filter(Boolean).map((part, index) => (
        <Text key={index} variant="caption" tone="heroCaption" className="shrink">
          {part}
        </Text>
      ))}
    </View>
  )
}

interface HeroProps {
  label: string
  /** A decimal string, as the server sends it. */
  amount: string
  /** At the other end of the label's line. */
  badge?: string
  caption?: string
  figures?: HeroFigure[]
  children?: ReactNode
  className?: string
}

export function Hero(props: HeroProps): ReactElement {
  const { label, amount, badge, caption, figures, children, className = '' } = props
  const [width, setWidth] = useState(usePaneWidth() - HERO_MARGINS / 2)
  // With nothing else to show, the figures stand beside the amount in a wide card.
  const isRoomy = width / useTextScale() >= ROOMY_FROM && !badge && !children
  return (
    <HeroCard
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      className={`${isRoomy ? 'flex-row flex-wrap items-end justify-between gap-x-8' : 'flex-col justify-center'} gap-y-0.5 ${className}`}
    >
      <View className="gap-0.5">
        <HeroLine parts={[label, badge]} />
        <LargeMoney amount={amount} width={width - HERO_MARGINS / 2} />
        {caption !== undefined && <HeroLine parts={[caption]} />}
      </View>
      {figures && figures.length > 0 && (
        <View
          className={`mt-1 max-w-full flex-row flex-wrap gap-y-2 ${figures.length > 2 && !isRoomy ? 'justify-between gap-x-3' : 'justify-start gap-x-8'}`}
        >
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
    </HeroCard>
  )
}
