import type { Cell } from '@coop/domain'
import readWorkbook from 'read-excel-file/universal'
import { Refusal } from '../../platform/refusal'
import type { PlainLayout } from './columns'
import { unreadable, type Grid } from './grid'
import { bestOf, findHeader } from './header'
import { checkedWorkbook } from './workbook-parts'

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04'
}

/** The one sheet that has the wanted headings, wherever it stands among the others. */
export async function readWorkbookGrid(bytes: Buffer, layout: PlainLayout): Promise<Grid> {
  const workbook = await checkedWorkbook(bytes)
    .then(readWorkbook)
    .catch(async (error: unknown) => {
      throw error instanceof Refusal ? error : await unreadable(bytes)
    })
  const sheets = workbook.map(({ sheet, data }) => {
    const rows = data as Cell[][]
    return { name: sheet, rows, header: findHeader(rows, layout) }
  })
  const usable = sheets.filter(
    ({ rows, header }) => header.problems.length === 0 && rows.length > header.line
  )
  if (usable.length > 1) {
    const names = usable.map(({ name }) => `"${name}"`).join(' and ')
    throw new Refusal('file_refused', `The sheets ${names} have these columns. Save each apart.`)
  }
  const sheet = usable[0] ?? bestOf(sheets)
  if (!sheet) throw await unreadable(bytes)
  return { rows: sheet.rows, header: sheet.header, separator: null, problems: [] }
}
