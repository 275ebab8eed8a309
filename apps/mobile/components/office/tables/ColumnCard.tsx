import { SKIP, type ColumnMatch, type ColumnUse, type MatchedColumn } from '@coop/contracts'
import { accountRules } from '@coop/domain'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui'
import { colors, tint } from '@/lib/theme'

const SHOWN_CELLS = 3

export const titleOf = ({ letter, heading }: MatchedColumn): string => heading || `Column ${letter}`

function labelOfUse(use: ColumnUse, fields: ColumnMatch['fields']): string {
  if (typeof use !== 'string') return `${accountRules[use.type].name}: ${use.schemeName}`
  return fields.find(({ name }) => name === use)?.label ?? 'Not read'
}

interface ColumnCardProps {
  column: MatchedColumn
  fields: ColumnMatch['fields']
  onPress: () => void
}

/** One column of the file: its heading, its first cells, and what it is taken for. */
export function ColumnCard({ column, fields, onPress }: ColumnCardProps): ReactElement {
  const { letter, use, holdsAmounts } = column
  const isOpen = use === null && holdsAmounts
  const isRead = use !== null && use !== SKIP
  const label = isOpen ? 'Choose' : labelOfUse(use ?? SKIP, fields)
  const tone = isOpen ? 'warning' : isRead ? 'link' : 'muted'
  const cells = column.cells.slice(0, SHOWN_CELLS)
  return (
    <Pressable
      role="button"
      aria-label={`Column ${letter}, ${column.heading}: ${label}`}
      accessibilityHint={cells.join(', ')}
      onPress={() => onPress()}
      className={`grow overflow-hidden rounded-card border bg-card active:opacity-70 ${isOpen ? 'border-warning' : 'border-line'}`}
    >
      <View className="grow gap-1 px-3 py-2.5">
        <View className="flex-row items-baseline gap-2">
          <Text strong tone={isRead || isOpen ? 'ink' : 'muted'} className="flex-1">
            {titleOf(column)}
          </Text>
          <Text variant="caption" tone="muted">
            {letter}
          </Text>
        </View>
        {cells.map((cell, index) => (
          <Text key={index} variant="caption" tone="muted" numberOfLines={1}>
            {cell || '–'}
          </Text>
        ))}
      </View>
      <View
        className="min-h-12 flex-row items-center gap-1 border-t border-line px-3 py-0.5"
        style={tone !== 'muted' && { backgroundColor: tint(tone) }}
      >
        <Text strong={tone !== 'muted'} tone={tone} className="flex-1">
          {label}
        </Text>
        <ChevronDown size={16} color={colors[tone]} />
      </View>
    </Pressable>
  )
}
