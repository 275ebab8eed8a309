/** Every colour of the app. Each is also a Tailwind colour: `bg-card`, `border-line`. */
export const colors = {
  page: '#081230',
  glow: '#12286B',
  bar: '#0C1A40',
  card: '#14214A',
  selected: '#1B3170',
  line: '#2A375E',
  outline: '#7C8FBE',
  ink: '#F8FAFC',
  muted: '#B4C0DA',
  link: '#7DB4FF',
  credit: '#34D399',
  debit: '#FCA5A5',
  warning: '#FCD34D',
  primary: '#2563EB',
  danger: '#B91C1C',
  heroFrom: '#1D4ED8',
  heroTo: '#172E7C',
  heroCaption: '#DBEAFE',
  scrim: '#020617',
} as const

export const fonts = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const

/** The colours that text and icons take on the page, a bar, a card or a selected row. */
export const tones = ['ink', 'muted', 'link', 'credit', 'debit', 'warning'] as const
export type Tone = (typeof tones)[number]

export const TINT_OPACITY = 0.12

/** A wash of a tone, behind an icon or a badge of that tone. */
export function tint(tone: Tone): string {
  return colors[tone] + Math.round(TINT_OPACITY * 255).toString(16)
}
