import type { Society } from '@coop/contracts'
import { chunks, formatDate, type CalendarDate } from '@coop/domain'
import { A4, Pdf, type Area } from '../../platform/pdf/pdf'

export interface Slip {
  membershipNo: string
  fullName: string
  activationCode: string
  validUntil: CalendarDate
}

export interface SlipsInput {
  society: Society
  slips: Slip[]
}

const [COLUMNS, ROWS] = [2, 5]
const MARGIN = 28
const PADDING = 16
const WIDTH = (A4.width - 2 * MARGIN) / COLUMNS
const HEIGHT = (A4.height - 2 * MARGIN) / ROWS

function drawSlip(pdf: Pdf, society: Society, slip: Slip, area: Area): void {
  const [left, width] = [area.x + PADDING, area.width - 2 * PADDING]
  const hint = { size: 8, ink: 'muted' } as const
  pdf.outline(area)
  pdf.place(
    pdf.fit(society.name, { size: 9, strong: true, ink: 'brand' }, width),
    left,
    area.y + 23
  )
  pdf.place(pdf.fit(slip.fullName, { size: 12, strong: true }, width), left, area.y + 41)
  pdf.place(pdf.line('Open Coop Portal, choose Register, and enter:', hint), left, area.y + 58)

  pdf.fill({ x: left - 6, y: area.y + 100, width: width + 12, height: 24 }, 'tint')
  const facts = [
    ['Society code', society.code, 10, 76],
    ['Membership number', slip.membershipNo, 10, 92],
    ['Activation code', slip.activationCode, 14, 117],
  ] as const
  for (const [label, value, size, down] of facts) {
    pdf.place(pdf.line(label, { size: 9 }), left, area.y + down)
    pdf.placeEndingAt(
      pdf.fit(value, { size, strong: true }, width * 0.6),
      left + width,
      area.y + down
    )
  }
  const until = formatDate(slip.validUntil, society.dateOrder)
  pdf.place(pdf.line(`Works once, until ${until}. Keep it to yourself.`, hint), left, area.y + 140)
}

/** Ten slips to a page, with lines to cut along. */
export default function printSlips({ society, slips }: SlipsInput): Buffer {
  const pdf = new Pdf({ title: 'Activation codes', author: society.name })
  if (slips.length === 0) {
    pdf.addPage()
    pdf.place(pdf.line('All these codes have been used or replaced.', { size: 12 }), MARGIN, 60)
  }
  Array.from(chunks(slips, COLUMNS * ROWS)).forEach((page) => {
    pdf.addPage()
    page.forEach((slip, at) => {
      const x = MARGIN + (at % COLUMNS) * WIDTH
      const y = MARGIN + Math.floor(at / COLUMNS) * HEIGHT
      drawSlip(pdf, society, slip, { x, y, width: WIDTH, height: HEIGHT })
    })
  })
  return pdf.finish()
}
