import type { ReactElement } from 'react'
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native'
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

// Made once, since a browser would otherwise work out each text's own style.
const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  figures: { fontVariant: ['tabular-nums'] },
} as Record<keyof typeof colors | 'figures', TextStyle>)

/** The pane's gutters and a card's padding. */
const MARGINS = 72
/** A whole paragraph is not made smaller for the sake of one word. */
const PROSE_FROM = 160
export const COMPACT_SCALE = 1.35

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants
  tone?: Tone | 'heroCaption' | 'page'
  strong?: boolean
  /** Digits of one width, so that amounts line up. */
  figures?: boolean
  /** For bars and controls that share a line: follows a large text setting only to 135%. */
  compact?: boolean
}

/** In a sentence a line may break after a minus sign, and the amount would then read as positive. */
const keepSigns = (text: string): string => text.replaceAll(' −', ' −\u2060')

/** Large text grows only as far as keeps each word and amount in one piece. Null if all of it fits. */
function limitedSize(props: TextProps, scale: number, paneWidth: number): TextStyle | null {
  const { variant = 'body', compact, children } = props
  const { size } = variants[variant]
  const text = [children]
    .flat()
    .filter((part) => typeof part === 'string')
    .join('')
  const ems = text.length > PROSE_FROM ? 0 : widestWord(text)
  const fitting = Math.max(size, (paneWidth - MARGINS) / ems)
  const fontSize = Math.floor(
    Math.min(size * (compact ? Math.min(scale, COMPACT_SCALE) : scale), fitting)
  )
  if (fontSize >= Math.floor(size * scale)) return null
  return { fontSize, lineHeight: Math.round(fontSize * 1.35) }
}

export function Text(props: TextProps): ReactElement {
  const {
    variant = 'body',
    tone = 'ink',
    strong = variant === 'display' || variant === 'headline' || variant === 'title',
    figures,
    compact: _compact,
    className = '',
    style,
    children,
    ...rest
  } = props
  const scale = useTextScale()
  const paneWidth = usePaneWidth()
  const limited = scale > 1 ? limitedSize(props, scale, paneWidth) : null
  return (
    <NativeText
      // Without a limit, a browser lets one long word in a centred text run off both sides.
      className={`web:max-w-full ${variants[variant].className} ${strong ? 'font-strong' : 'font-regular'} ${className}`}
      style={[styles[tone], figures && styles.figures, limited, style]}
      {...rest}
      {...(limited && { allowFontScaling: false })}
    >
      {typeof children === 'string' ? keepSigns(children) : children}
    </NativeText>
  )
}
