import { useState, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { useFormat } from '@/hooks/ui/useFormat'
import { usePaneWidth } from '@/hooks/ui/usePane'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { widthInEms } from '@/lib/textWidth'
import { HeroGradient } from './HeroGradient'
import { LargeMoney, Money } from './Money'
import { Text } from './Text'

/** A pane's gutters and the hero's own padding. */
export const HERO_MARGINS = 64

const ROOMY_FROM = 620
const LABEL_LETTER_WIDTH = 5.6
const FIGURE_SIZE = 14
const FIGURE_GAP = 12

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

interface FiguresProps {
  figures: HeroFigure[]
  /** The card's width for text. */
  room: number
  isRoomy: boolean
}

/** Side by side where they all fit, and otherwise a line each. */
function Figures({ figures, room, isRoomy }: FiguresProps): ReactElement {
  const { money } = useFormat()
  const widths = figures.map(({ label, amount }) =>
    Math.max(label.length * LABEL_LETTER_WIDTH, widthInEms(money(amount)) * FIGURE_SIZE)
  )
  const fits = widths.reduce((sum, width) => sum + FIGURE_GAP + width) <= room - HERO_MARGINS / 2
  const spread = figures.length > 2 && !isRoomy ? 'justify-between gap-x-3' : 'gap-x-8'
  const line = 'w-full flex-row flex-wrap items-center justify-between gap-x-3'
  return (
    <View className={`mt-1 max-w-full flex-row flex-wrap gap-y-0.5 ${spread}`}>
      {figures.map(({ label, amount }) => (
        <View key={label} accessible className={fits ? 'flex-col' : line}>
          <Text variant="caption" tone="heroCaption">
            {label}
          </Text>
          <Money amount={amount} strong />
        </View>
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
  const room = width / useTextScale()
  // With nothing else to show, the figures stand beside the amount in a wide card.
  const isRoomy = room >= ROOMY_FROM && !badge && !children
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
      {!!figures?.length && <Figures {...{ figures, room, isRoomy }} />}
      {children}
    </HeroCard>
  )
}
