import type { Society } from '@coop/contracts'
import { formatDate, formatMoney, type CalendarDate, type Decimal } from '@coop/domain'
import type { Issue } from './issue'
import { Pdf, type Ink, type PdfOptions } from './pdf'
import { MISSING_MARK } from './runs'
import { formatInstant, moneyWriter } from './wording'

export interface Heading {
  title: string
  /** Beneath the title: a period or a number. */
  subtitle: string
  /** On later pages, so that a loose page still says whose it is. */
  subject: string
}

/** One with no value is left out. */
export type Fact = [label: string, value: string | null | undefined]

export type Figure = [label: string, amount: Decimal]

export const MARGIN = 40

const LABEL_WIDTH = 84
const COLUMN_GAP = 20
const FOOTER_HEIGHT = 62
export const SIGNATURE = { width: 190, height: 84 }

/** Documents on the society's letterhead, written from the top down. One file may hold many. */
export class Paper {
  readonly pdf: Pdf
  readonly width: number
  readonly money: (amount: Decimal) => string
  /** Where the next part goes. */
  y = 0

  readonly #society: Society
  readonly #issued: string
  #heading: Heading = { title: '', subtitle: '', subject: '' }

  constructor({ society, issuedAt }: Issue, options: Omit<PdfOptions, 'author'>) {
    this.pdf = new Pdf({ ...options, author: society.name })
    this.width = this.pdf.size.width - 2 * MARGIN
    this.money = moneyWriter(society)
    this.#society = society
    this.#issued = formatInstant(issuedAt, society)
  }

