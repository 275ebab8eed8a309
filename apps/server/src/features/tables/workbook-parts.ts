import { limits } from '@coop/contracts'
import { zipSync } from 'fflate'
import { fromBufferPromise } from 'yauzl'
import { Refusal } from '../../platform/refusal'
import { tooManyRows } from './grid'
import { TITLE_ROWS } from './header'

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/
const FILLED_ROW_END = /<\/(?:v|is)><\/c>(?:<c [^<>]*\/>)*<\/row>/g
const STYLED_WHOLE_NUMBER = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g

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

/** For each cell style, how many digits its format pads a number to: 4 for "0000". */
function paddedWidths(styles: string): number[] {
  const widths = new Map<string | undefined, number>()
  for (const [format] of styles.matchAll(/<numFmt [^<>]*>/g)) {
    const zeros = /formatCode="(0{2,40})"/.exec(format)?.[1]
    if (zeros) widths.set(/numFmtId="(\d+)"/.exec(format)?.[1], zeros.length)
  }
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'))
  return [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].map(
    ([style]) => widths.get(/numFmtId="(\d+)"/.exec(style)?.[1]) ?? 0
  )
}

/** Left alone, the parser reads a failed formula as an empty cell, and 0073 as 73. */
function asShown(sheet: string, widths: number[]): string {
  const withErrors = sheet.replaceAll(' t="e"', ' t="str"')
  if (!widths.some(Boolean)) return withErrors
  return withErrors.replace(STYLED_WHOLE_NUMBER, (cell, at, style, digits: string) => {
    const shown = digits.padStart(widths[Number(style)] ?? 0, '0')
    return shown === digits ? cell : `<c r="${at}" t="str"><v>${shown}</v>`
  })
}

/** The workbook within its limits, and with each cell holding what its author saw. */
export async function checkedWorkbook(bytes: Buffer): Promise<Uint8Array> {
  const parts = await unpack(bytes)
  const widths = paddedWidths(parts['xl/styles.xml']?.toString() ?? '')
  for (const [name, part] of Object.entries(parts)) {
    if (!SHEET.test(name)) continue
    const sheet = part.toString('latin1')
    const filledRows = sheet.match(FILLED_ROW_END)?.length ?? 0
    if (filledRows > limits.tableRows + TITLE_ROWS) throw tooManyRows()
    const shown = asShown(sheet, widths)
    if (shown !== sheet) parts[name] = Buffer.from(shown, 'latin1')
  }
  return zipSync(parts, { level: 0 })
}
