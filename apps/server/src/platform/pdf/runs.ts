import { hasLetter, indianScripts, type Face } from './fonts'

/** A stretch of text in one font. pdfkit does not choose a font by itself. */
export interface Run {
  text: string
  face: Face
}

export const MISSING_MARK = '□'

const PLAIN = /^[ -~₹−–·]*$/
const UNSEEN = /[\p{Cf}\p{Variation_Selector}]/gu

const wordIn = (script: string): string =>
  `(?<${script}>\\p{scx=${script}}[\\p{scx=${script}}\\p{Join_Control}]*)`
const INDIAN_WORD = new RegExp(indianScripts.map(wordIn).join('|'), 'gu')

export function canPrint(text: string, face: Face = 'Arimo'): boolean {
  return [...text.replace(UNSEEN, '').replace(/\s/g, '')].every((letter) => hasLetter(face, letter))
}

function arimoRun(typed: string): Run {
  const letters = [...typed.replace(UNSEEN, '').replace(/\s/g, ' ')]
  const text = letters.map((letter) => (canPrint(letter) ? letter : MISSING_MARK)).join('')
  // Only a mark that must be placed on its letter needs shaping.
  return { text, face: /\p{M}/u.test(text) ? 'Arimo' : 'Plain' }
}

/** A character that no font has becomes `MISSING_MARK`. */
export function runsOf(typed: string): Run[] {
  if (PLAIN.test(typed)) return [{ text: typed, face: 'Plain' }]
  const text = typed.normalize('NFC')
  const runs: Run[] = []
  let done = 0
  for (const { 0: word, index, groups } of text.matchAll(INDIAN_WORD)) {
    const face = indianScripts.find((script) => groups?.[script])
    if (!face || !canPrint(word, face)) continue
    runs.push(arimoRun(text.slice(done, index)), { text: word, face })
    done = index + word.length
  }
  return [...runs, arimoRun(text.slice(done))].filter((run) => run.text)
}
