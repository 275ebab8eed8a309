import { limits } from '@coop/contracts'
import { zipSync } from 'fflate'
import { fromBufferPromise } from 'yauzl'
import { Refusal } from '../../platform/refusal'
import { tooManyRows } from './grid'
import { TITLE_ROWS } from './header'
import { asShown, cellStylesOf } from './shown-cells'

const BOOK = 'xl/workbook.xml'
const PIECE_BYTES = 64 * 1024
const SHEET = /^xl\/worksheets\/[^/]+\.xml$/
const FILLED_ROW_END = /<\/(?:v|is)><\/c>(?:<c [^<>]*\/>)*<\/row>/g

function unpacksTooLarge(): Refusal {
  const most = limits.tableUnpackedBytes / 2 ** 20
  return new Refusal('too_large', `A workbook can unpack to at most ${most} MB. Split it up.`)
}

/** Sizes are summed before anything is unpacked, and yauzl stops a part that outgrows its own. */
async function unpack(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await fromBufferPromise(bytes)
  const entries = []
  let size = 0
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize
    if (size > limits.tableUnpackedBytes) throw unpacksTooLarge()
    if (/\.(xml|rels)$/.test(entry.fileName)) entries.push(entry)
  }
  const parts: Record<string, Buffer> = {}
  for (const entry of entries) {
    // Filled in place, since joining pieces would hold the largest sheet several times over.
    const part = Buffer.alloc(entry.uncompressedSize)
    let filled = 0
    for await (const piece of await zip.openReadStreamPromise(entry)) {
      filled += (piece as Buffer).copy(part, filled)
    }
    parts[entry.fileName] = part
  }
  return parts
}

/** It goes through some rows at a time, since a sheet as one string would double its memory. */
function checkedSheet(sheet: Buffer, styles: ReturnType<typeof cellStylesOf>): Buffer {
  const pieces: Buffer[] = []
  let [filledRows, changed] = [0, false]
  for (let start = 0, end = 0; start < sheet.length; start = end) {
    const nextRow = sheet.indexOf('<row ', start + PIECE_BYTES)
    end = nextRow < 0 ? sheet.length : nextRow
    const text = sheet.toString('latin1', start, end)
    filledRows += text.match(FILLED_ROW_END)?.length ?? 0
    if (filledRows > limits.tableRows + TITLE_ROWS) throw tooManyRows()
    const shown = asShown(text, styles)
    changed ||= shown !== text
    pieces.push(shown === text ? sheet.subarray(start, end) : Buffer.from(shown, 'latin1'))
  }
  return changed ? Buffer.concat(pieces) : sheet
}

/** The workbook within its limits, and with each cell holding what its author saw. */
export async function checkedWorkbook(bytes: Buffer): Promise<Uint8Array> {
  const parts = await unpack(bytes)
  const styles = cellStylesOf(parts['xl/styles.xml']?.toString('latin1') ?? '')
  // The parser knows only Excel's spelling, and would put LibreOffice's dates four years early.
  const book = parts[BOOK]?.toString() ?? ''
  parts[BOOK] = Buffer.from(book.replace('date1904="true"', 'date1904="1"'))
  for (const [name, part] of Object.entries(parts)) {
    if (SHEET.test(name)) parts[name] = checkedSheet(part, styles)
  }
  return zipSync(parts, { level: 0 })
}
