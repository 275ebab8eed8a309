import type { HeldAccount, Society } from '@coop/contracts'
import { formatDate, formatMoney, todayIn, type Decimal } from '@coop/domain'
import { A4, Pdf } from '../../platform/pdf/pdf'
import { canPrint, MISSING_MARK } from '../../platform/pdf/typesetter'

/** What a statement and a receipt both say. */
export interface Issue {
  society: Society
  account: HeldAccount
  issuedAt: number
}

export type Fact = [label: string, value: string]

export const MARGIN = 40
export const WIDTH = A4.width - 2 * MARGIN
export const RIGHT = MARGIN + WIDTH
/** Below this is the footer. */
export const BOTTOM = A4.height - 62

const LABEL_WIDTH = 84
const COLUMN_GAP = 20

const typeNames = { deposit: 'Deposit', contribution: 'Contribution', extra: 'Extra' }

/** A currency whose sign the font lacks goes by its code. */
export function moneyWriter({ moneyStyle }: Society): (amount: Decimal) => string {
  const style = canPrint(moneyStyle.prefix + moneyStyle.suffix)
    ? moneyStyle
    : { ...moneyStyle, prefix: `${moneyStyle.currency} `, suffix: '' }
  return (amount) => formatMoney(amount, style)
}

/** "6 Jan 2027, 14:05 (Asia/Kolkata)". */
export function formatInstant(instant: number, { timeZone, dateOrder }: Society): string {
  const time = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }).format(instant)
  return `${formatDate(todayIn(timeZone, instant), dateOrder)}, ${time} (${timeZone})`
}

export function accountFacts({ account, society }: Issue): [Fact[], Fact[]] {
  const status = account.status === 'closed' ? 'closed' : 'active'
  return [
    [
      ['Member', account.memberName],
      ['Membership no.', account.membershipNo],
      ['Currency', society.currency],
    ],
    [
      ['Account no.', account.accountNo],
      ['Scheme', account.schemeName],
      ['Type', `${typeNames[account.type]}, ${status}`],
      ['Opened on', formatDate(account.openedOn, society.dateOrder)],
    ],
  ]
}

/** A document with the society's letterhead. `y` is where the letterhead ends. */
export function startPaper(
  { society, account }: Issue,
  title: string,
  subtitle: string
): { pdf: Pdf; y: number } {
  const pdf = new Pdf({ title: `${title} ${account.accountNo}`, author: society.name })
  const titleLine = pdf.line(title, { size: 13, strong: true })
  const subtitleLine = pdf.line(subtitle, { size: 9.5 })
  const width = WIDTH - Math.max(titleLine.width, subtitleLine.width) - COLUMN_GAP
  const top = MARGIN + 4
  pdf.fill({ x: 0, y: 0, width: A4.width, height: 8 }, 'brand')
  const nameStyle = { size: 15, strong: true, ink: 'brand' } as const
  const y = pdf.paragraph(society.name, nameStyle, { x: MARGIN, y: top, width })
  pdf.place(pdf.line(`Society code ${society.code}`, { size: 9, ink: 'muted' }), MARGIN, y + 10)
  pdf.placeEndingAt(titleLine, RIGHT, top + 15)
  pdf.placeEndingAt(subtitleLine, RIGHT, top + 31)
  pdf.fill({ x: MARGIN, y: y + 22, width: WIDTH, height: 1 }, 'brand')
  return { pdf, y: y + 36 }
}

/** Columns of labelled values, side by side. Gives the `y` below the longest. */
export function drawFacts(pdf: Pdf, columns: Fact[][], top: number): number {
  const step = (WIDTH + COLUMN_GAP) / columns.length
  const ends = columns.map((facts, index) => {
    const x = MARGIN + index * step
    const valueArea = { x: x + LABEL_WIDTH, width: step - COLUMN_GAP - LABEL_WIDTH }
    return facts.reduce((y, [label, value]) => {
      pdf.place(pdf.line(label, { size: 9, ink: 'muted' }), x, y + 9.5)
      return pdf.paragraph(value, { size: 9.5, strong: true }, { ...valueArea, y }) + 4
    }, top)
  })
  return Math.max(...ends)
}

/** A tinted band of amounts. Gives the `y` below it. */
export function drawFigures(pdf: Pdf, figures: Fact[], y: number): number {
  const [height, padding] = [50, 12]
  const step = (WIDTH - padding) / figures.length
  pdf.fill({ x: MARGIN, y, width: WIDTH, height }, 'tint')
  figures.forEach(([label, amount], index) => {
    const x = MARGIN + padding + index * step
    pdf.place(pdf.line(label, { size: 8.5, ink: 'muted' }), x, y + 19)
    pdf.place(pdf.fit(amount, { size: 12.5, strong: true }, step - padding), x, y + 37)
  })
  return y + height
}

/** Adds the time of issue and the page number to every page. */
export function finishPaper(pdf: Pdf, { society, issuedAt }: Issue): Promise<Buffer> {
  const style = { size: 8, ink: 'muted' } as const
  const issued = `Issued ${formatInstant(issuedAt, society)}`
  const origin = `${issued}. Made by computer from the society's books.`
  const missed = `${MISSING_MARK} stands for a character that cannot be printed here. The app shows it.`
  pdf.onEachPage((number, count) => {
    pdf.fill({ x: MARGIN, y: BOTTOM + 12, width: WIDTH, height: 0.5 }, 'rule')
    pdf.place(pdf.fit(origin, style, WIDTH - 80), MARGIN, BOTTOM + 26)
    pdf.placeEndingAt(pdf.line(`Page ${number} of ${count}`, style), RIGHT, BOTTOM + 26)
    if (pdf.missedCharacters) pdf.place(pdf.line(missed, style), MARGIN, BOTTOM + 37)
  })
  return pdf.finish()
}
