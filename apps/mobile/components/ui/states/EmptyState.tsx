import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Tone } from '@/lib/theme'
import { Button, type ButtonProps } from '../controls/Button'
import type { Icon } from '../display/icon'
import { IconTile } from '../display/IconTile'
import { Text } from '../display/Text'

export interface EmptyStateProps {
  title: string
  /** What to do next. */
  message?: string
  icon?: Icon
  tone?: Tone
  action?: ButtonProps
  /** Where it is all that the screen shows, so that its title is the screen's heading. */
  isPage?: boolean
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { title, message, icon = Inbox, tone, action, isPage } = props
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-10">
      <IconTile icon={icon} tone={tone} size={56} />
      <Text
        {...(isPage && { role: 'heading', 'aria-level': 1 })}
        variant="large"
        strong
        className="mt-2 text-center"
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" textBreakStrategy="balanced" className="text-center web:text-balance">
          {message}
        </Text>
      )}
      {action && <Button className="mt-2" {...action} />}
    </View>
  )
}
