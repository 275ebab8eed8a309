import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'
import { messages } from '@coop/contracts'
import { colors } from '@/lib/theme'
import { useOnline } from '@/store/connectivity'
import type { Icon } from './icon'
import { Text } from './Text'

const variants = {
  primary: { box: 'border-primary bg-primary', tone: 'ink' },
  secondary: { box: 'border-line bg-card', tone: 'ink' },
  danger: { box: 'border-danger bg-danger', tone: 'ink' },
  caution: { box: 'border-line bg-card', tone: 'debit' },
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
  /** For anything that calls the server: offline, the button is disabled and says why. */
  needsInternet?: boolean
  /** What a screen reader says, where the label alone is not enough. */
  accessibilityLabel?: string
  className?: string
}

export function Button(props: ButtonProps): ReactElement {
  const { icon: Glyph, busy = false, variant = 'primary', className = '' } = props
  const offline = !useOnline() && props.needsInternet === true
  const disabled = offline || props.disabled === true
  const { box, tone } = disabled ? disabledLook : variants[variant]
  const label = offline ? messages.needsInternet : props.label
  return (
    <Pressable
      role="button"
      aria-label={offline ? label : (props.accessibilityLabel ?? label)}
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
