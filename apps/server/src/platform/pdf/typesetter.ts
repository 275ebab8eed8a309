import { embedFont, openFont, type EmbeddedFont, type FontName } from './fonts'

// pdfkit shapes every word anew and has no font fallback. Here Latin, Greek and Cyrillic are set
// from a table of glyphs, which is many times faster, and only what needs it is shaped, a word once.

/** Text as PDF operators for a font size of 1, with its width in ems. */
export interface Run {
  operators: string
  width: number
}

interface Glyph {
  code: string
  width: number
}

export const MISSING_MARK = '□'

const DEVANAGARI = /^\p{scx=Devanagari}/u
/** A Devanagari word, or any other letter with marks of its own, as in Yoruba. */
const NEEDS_SHAPING = /(\p{scx=Devanagari}(?:\p{scx=Devanagari}|\p{Join_Control})*|\P{M}\p{M}+)/u
const PLAIN = /^[ -~₹−]*$/
const EM = 1000

/** Lets a reader copy and search the text as it was typed, whatever glyphs stand for it. */
function readingAs(text: string, operators: string): string {
  const utf16 = Buffer.from(text, 'utf16le').swap16().toString('hex')
  return `/Span<</ActualText<feff${utf16}>>>BDC ${operators} EMC `
}

export function canPrint(text: string): boolean {
  return [...text.replace(/\s/g, '')].every((letter) =>
    openFont('inter').hasGlyphForCodePoint(letter.codePointAt(0) ?? 0)
  )
}

/** Sets text in one weight, for one document. */
export class Typesetter {
  /** The fonts that have been used, by their name in the document. */
  readonly fonts = new Map<FontName, EmbeddedFont>()
  /** Whether any character had to be shown as `MISSING_MARK`. */
  missedAny = false

  readonly #glyphs = new Map<string, Glyph>()
  readonly #words = new Map<string, Run>()

  constructor(
    private readonly document: PDFKit.PDFDocument,
    private readonly faces: { latin: FontName; devanagari: FontName }
  ) {}

  set(text: string): Run {
    if (PLAIN.test(text)) return this.#setLetters(text)
    const runs = text
      .normalize('NFC')
      .split(NEEDS_SHAPING)
      .map((piece, index) => (index % 2 ? this.#setWord(piece) : this.#setLetters(piece)))
    return {
      operators: runs.map((run) => run.operators).join(''),
      width: runs.reduce((sum, run) => sum + run.width, 0),
    }
  }

  #font(name: FontName): EmbeddedFont {
    let font = this.fonts.get(name)
    if (!font) this.fonts.set(name, (font = embedFont(this.document, name)))
    return font
  }

  #findGlyph(letter: string): Glyph {
    if (/[\p{Cf}\p{Variation_Selector}]/u.test(letter)) return { code: '', width: 0 }
    const isMissing = !canPrint(letter)
    this.missedAny ||= isMissing
    const shown = isMissing ? MISSING_MARK : letter.replace(/\s/, ' ')
    // Figures of one width keep a column of amounts in line.
    const features = /\d/.test(shown) ? ['tnum'] : undefined
    const [codes, places] = this.#font(this.faces.latin).encode(shown, features)
    const width = places.reduce((sum, place) => sum + place.advanceWidth, 0) / EM
    return { code: codes.join(''), width }
  }

  #setLetters(text: string): Run {
    let codes = ''
    let width = 0
    for (const letter of text) {
      let glyph = this.#glyphs.get(letter)
      if (!glyph) this.#glyphs.set(letter, (glyph = this.#findGlyph(letter)))
      codes += glyph.code
      width += glyph.width
    }
    return { operators: codes && `/${this.#font(this.faces.latin).id} 1 Tf<${codes}>Tj `, width }
  }

  #setWord(word: string): Run {
    let run = this.#words.get(word)
    if (!run) this.#words.set(word, (run = this.#shape(word)))
    return run
  }

  #shape(word: string): Run {
    const isDevanagari = DEVANAGARI.test(word)
    if (!isDevanagari && !canPrint(word)) return this.#setLetters(word)
    const font = this.#font(isDevanagari ? this.faces.devanagari : this.faces.latin)
    const [codes, places] = font.encode(word)
    const glyphs = places.map(({ xAdvance, xOffset, yOffset, advanceWidth }, index) => {
      const [before, after] = [-xOffset, xOffset + advanceWidth - xAdvance].map(Math.round)
      return `${(yOffset / EM).toFixed(3)} Ts[${before}<${codes[index]}>${after}]TJ`
    })
    return {
      operators: readingAs(word, `/${font.id} 1 Tf ${glyphs.join(' ')} 0 Ts`),
      width: places.reduce((sum, place) => sum + place.xAdvance, 0) / EM,
    }
  }
}
