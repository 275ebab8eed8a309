import type { ReactElement } from 'react'
import { Image } from 'react-native'
import type { Director } from '@coop/contracts'
import { Avatar } from '@/components/ui'

export function Portrait({ director, size }: { director: Director; size: number }): ReactElement {
  if (!director.photo) return <Avatar name={director.name} size={size} />
  return (
    <Image
      aria-hidden
      testID="portrait"
      source={{ uri: director.photo }}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  )
}
