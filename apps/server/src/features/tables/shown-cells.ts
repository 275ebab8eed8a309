import { UNCOMPUTED_FORMULA } from '@coop/domain'

// Left alone, the parser reads a failed or uncomputed formula as an empty cell, and 0073 as 73.

/** The text that a cell's style makes of its number, or null where the number says the same. */
type Show = (number: string) => string | null
export type CellStyles = (Show | undefined)[]

const STYLED_NUMBER =
  /<c r="(\w+)"(?: t="n")? s="(\d+)"(?: t="n")?>(?:<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?<v>([\d.]+)<\/v>/g
const BARE_FORMULA =
  /<c r="(\w+)"(?![^<>]* t="str")[^<>]*><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?(?=<\/c>)/g
/** Quoted text, an escaped character, a digit's place, or a mark that stands for itself. */
const FORMAT_PIECE = /"[^"]*"|\\[^&]|[0 /-]/g

const textCell = (at: string, text: string): string => `<c r="${at}" t="str"><v>${text}</v>`

/** A format such as "TD-"0000, whose zeros take the number's digits from the right. */
function filledIn(pieces: string[], whole: string): string {
  const places = pieces.filter((piece) => piece === '0').length
  const padded = whole.padStart(places, '0')
  const spare = padded.length - places + 1
  const digits = [padded.slice(0, spare), ...padded.slice(spare)]
  return pieces
    .map((piece) => (piece === '0' ? digits.shift() : piece.replace(/^["\\]|"$/g, '')))
    .join('')
}

function showOf(format: string): Show | undefined {
  // Accounting programs save a debit balance as a positive number, with "Dr" only in its format.
  if (/^[^;]*"\s*dr\.?"$/i.test(format)) return (number) => (+number ? `${number} Dr` : null)
  const pieces = format.match(FORMAT_PIECE) ?? []
  if (pieces.join('') !== format || !format.includes('00')) return undefined
  return (number) => {
    const whole = /^(\d+)(\.0+)?$/.exec(number)?.[1]
    const shown = whole && filledIn(pieces, whole)
    return shown && shown !== whole ? shown : null
  }
}

export function cellStylesOf(styles: string): CellStyles {
  const idOf = (tag: string): string | undefined => /numFmtId="(\d+)"/.exec(tag)?.[1]
  const shows = new Map<string | undefined, Show | undefined>()
  for (const [tag] of styles.matchAll(/<numFmt [^<>]*>/g)) {
    const format = /formatCode="([^"]{1,255})"/.exec(tag)?.[1] ?? ''
    shows.set(idOf(tag), showOf(format.replaceAll('&quot;', '"')))
  }
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'))
  return [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].map(([tag]) => shows.get(idOf(tag)))
}

/** A sheet's XML with each cell holding what its author saw. */
export function asShown(sheet: string, styles: CellStyles): string {
  let shown = sheet.replaceAll(' t="e"', ' t="str"')
  if (shown.includes('</f>'))
    shown = shown.replace(BARE_FORMULA, textCell('$1', UNCOMPUTED_FORMULA))
  if (!styles.some(Boolean)) return shown
  return shown.replace(STYLED_NUMBER, (cell, at: string, style: string, number: string) => {
    const text = styles[Number(style)]?.(number)
    return text ? textCell(at, text) : cell
  })
}
