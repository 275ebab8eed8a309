import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import type { AccountType } from '@coop/domain'
import { Money, Skeleton, Text } from '@/components/ui'
import type { PeriodSummary } from '@/hooks/data/usePeriodSummary'
import { colors } from '@/lib/theme'
import { figureLines, type Figure } from './figureLines'

const layouts = {
  inline: 'flex-row flex-wrap items-center gap-x-1.5 pr-3',
  stacked: 'min-w-[25%] flex-col pr-3',
  row: 'flex-row flex-wrap items-center justify-between gap-x-3',
}

interface FigureViewProps extends Figure {
  layout: keyof typeof layouts
  isLoading: boolean
}

function FigureView(props: FigureViewProps): ReactElement {
  const { label, amount, sign, tone, layout, isLoading } = props
  const missing = isLoading ? (
    <Skeleton className="my-1 h-3 w-20" />
  ) : (
    <Text tone="muted">Not available</Text>
  )
  return (
    <View accessible={layout === 'row'} className={`max-w-full ${layouts[layout]}`}>
      <Text variant={layout === 'row' ? 'body' : 'caption'} tone="muted">
        {label}
      </Text>
      {amount ? (
        <Money amount={amount} kind={sign} tone={tone} strong={layout !== 'row' || !sign} />
      ) : (
        missing
      )}
    </View>
  )
}

interface PeriodFiguresProps extends PeriodSummary {
  type: AccountType
  isWide: boolean
  opened: boolean
  onToggle: () => void
  /** Under the figures once they are opened. */
  children: ReactNode
}

/** What the period came to, as one line that opens into the whole sum. */
export function PeriodFigures(props: PeriodFiguresProps): ReactElement {
  const { summary, isLoading, type, isWide, opened, onToggle, children } = props
  const { opening, moved, byCategory, closing } = figureLines(summary, type, isWide)
  const draw = (figures: Figure[], layout: FigureViewProps['layout']): ReactNode =>
    figures.map((figure) => <FigureView key={figure.label} {...{ ...figure, layout, isLoading }} />)
  const Chevron = opened ? ChevronUp : ChevronDown
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <Pressable
        role="button"
        aria-expanded={opened}
        accessibilityHint="Shows the period's figures by category"
        onPress={() => onToggle()}
        className="min-h-11 flex-row items-center px-3.5 py-2 active:bg-selected"
      >
        <View className="flex-1 flex-row flex-wrap gap-y-1">
          {isWide ? draw([opening, ...moved, closing], 'stacked') : draw(moved, 'inline')}
        </View>
        <Chevron size={18} color={colors.muted} />
      </Pressable>
      {opened && (
        <View className="mx-3.5 gap-2.5 border-t border-line py-3">
          {draw([opening, ...byCategory, closing], 'row')}
          {children}
        </View>
      )}
    </View>
  )
}
