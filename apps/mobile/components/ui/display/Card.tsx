import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

export function Card({ className = '', ...rest }: ViewProps): ReactElement {
  return <View className={`rounded-card border border-line bg-card p-3.5 ${className}`} {...rest} />
}

export function Divider(): ReactElement {
  return <View className="mx-3.5 h-px bg-line" />
}

/** A card of a few rows, with a line between them. A long list belongs in `PagedList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}
