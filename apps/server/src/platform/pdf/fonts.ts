import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { create, type Font, type Glyph, type GlyphRun } from 'fontkit'

const { resolve } = createRequire(import.meta.url)

/** As Unicode and Noto name them. Oriya is the script of Odia. */
export const indianScripts = [
  ...['Devanagari', 'Bengali', 'Gujarati', 'Gurmukhi', 'Kannada'],
  ...['Malayalam', 'Oriya', 'Tamil', 'Telugu'],
] as const

export type Face = 'Inter' | (typeof indianScripts)[number]

function fileOf(face: Face, strong: boolean): string {
  const weight = strong ? '600SemiBold' : '400Regular'
  const [name, family] =
    face === 'Inter' ? ['inter', face] : [`noto-sans-${face.toLowerCase()}`, `NotoSans${face}`]
  return resolve(`@expo-google-fonts/${name}/${weight}/${family}_${weight}.ttf`)
}

/**
 * Shaping in Inter is so slow that a long statement would take over a minute. Only a letter with
 * a mark needs it. Other text is one glyph for each letter, with figures of one width.
 */
function letterByLetter(shape: Font['layout']): (text: string) => GlyphRun {
  const known = new Map<string, Glyph[]>()
  const glyphsOf = (letter: string): Glyph[] => {
    const glyphs = known.get(letter) ?? shape(letter, /\d/.test(letter) ? ['tnum'] : []).glyphs
    known.set(letter, glyphs)
    return glyphs
  }
  return (text) => {
    if (/\p{M}/u.test(text)) return shape(text)
    const run = shape('')
    for (const letter of text) run.glyphs.push(...glyphsOf(letter))
    run.positions = run.glyphs.map(({ advanceWidth: xAdvance }) => {
      return { xAdvance, yAdvance: 0, xOffset: 0, yOffset: 0 }
    })
    return run
  }
}

// Reading a font's tables takes longer than setting a short statement, so they are kept.
const opened = new Map<string, Font>()

export function openFont(face: Face, strong = false): Font {
  const key = `${face} ${strong}`
  let font = opened.get(key)
  if (!font) {
    font = create(readFileSync(fileOf(face, strong))) as Font
    const shape = font.layout.bind(font)
    if (face === 'Inter') font.layout = letterByLetter(shape)
    // fontkit gives a vowel sign its start-of-word form inside a word too, which leaves a gap.
    if (face === 'Bengali') font.layout = (text: string) => shape(text, { init: false })
    opened.set(key, font)
  }
  return font
}
