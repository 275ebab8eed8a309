import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { usePaneWidth } from '@/hooks/ui/usePane'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { widestWord } from '@/lib/textWidth'
import { colors, type Tone } from '@/lib/theme'

const variants = {
  display: { className: 'text-3xl', size: 30 },
  headline: { className: 'text-2xl', size: 24 },
  title: { className: 'text-lg leading-[1.5rem]', size: 18 },
  large: { className: 'text-base', size: 16 },
  body: { className: 'text-sm', size: 14 },
  caption: { className: 'text-xs', size: 12 },
}

/** The pane's gutters and a card's padding. */
const MARGINS = 72
/** A whole paragraph is not made smaller for the sake of one word. */
const PROSE_FROM = 160
export const COMPACT_SCALE = 1.35

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants
  tone?: Tone | 'heroCaption' | 'page'
  strong?: boolean
  /** For bars and controls that share a line: follows a large text setting only to 135%. */
  compact?: boolean
}

/** In a sentence a line may break after a minus sign, and the amount would then read as positive. */
const keepSigns = (text: string): string => text.replaceAll(' −', ' −\u2060')

function PlainText({
  variant = 'body',
  tone = 'ink',
  strong = variant === 'display' || variant === 'headline' || variant === 'title',
  compact: _compact,
  className = '',
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      // Without a limit, a browser lets one long word in a centred text run off both sides.
      className={`web:max-w-full ${variants[variant].className} ${strong ? 'font-strong' : 'font-regular'} ${className}`}
      style={[{ color: colors[tone] }, style]}
      {...rest}
    >
      {typeof children === 'string' ? keepSigns(children) : children}
    </NativeText>
  )
}

/** Grows only as far as keeps each word and amount in one piece. */
function EnlargedText({ scale, ...props }: TextProps & { scale: number }): ReactElement {
  const { variant = 'body', compact, children, style } = props
  const { size } = variants[variant]
  const text = [children]
    .flat()
    .filter((part) => typeof part === 'string')
    .join('')
  const ems = text.length > PROSE_FROM ? 0 : widestWord(text)
  const fitting = Math.max(size, (usePaneWidth() - MARGINS) / ems)
  const fontSize = Math.floor(
    Math.min(size * (compact ? Math.min(scale, COMPACT_SCALE) : scale), fitting)
  )
  if (fontSize >= Math.floor(size * scale)) return <PlainText {...props} />
  const fixed = { fontSize, lineHeight: Math.round(fontSize * 1.35) }
  return <PlainText {...props} allowFontScaling={false} style={[fixed, style]} />
}

export function Text(props: TextProps): ReactElement {
  const scale = useTextScale()
  return scale > 1 ? <EnlargedText {...props} scale={scale} /> : <PlainText {...props} />
}
