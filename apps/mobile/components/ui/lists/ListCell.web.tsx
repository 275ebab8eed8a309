import type { ComponentProps, ReactElement } from 'react'
import { View, type ViewStyle } from 'react-native'

const marked = { dataSet: { listCell: true } }

/**
 * FlashList leaves a reused row where it was in the page, so each row tells Tab and screen readers
 * its real place. global.css turns that on for the list around it.
 */
export function ListCell(props: ComponentProps<typeof View> & { index: number }): ReactElement {
  const { index, style, ...rest } = props
  const place = { readingOrder: String(index) } as ViewStyle
  return <View {...rest} {...marked} style={[style, place]} />
}
