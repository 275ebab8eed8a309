import * as XLSX from '@e965/xlsx'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'

// Tables for tests and benchmarks.

/** `xml` is the rest of a cell's tag and its content, as in ` t="e"><v>#N/A</v>`. */
export type SheetCell = string | number | Date | null | { xml: string }

export const paddedCell = (number: number) => ({ xml: ` s="2"><v>${number}</v>` })

const SCHEMAS = 'http://schemas.openxmlformats.org'
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml'
/** The cell styles from 2 on. */
const FORMATS = ['0000', '&quot;TD-&quot;00\\/00', '&quot;&quot;0.00&quot; Dr&quot;']
const eachFormat = (xml: (id: number, code: string) => string) =>
  FORMATS.map((code, at) => xml(164 + at, code)).join('')
const STYLES =
  `<styleSheet><numFmts>${eachFormat((id, code) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`)}` +
  '</numFmts><fills><fill><patternFill patternType="none"/></fill></fills>' +
  '<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/>' +
  `${eachFormat((id) => `<xf numFmtId="${id}"/>`)}</cellXfs></styleSheet>`

function cellXml(cell: Exclude<SheetCell, null>) {
  if (typeof cell === 'number') return `><v>${cell}</v>`
  if (cell instanceof Date) return ` s="1"><v>${cell.getTime() / 86_400_000 + 25_569}</v>`
  if (typeof cell !== 'string') return cell.xml
  return ` t="inlineStr"><is><t>${cell.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</t></is>`
}

function sheetXml(rows: SheetCell[][]) {
  const lines = rows.map((cells, row) => {
    const xml = cells.map((cell, at) =>
      cell === null ? '' : `<c r="${String.fromCharCode(65 + at)}${row + 1}"${cellXml(cell)}</c>`
    )
    return `<row r="${row + 1}">${xml.join('')}</row>`
  })
  return `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`
}

/** The least .xlsx file that holds these sheets. */
export function workbookOf(...sheets: SheetCell[][][]) {
  const each = (xml: (no: number) => string) => sheets.map((_, at) => xml(at + 1)).join('')
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">${[
      `<Override PartName="/xl/workbook.xml" ContentType="${TYPES}.sheet.main+xml"/>`,
      `<Override PartName="/xl/styles.xml" ContentType="${TYPES}.styles+xml"/>`,
    ].join('')}</Types>`,
    'xl/workbook.xml': `<workbook xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}"><sheets>${each(
      (no) => `<sheet name="Sheet${no}" sheetId="${no}" r:id="s${no}"/>`
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (no) =>
        `<Relationship Id="s${no}" Type="${RELATIONS}/worksheet" Target="worksheets/${no}.xml"/>`
    )}</Relationships>`,
    'xl/styles.xml': STYLES,
    ...Object.fromEntries(
      sheets.map((rows, at) => [`xl/worksheets/${at + 1}.xml`, sheetXml(rows)])
    ),
  }
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)] as const)
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }))
}

export function withPart(workbook: Buffer, name: string, change: (xml: string) => string) {
  const parts = unzipSync(workbook)
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]!))) }))
}

/** With something in the very last cell of its first sheet. */
export const withStrayCell = (workbook: Buffer) =>
  withPart(workbook, 'xl/worksheets/1.xml', (xml) =>
    xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&')
  )

/** A workbook whose directory claims that its sheet unpacks to this many bytes. */
export function claimingSize(workbook: Buffer, bytes: number) {
  const copy = Buffer.from(workbook)
  copy.writeUInt32LE(bytes, copy.lastIndexOf('PK\x01\x02') + 24)
  return copy
}

type Sheet = (string | number | Date | null | XLSX.CellObject)[][]

/** A workbook in any format that SheetJS writes. `shape` may merge or hide cells in its first tab. */
export function bookOf(
  tabs: Record<string, Sheet>,
  bookType: XLSX.BookType = 'xlsx',
  shape: Partial<XLSX.WorkSheet> = {}
): Buffer {
  const book = XLSX.utils.book_new()
  Object.entries(tabs).forEach(([name, rows], index) => {
    const sheet = XLSX.utils.aoa_to_sheet(rows, { UTC: true })
    XLSX.utils.book_append_sheet(book, index === 0 ? { ...sheet, ...shape } : sheet, name)
  })
  return XLSX.write(book, { type: 'buffer', bookType })
}
