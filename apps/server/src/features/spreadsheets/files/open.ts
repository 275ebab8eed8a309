import { finished } from 'node:stream/promises'
import { limits } from '@coop/contracts'
import { fromBufferPromise } from 'yauzl'
import { Refusal } from '../../../platform/refusal'
import { surveyOds } from './ods-survey'
import { unreadable, type Tab } from './tab'
import { decodeText, readText } from './text-file'
import { readWorkbook } from './workbook'

const ZIP = '504b0304'
/** An .xls file, or the bare stream that older programs write under that name. */
const OLD_EXCEL = /^(d0cf11e0|090[0248]..00)/
const MARKUP = /^\s*<(!doctype|\?xml|html|head|meta|body|style|div|table)\b/i
const FIRST_CHARACTERS = 300

/**
 * Refuses a zip that unpacks past the limit: the sizes are summed first, and yauzl stops a part
 * that outgrows its own.
 */
async function inspectZip(bytes: Buffer): Promise<{ isOds: boolean; hidesRows: boolean }> {
  const zip = await fromBufferPromise(bytes)
  const entries = []
  for await (const entry of zip.eachEntry()) entries.push(entry)
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > limits.tableUnpackedBytes) {
    const most = limits.tableUnpackedBytes / 2 ** 20
    throw new Refusal('too_large', `A workbook can unpack to at most ${most} MB. Split it up.`)
  }
  let ods = null
  for (const entry of entries) {
    const part = await zip.openReadStreamPromise(entry)
    if (entry.fileName === 'content.xml') ods = await surveyOds(part)
    else await finished(part.resume())
  }
  return { isOds: ods !== null, hidesRows: !!ods?.hidesRows }
}

async function tabsOf(
  bytes: Buffer,
  knownIn: (cells: string[]) => number,
  lastLine?: number
): Promise<Tab[] | null> {
  const start = bytes.toString('hex', 0, 4)
  if (OLD_EXCEL.test(start)) return readWorkbook(bytes, lastLine)
  if (start === ZIP) {
    const found = await inspectZip(bytes).catch((error: unknown) =>
      error instanceof Refusal ? Promise.reject(error) : null
    )
    const tabs = found && readWorkbook(bytes, lastLine, found.isOds)
    return tabs && tabs.map((tab) => ({ ...tab, hidesRows: found.hidesRows }))
  }
  const text = await decodeText(bytes)
  if (MARKUP.test(text)) return readWorkbook(text.trimStart(), lastLine)
  return text.startsWith('%PDF') || /^.*\0/.test(text.slice(0, FIRST_CHARACTERS))
    ? null
    : [readText(text, knownIn, lastLine)]
}

/** A file's tabs, judged by its content and never by its name. `knownIn` counts a row's headings. */
export async function openFile(
  bytes: Buffer,
  knownIn: (cells: string[]) => number,
  lastLine?: number
): Promise<Tab[]> {
  const tabs = bytes.length > 0 ? await tabsOf(bytes, knownIn, lastLine) : []
  if (!tabs) throw await unreadable(bytes)
  return tabs
}
