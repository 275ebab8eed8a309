import type { ReactElement } from 'react'
import { View } from 'react-native'
import { RowGroup } from '../display/Card'

/** A grey block where something will load. Give it a size: `h-32`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-control bg-line web:motion-safe:animate-pulse ${className}`} />
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-3/5" />
              <Skeleton className="h-2.5 w-2/5" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  )
}