  date(date: CalendarDate): string {
    return formatDate(date, this.#society.dateOrder)
  }

  /** With no currency sign, for a table that names its currency once. */
  amount(amount: Decimal): string {
    return formatMoney(amount, { ...this.#society.moneyStyle, prefix: '', suffix: '' })
  }

  /** Starts a document on a new page, under the letterhead. */
  begin(heading: Heading): void {
    const { pdf } = this
    const { name, address, registrationNo } = this.#society
    this.#heading = heading
    pdf.addPage()
    const title = pdf.line(heading.title, { size: 13, strong: true })
    const subtitle = pdf.line(heading.subtitle, { size: 9.5 })
    const column = { x: MARGIN, width: this.width - Math.max(title.width, subtitle.width) - 20 }
    const top = MARGIN + 4
    pdf.fill({ x: 0, y: 0, width: pdf.size.width, height: 8 }, 'brand')
    let y = pdf.paragraph(name, { size: 15, strong: true, ink: 'brand' }, { ...column, y: top })
    const lines = [
      address?.replace(/,?\s*\n\s*/g, ', '),
      registrationNo && `Registration no. ${registrationNo}`,
    ]
    for (const text of lines) {
      if (text) y = pdf.paragraph(text, { size: 9, ink: 'muted' }, { ...column, y })
    }
    pdf.placeEndingAt(title, MARGIN + this.width, top + 15)
    pdf.placeEndingAt(subtitle, MARGIN + this.width, top + 31)
    y = Math.max(y, top + 34) + 8
    pdf.fill({ x: MARGIN, y, width: this.width, height: 1 }, 'brand')
    this.y = y + 14
  }

  hasRoomFor(height: number): boolean {
    return this.y + height <= this.pdf.size.height - FOOTER_HEIGHT
  }

  nextPage(): void {
    const { pdf, width } = this
    const { title, subtitle, subject } = this.#heading
    pdf.addPage()
    const what = pdf.line(`${title} · ${subtitle}`, { size: 9 })
    const area = { x: MARGIN, y: MARGIN - 6, width: width - what.width - COLUMN_GAP }
    const y = pdf.paragraph(this.#society.name, { size: 10, strong: true, ink: 'brand' }, area)
    pdf.placeEndingAt(what, MARGIN + width, area.y + 10)
    this.y = pdf.paragraph(subject, { size: 9, ink: 'muted' }, { x: MARGIN, y, width }) + 8
  }

  /** Turns the page unless this much fits on it. */
  makeRoom(height: number): void {
    if (!this.hasRoomFor(height)) this.nextPage()
  }

  /** Columns of labelled values, side by side. */
  facts(...columns: Fact[][]): void {
    const { pdf } = this
    const step = (this.width + COLUMN_GAP) / columns.length
    const ends = columns.map((facts, index) => {
      const x = MARGIN + index * step
      const valueArea = { x: x + LABEL_WIDTH, width: step - COLUMN_GAP - LABEL_WIDTH }
      return facts.reduce((y, [label, value]) => {
        if (!value) return y
        pdf.place(pdf.line(label, { size: 9, ink: 'muted' }), x, y + 9.5)
        return pdf.paragraph(value, { size: 9.5, strong: true }, { ...valueArea, y }) + 4
      }, this.y)
    })
    this.y = Math.max(...ends) + 8
  }

  /** A tinted band of amounts. A `small` one belongs to the band above it. */
  figures(figures: Figure[], { small = false } = {}): void {
    const [size, padding] = [small ? 9.5 : 12.5, 12]
    const height = 37.5 + size
    if (small) this.y -= 13
    this.makeRoom(height)
    const { pdf, y } = this
    const step = (this.width - padding) / figures.length
    pdf.fill({ x: MARGIN, y, width: this.width, height }, 'tint')
    figures.forEach(([label, amount], index) => {
      const [x, room] = [MARGIN + padding + index * step, step - padding]
      pdf.place(pdf.fit(label, { size: 8.5, ink: 'muted' }, room), x, y + 19)
      pdf.place(pdf.fit(this.money(amount), { size, strong: true }, room), x, y + height - 13)
    })
    this.y += height + 14
  }

  /** Stays on the same page as the start of what follows. */
  section(title: string, ink: Ink = 'brand'): void {
    this.makeRoom(90)
    const area = { x: MARGIN, y: this.y, width: this.width }
    this.y = this.pdf.paragraph(title, { size: 11, strong: true, ink }, area) + 4
  }

  note(text: string, style: { size: number; ink?: Ink } = { size: 8.5, ink: 'muted' }): void {
    this.makeRoom(this.pdf.wrap(text, style, this.width).length * style.size * 1.4)
    this.y = this.pdf.paragraph(text, style, { x: MARGIN, y: this.y, width: this.width }) + 8
  }

  /** A place for the office to sign and stamp, which a bank may ask for. */
  signature(): void {
    const { width, height } = SIGNATURE
    this.makeRoom(height)
    const { pdf, y } = this
    const right = MARGIN + this.width
    pdf.placeEndingAt(pdf.fit(`For ${this.#society.name}`, { size: 9 }, this.width), right, y + 20)
    pdf.fill({ x: right - width, y: y + 62, width, height: 0.5 }, 'muted')
    pdf.placeEndingAt(pdf.line('Authorised signatory', { size: 8.5, ink: 'muted' }), right, y + 74)
    this.y += height
  }

  /** Ends the document, with the time of issue and a page number on each of its pages. */
  end(): void {
    const { pdf, width } = this
    const style = { size: 8, ink: 'muted' } as const
    const top = pdf.size.height - FOOTER_HEIGHT
    const origin = `Issued ${this.#issued}. Made by computer from the society's books.`
    const missed = `${MISSING_MARK} stands for a character that cannot be printed here. The app shows it.`
    pdf.closePages((number, count) => {
      pdf.fill({ x: MARGIN, y: top + 12, width, height: 0.5 }, 'rule')
      pdf.place(pdf.fit(origin, style, width - 80), MARGIN, top + 26)
      pdf.placeEndingAt(pdf.line(`Page ${number} of ${count}`, style), MARGIN + width, top + 26)
      if (pdf.missedCharacters) pdf.place(pdf.line(missed, style), MARGIN, top + 37)
    })
  }

  /** The whole file, for one that holds a single document. */
  finish(): Buffer {
    this.end()
    return this.pdf.finish()
  }
}
