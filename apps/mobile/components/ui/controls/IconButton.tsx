import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'
import { messages } from '@coop/contracts'
import { colors, type Tone } from '@/lib/theme'
import { useOnline } from '@/store/connectivity'
import type { ButtonProps } from './Button'
import type { Icon } from '../display/icon'

interface IconButtonProps extends Omit<ButtonProps, 'variant' | 'submits' | 'accessibilityLabel'> {
  icon: Icon
  tone?: Tone
  /** -1 where the keyboard has a quicker way to do the same. */
  tabIndex?: -1
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon: Glyph, label, tone = 'link', busy = false, className = '' } = props
  const offline = !useOnline() && props.needsInternet === true
  const disabled = offline || props.disabled === true
  const color = disabled ? `${colors.outline}80` : colors[tone]
  return (
    <Pressable
      role="button"
      aria-label={offline ? `${label}. ${messages.needsInternet}` : label}
      aria-busy={busy}
      disabled={disabled}
      tabIndex={props.tabIndex}
      onPress={() => busy || props.onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-selected ${className}`}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Glyph size={20} color={color} />}
    </Pressable>
  )
}
