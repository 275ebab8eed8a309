/**
 * Enter or Tab on an empty box leaves a gap. It was either pressed twice, or something was left
 * out, and that decides which of the words after it are account numbers and which are amounts.
 */
export const GAP = ''

export type Pair = [number: string, amount: string]

export interface Reading {
  pairs: Pair[]
  /** From the slip with the next gap on, or else a number that still has no amount. */
  rest: string[]
}

/** Pairs words whose first slip has a gap, as far as the next gap. */
export function readWords(words: string[], gap: 'pressedTwice' | 'leftOut'): Reading {
  const first = words.indexOf(GAP)
  const rest = words.filter((_, index) => index !== first || gap === 'leftOut')
  const pairs: Pair[] = []
  const takePair = (): unknown => pairs.push([rest.shift() ?? GAP, rest.shift() ?? GAP])
  if (gap === 'leftOut') takePair()
  while (rest[0] && rest[1]) takePair()
  return { pairs, rest }
}
