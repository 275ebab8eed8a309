import type { Context } from '../../apps/server/src/platform/context'
import type { IncomingFile } from '../../apps/server/src/platform/file-kinds'
import { A4, Pdf } from '../../apps/server/src/platform/pdf/pdf'

const column = { x: 56, width: A4.width - 112 }

export function pdfUpload(name: string, bytes: Buffer): IncomingFile {
  return { name: `${name}.pdf`, leastBytes: bytes.length, mostBytes: bytes.length, pieces: [bytes] }
}

export function samplePaper(
  { caller }: Context,
  title: string,
  paragraphs: string[]
): IncomingFile {
  const society = caller.society.name
  const pdf = new Pdf({ title, author: society })
  pdf.addPage()
  let y = pdf.paragraph(society, { size: 12, strong: true, ink: 'brand' }, { ...column, y: 56 })
  y = pdf.paragraph(title, { size: 20, strong: true }, { ...column, y: y + 8 })
  for (const text of paragraphs) y = pdf.paragraph(text, { size: 11 }, { ...column, y: y + 14 })
  pdf.paragraph('A sample document.', { size: 9, ink: 'muted' }, { ...column, y: y + 28 })
  return pdfUpload(title, pdf.finish())
}
