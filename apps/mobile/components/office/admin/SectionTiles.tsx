import { Fragment, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { RowFrame, SectionLabel, Text } from '@/components/ui'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { colors } from '@/lib/theme'
import { adminSections, type AdminLink } from './sections'

function Tile({ href, icon: Glyph, title, subtitle }: AdminLink): ReactElement {
  // Two to a row, or one where the text needs the room.
  const style = { flexBasis: 140 * useTextScale(), minWidth: '40%' } as const
  return (
    <View
      style={style}
      className="shrink grow overflow-hidden rounded-card border border-line bg-card"
    >
      <RowFrame href={href} className="min-h-14 grow gap-1 p-3">
        <View className="flex-row items-center gap-2">
          <View>
            <Glyph size={18} color={colors.link} />
          </View>
          <Text strong className="shrink">
            {title}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </RowFrame>
    </View>
  )
}

/** Every part of Admin, by the job that it is for. Tiles keep them all within one short scroll. */
export function SectionTiles(): ReactNode {
  return Object.entries(adminSections).map(([title, links]) => (
    <Fragment key={title}>
      <SectionLabel title={title} />
      <View className="flex-row flex-wrap gap-2">
        {links.map((link) => (
          <Tile key={link.href} {...link} />
        ))}
      </View>
    </Fragment>
  ))
}
