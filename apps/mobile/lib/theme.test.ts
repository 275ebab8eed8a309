import { colors, TINT_OPACITY, tones } from './theme'

type Name = keyof typeof colors
type Rgb = number[]

const rgb = (name: Name): Rgb => [1, 3, 5].map((at) => parseInt(colors[name].slice(at, at + 2), 16))

const washed = (ground: Rgb, wash: Name, opacity: number): Rgb =>
  ground.map((channel, at) => channel + (rgb(wash)[at]! - channel) * opacity)

// WCAG 2's relative luminance and contrast ratio.
function luminance(color: Rgb) {
  const [r, g, b] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!
}

function contrast(one: Rgb, other: Rgb) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05]
  return Math.max(...levels) / Math.min(...levels)
}

const grounds: Name[] = ['page', 'glow', 'bar', 'card', 'selected']
type Pair = [Name, string, Rgb]
const on = (front: Name, ground: Name): Pair => [front, ground, rgb(ground)]
const below = (least: number, pairs: Pair[]) =>
  pairs
    .map(([front, name, ground]) => ({ front, on: name, ratio: contrast(rgb(front), ground) }))
    .filter(({ ratio }) => ratio < least)

test('the measure gives the known ratio of black on white', () => {
  expect(contrast([0, 0, 0], [255, 255, 255])).toBeCloseTo(21)
})

test('text has a contrast of 4.5 on every ground that it is drawn on', () => {
  const tinted = grounds.flatMap((ground) =>
    tones.flatMap((tone): Pair[] => {
      const tint = washed(rgb(ground), tone, TINT_OPACITY)
      return [
        [tone, `its tint on ${ground}`, tint],
        ['ink', `${tone}'s tint on ${ground}`, tint],
      ]
    })
  )
  const heroCircle = washed(rgb('heroFrom'), 'ink', 0.1)
  const pairs: Pair[] = [
    ...grounds.flatMap((ground) => tones.map((tone) => on(tone, ground))),
    ...tinted,
    ...(['primary', 'danger', 'heroFrom', 'heroTo'] as const).map((fill) => on('ink', fill)),
    on('heroCaption', 'heroFrom'),
    on('heroCaption', 'heroTo'),
    ['heroCaption', "the hero's circle", heroCircle],
    on('page', 'warning'),
  ]
  expect(below(4.5, pairs)).toEqual([])
})

test('the border of a field has a contrast of 3', () => {
  expect(
    below(
      3,
      grounds.map((ground) => on('outline', ground))
    )
  ).toEqual([])
})
