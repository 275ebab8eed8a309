import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'
import { messages } from '@coop/contracts'
import { useOfflineNote } from '@/hooks/ui/useOfflineNote'
import { colors } from '@/lib/theme'
import { useOnline } from '@/store/connectivity'
import type { Icon } from '../display/icon'
import { Text } from '../display/Text'

const variants = {
  primary: { box: 'border-primary bg-primary', tone: 'ink' },
  secondary: { box: 'border-outline/50 bg-card', tone: 'ink' },
  danger: { box: 'border-danger bg-danger', tone: 'ink' },
  caution: { box: 'border-outline/50 bg-card', tone: 'debit' },
  quiet: { box: 'border-transparent', tone: 'link' },
} as const

const disabledLook = { box: 'border-line bg-card', tone: 'muted' } as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof variants
  icon?: Icon
  busy?: boolean
  disabled?: boolean
  /** For anything that calls the server: offline, the button is disabled, and it or its screen says why. */
  needsInternet?: boolean
  /** It ends a form or a step. Offline it reads "Needs internet" in place of its label. */
  submits?: boolean
  /** What a screen reader says, where the label alone is not enough. */
  accessibilityLabel?: string
  className?: string
}

export function Button(props: ButtonProps): ReactElement {
  const { busy = false, variant = 'primary', className = '' } = props
  const offline = !useOnline() && props.needsInternet === true
  const disabled = offline || props.disabled === true
  const { box, tone } = disabled ? disabledLook : variants[variant]
  // The others keep their labels, or a row of them could not be told apart.
  const marked = useOfflineNote(offline && !props.submits)
  const saysWhy = offline && !marked
  const label = saysWhy ? messages.needsInternet : props.label
  const name = saysWhy ? label : (props.accessibilityLabel ?? label)
  const Glyph = marked ? props.icon && WifiOff : props.icon
  return (
    <Pressable
      role="button"
      aria-label={marked ? `${name}. ${messages.needsInternet}` : name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-control border px-3.5 py-2 active:opacity-70 ${box} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={colors[tone]} />}
      {!busy && Glyph && <Glyph size={18} color={colors[tone]} />}
      <Text strong tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}
