import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'
import { openFont } from './fonts'
import { Typesetter, type Run } from './typesetter'

/** In points, from the top left corner. */
export const A4 = { width: 595.28, height: 841.89 } as const

/** For paper: they stay distinct on a black-and-white printer. */
export const inks = {
  text: '0.06 0.09 0.16',
  muted: '0.33 0.38 0.47',
  brand: '0.09 0.18 0.49',
  rule: '0.80 0.83 0.89',
  tint: '0.93 0.95 0.99',
  white: '1 1 1',
} as const
export type Ink = keyof typeof inks

export interface TextStyle {
  size: number
  strong?: boolean
  ink?: Ink
}

/** One line of text, measured and ready to be placed. */
export interface Line {
  run: Run
  style: TextStyle
  width: number
}

export interface Area {
  x: number
  y: number
  width: number
  height: number
}

const graphemes = new Intl.Segmenter()
const round = (points: number): number => Math.round(points * 100) / 100

/** A4 pages of text, fills and rules. Use it only in a worker: see `renderPdf`. */
export class Pdf {
  readonly #document: PDFKit.PDFDocument
  readonly #regular: Typesetter
  readonly #strong: Typesetter
  readonly #pages: Buffer[][] = []
  #page: Buffer[] = []
  /** What has been drawn since the page was turned to. */
  #operators = ''
  #ink: Ink | undefined

  constructor({ title, author }: { title: string; author: string }) {
    const document = new PDFDocument({
      size: 'A4',
      autoFirstPage: false,
      pdfVersion: '1.5',
      displayTitle: true,
      lang: 'en',
      font: openFont('inter') as unknown as string,
      info: { Title: title, Author: author, Creator: 'Coop Portal' },
    })
    this.#document = document
    this.#regular = new Typesetter(document, { latin: 'inter', devanagari: 'devanagari' })
    this.#strong = new Typesetter(document, {
      latin: 'interStrong',
      devanagari: 'devanagariStrong',
    })
    this.addPage()
  }

  get missedCharacters(): boolean {
    return this.#regular.missedAny || this.#strong.missedAny
  }

  addPage(): void {
    this.#turnTo([])
    this.#pages.push(this.#page)
  }

  /** A page that is left becomes bytes: as many small strings it would keep the collector busy. */
  #turnTo(page: Buffer[]): void {
    this.#page.push(Buffer.from(this.#operators, 'latin1'))
    this.#page = page
    this.#operators = ''
    this.#ink = undefined
  }

  #paint(ink: Ink, operators: string): void {
    if (ink !== this.#ink) this.#operators += `${inks[ink]} rg `
    this.#ink = ink
    this.#operators += `${operators}\n`
  }

  /** Goes back over the pages, for what needs their count. */
  onEachPage(draw: (number: number, count: number) => void): void {
    this.#pages.forEach((page, index) => {
      this.#turnTo(page)
      draw(index + 1, this.#pages.length)
    })
  }

  line(text: string, style: TextStyle): Line {
    const run = (style.strong ? this.#strong : this.#regular).set(text)
    return { run, style, width: run.width * style.size }
  }

  /** One line, made smaller if that is what it takes. An amount is never broken or cut. */
  fit(text: string, style: TextStyle, width: number): Line {
    const line = this.line(text, style)
    if (line.width <= width) return line
    return { run: line.run, style: { ...style, size: width / line.run.width }, width }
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
  place({ run, style }: Line, x: number, y: number): void {
    if (!run.operators) return
    const size = round(style.size)
    const matrix = `${size} 0 0 -${size} ${round(x)} ${round(y)} Tm`
    this.#paint(style.ink ?? 'text', `BT ${matrix}${run.operators}ET`)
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
    this.#paint(ink, `${[x, y, width, height].map(round).join(' ')} re f`)
  }

  outline({ x, y, width, height }: Area, { dashed = false } = {}): void {
    const box = [x, y, width, height].map(round).join(' ')
    this.#operators += `${inks.rule} RG 0.75 w [${dashed ? 3 : ''}] 0 d ${box} re S\n`
  }

  finish(): Promise<Buffer> {
    this.#turnTo([])
    const fonts = [...this.#regular.fonts.values(), ...this.#strong.fonts.values()]
    for (const page of this.#pages) {
      this.#document.addPage()
      const pageFonts = this.#document.page.fonts as Record<string, unknown>
      for (const font of fonts) pageFonts[font.id] = font.ref()
      this.#document.page.write(Buffer.concat(page))
    }
    this.#document.end()
    return buffer(this.#document)
  }
}
