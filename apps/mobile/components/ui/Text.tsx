import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { colors, type Tone } from '@/lib/theme'

const variants = {
  display: 'text-3xl',
  headline: 'text-2xl',
  title: 'text-lg leading-[1.5rem]',
  large: 'text-base',
  body: 'text-sm',
  caption: 'text-xs',
}

export interface TextProps extends NativeTextProps {
  /** display 30, headline 24, title 18, large 16, body 14, caption 12. */
  variant?: keyof typeof variants
  tone?: Tone | 'heroCaption' | 'page'
  strong?: boolean
}

/** In a sentence a line may break after a minus sign, and the amount would then read as positive. */
const keepSigns = (text: string): string => text.replaceAll(' −', ' −\u2060')

export function Text({
  variant = 'body',
  tone = 'ink',
  strong = variant === 'display' || variant === 'headline' || variant === 'title',
  className = '',
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      // Without a limit, a browser lets one long word in a centred text run off both sides.
      className={`web:max-w-full ${variants[variant]} ${strong ? 'font-strong' : 'font-regular'} ${className}`}
      style={[{ color: colors[tone] }, style]}
      {...rest}
    >
      {typeof children === 'string' ? keepSigns(children) : children}
    </NativeText>
  )
}
