import { FlashList } from '@shopify/flash-list'
import { Fragment, useState, type ReactElement, type ReactNode } from 'react'
import { View, type ScrollViewProps } from 'react-native'
import { useAfterPaint } from '@/hooks/ui/useAfterPaint'
import { Divider } from '../display/Card'
import { SectionLabel } from '../display/SectionLabel'
import { ListCell } from './ListCell'
import { useKeptPlace } from './useKeptPlace'
import { usePullToRefresh } from './usePullToRefresh'

export interface CardListProps<Item> {
  items: readonly Item[]
  keyOf: (item: Item) => string
  renderRow: (item: Item) => ReactNode
  /** Rows with the same heading share a card, under that heading. */
  headingOf?: (item: Item) => string | undefined
  /** Above the rows, scrolling with them. */
  header?: ReactNode
  /** The first line inside the card: a `TableHeader`. It stays in view as the rows scroll. */
  tableHeader?: ReactNode
  /** In place of the rows when there are none. */
  placeholder?: ReactNode
  footer?: ReactNode
  onEndReached?: () => void
  /** Draws this many rows in the first frame without measuring them, and the rest after it. */
  firstRows?: number
}

/** A virtualised list drawn as cards. It scrolls itself, so its `Screen` takes `scroll={false}`. */
export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  const { items, renderRow, headingOf, header, tableHeader, firstRows } = props
  const refreshControl = usePullToRefresh()
  const keptPlace = useKeptPlace<Item>()
  const [isPastTop, setPastTop] = useState(false)
  const isFirstFrame = !useAfterPaint() && firstRows !== undefined && items.length > 0
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    keptPlace.onScroll(nativeEvent.layoutMeasurement.width)
    // Followed with no table too, since turning the device may bring one.
    const top = keptPlace.ref.current?.getFirstItemOffset() ?? Infinity
    setPastTop(nativeEvent.contentOffset.y > top)
  }
  const sharesCard = (item: Item, other: Item | undefined): boolean =>
    other !== undefined && headingOf?.(item) === headingOf?.(other)

  const renderItem = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const first = !sharesCard(item, items[index - 1])
    const last = !sharesCard(item, items[index + 1])
    const heading = first ? headingOf?.(item) : undefined
    const top = first ? 'rounded-t-card border-t' : ''
    // The list places rows only to within a point, so each reaches that far under the next.
    const bottom = last ? 'rounded-b-card border-b' : '-mb-px pb-px'
    return (
      <View className={`gap-3 px-4 ${last ? 'pb-3' : ''}`}>
        {heading !== undefined && <SectionLabel title={heading} />}
        <View className={`overflow-hidden border-x border-line bg-card ${top} ${bottom}`}>
          {index === 0 && tableHeader}
          {(!first || (index === 0 && !!tableHeader)) && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    )
  }

  const withoutRows = isFirstFrame ? (
    <>
      {items.slice(0, firstRows).map((item, index) => (
        <Fragment key={props.keyOf(item)}>{renderItem({ item, index })}</Fragment>
      ))}
    </>
  ) : (
    <View className="px-4 pb-3">{props.placeholder}</View>
  )

  return (
    <View className="flex-1">
      <FlashList
        ref={keptPlace.ref}
        onScroll={onScroll}
        data={isFirstFrame ? [] : items}
        keyExtractor={props.keyOf}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header ? <View className="gap-3 px-4 pb-3">{header}</View> : null}
        ListEmptyComponent={withoutRows}
        ListFooterComponent={<View className="gap-3 px-4 pb-3">{props.footer}</View>}
        onEndReached={isFirstFrame ? undefined : props.onEndReached}
        onEndReachedThreshold={1.5}
        // A new row at the top must come into view, not push in unseen above the old first row.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {isPastTop && !!tableHeader && items.length > 0 && (
        <View aria-hidden className="absolute inset-x-4 top-0 border border-line bg-card">
          {tableHeader}
        </View>
      )}
    </View>
  )
}
