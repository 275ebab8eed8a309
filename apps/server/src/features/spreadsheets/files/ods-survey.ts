import { tooManyCells } from './tab'

const HIDDEN_ROW = /<table:table-row [^<>]*table:visibility="(collapse|filter)"/
/** A row's tag, or that of a cell with something in it. */
const ROW_OR_CELL = /<table:(?:(table-row)|(?:covered-)?table-cell)(?: [^<>]*)?(?<!\/)>/g
const REPEATS = /number-(?:rows|columns)-repeated="(\d+)"/
const LONGEST_TAG = 10_000
const MOST_CELLS = 3_000_000

/**
 * Finds what SheetJS does not tell of an .ods file: whether it hides rows. It also counts the cells,
 * since one tag can stand for a billion of them, and SheetJS would make every one.
 */
export async function surveyOds(content: AsyncIterable<Buffer>): Promise<{ hidesRows: boolean }> {
  let [hidesRows, unfinished, rows, cells] = [false, '', 1, 0]
  for await (const piece of content) {
    const text = unfinished + piece.toString('latin1')
    const lastTag = text.slice(text.lastIndexOf('<'))
    unfinished = lastTag.includes('>') ? '' : lastTag.slice(0, LONGEST_TAG)
    hidesRows ||= HIDDEN_ROW.test(text)
    for (const [tag, isRow] of text.matchAll(ROW_OR_CELL)) {
      const times = Number(REPEATS.exec(tag)?.[1] ?? 1)
      if (isRow) rows = times
      else cells += rows * times
    }
    if (cells > MOST_CELLS) throw tooManyCells()
  }
  return { hidesRows }
}
