import PDFDocument from 'pdfkit'
import { fontFile } from './fonts'
import { MISSING_MARK, runsOf, type Run } from './runs'

/** In points, from the top left corner. */
export const A4 = { width: 595.28, height: 841.89 } as const

/** For paper: they stay distinct on a black-and-white printer. */
const inks = {
  text: '#0f1729',
  muted: '#546178',
  brand: '#172e7d',
  rule: '#ccd4e3',
  tint: '#edf2fc',
  alert: '#a31515',
  white: '#ffffff',
} as const
export type Ink = keyof typeof inks

export interface TextStyle {
  size: number
  strong?: boolean
  ink?: Ink
}

/** One line of text, measured and ready to be placed. */
export interface Line {
  /** Each with its width for a font size of 1. */
  runs: (Run & { width: number })[]
  style: TextStyle
  width: number
}

export interface Area {
  x: number
  y: number
  width: number
  height: number
}

export interface PdfOptions {
  title: string
  author: string
  landscape?: boolean
}

type Page = (() => void)[]

const graphemes = new Intl.Segmenter()

// fontkit gives a Bengali vowel sign its start-of-word form inside a word too, which leaves a gap.
// pdfkit's guide turns a feature off like this, though its types allow only a list.
const NO_INITIAL_FORMS = { init: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[]

const optionsFor = ({ face }: Run): PDFKit.Mixins.TextOptions => ({
  lineBreak: false,
  baseline: 'alphabetic',
  features: face === 'Bengali' ? NO_INITIAL_FORMS : undefined,
})

/** A4 pages of text, fills and rules. It is slow, so a request uses it through `renderPdf`. */
export class Pdf {
  readonly size: { width: number; height: number }
  /** Whether the open pages show any character as `MISSING_MARK`. */
  missedCharacters = false

  readonly #document: PDFKit.PDFDocument
  /** What is drawn waits here until the pages are closed, so that a footer can count the pages. */
  #pages: Page[] = []
  #page: Page = []

  constructor({ title, author, landscape }: PdfOptions) {
    this.size = landscape ? { width: A4.height, height: A4.width } : A4
    this.#document = new PDFDocument({
      size: [this.size.width, this.size.height],
      autoFirstPage: false,
      pdfVersion: '1.5',
      displayTitle: true,
      lang: 'en',
      font: fontFile('Plain'),
      // Keeping every word, and so every amount, would take gigabytes in a long file.
      fontLayoutCache: false,
      info: { Title: title, Author: author, Creator: 'Coop Portal' },
    })
  }

  addPage(): void {
    this.#page = []
    this.#pages.push(this.#page)
  }

  /** Goes back over the open pages, for what needs their count. They can't be changed after. */
  closePages(draw: (number: number, count: number) => void): void {
    this.#pages.forEach((page, index) => {
      this.#page = page
      draw(index + 1, this.#pages.length)
    })
    this.#writePages()
  }

  #inFont({ face }: Run, { strong, size }: TextStyle): PDFKit.PDFDocument {
    return this.#document.font(fontFile(face, strong), size)
  }

  line(text: string, style: TextStyle): Line {
    const runs = runsOf(text).map((run) => {
      this.missedCharacters ||= run.text.includes(MISSING_MARK)
      const width = this.#inFont(run, style).widthOfString(run.text, optionsFor(run))
      return { ...run, width: width / style.size }
    })
    return { runs, style, width: runs.reduce((sum, run) => sum + run.width, 0) * style.size }
  }

  /** One line, made smaller if that is what it takes. An amount is never broken or cut. */
  fit(text: string, style: TextStyle, width: number): Line {
    const line = this.line(text, style)
    if (line.width <= width) return line
    return { ...line, style: { ...style, size: (style.size * width) / line.width }, width }
  }

  /** Breaks between words, and inside only a word that is wider than the room. */
  wrap(text: string, style: TextStyle, width: number): Line[] {
    const whole = this.line(text, style)
    if (whole.width <= width) return [whole]
    const widthOf = (piece: string): number => this.line(piece, style).width
    const pieces = text
      .split(/(?<= )/)
      .flatMap((word) =>
        widthOf(word.trimEnd()) <= width
          ? word
          : Array.from(graphemes.segment(word), ({ segment }) => segment)
      )
    const lines = ['']
    let used = 0
    for (const piece of pieces) {
      if (used > 0 && used + widthOf(piece.trimEnd()) > width) {
        lines.push('')
        used = 0
      }
      lines[lines.length - 1] += piece
      used += widthOf(piece)
    }
    return lines.map((line) => this.line(line.trim(), style))
  }

  /** `y` is the baseline. */
  place({ runs, style }: Line, left: number, y: number): void {
    this.#page.push(() => {
      this.#document.fillColor(inks[style.ink ?? 'text'])
      let x = left
      for (const run of runs) {
        // Indian scripts join and reorder their letters, so copying needs the text as it was typed.
        const isShaped = run.face !== 'Plain' && run.face !== 'Arimo'
        if (isShaped) this.#document.markContent('Span', { actual: run.text })
        this.#inFont(run, style).text(run.text, x, y, optionsFor(run))
        if (isShaped) this.#document.endMarkedContent()
        x += run.width * style.size
      }
    })
  }

  placeEndingAt(line: Line, right: number, y: number): void {
    this.place(line, right - line.width, y)
  }

  /** Wrapped text from the top of an area downwards. Gives the `y` where it ends. */
  paragraph(text: string, style: TextStyle, { x, y, width }: Omit<Area, 'height'>): number {
    const leading = style.size * 1.4
    const lines = this.wrap(text, style, width)
    lines.forEach((line, index) => this.place(line, x, y + style.size + index * leading))
    return y + lines.length * leading
  }

  fill({ x, y, width, height }: Area, ink: Ink): void {
    this.#page.push(() => this.#document.rect(x, y, width, height).fill(inks[ink]))
  }

  /** A dashed line to cut along. */
  outline({ x, y, width, height }: Area): void {
    this.#page.push(() =>
      this.#document.rect(x, y, width, height).lineWidth(0.75).dash(3, {}).stroke(inks.rule)
    )
  }

  #writePages(): void {
    for (const page of this.#pages.splice(0)) {
      this.#document.addPage()
      for (const draw of page.splice(0)) draw()
    }
    this.missedCharacters = false
  }

  /** The bytes of the pages that have been closed since the last call. */
  take(): Buffer {
    const pieces: Buffer[] = []
    for (let piece; (piece = this.#document.read() as Buffer | null);) pieces.push(piece)
    return Buffer.concat(pieces)
  }

  /** The rest of the file. */
  finish(): Buffer {
    this.#writePages()
    this.#document.end()
    return this.take()
  }
}
