import { groupBy } from './collections'

/** The form in which codes, usernames, numbers and searches are compared. */
export function fold(text: string): string {
  return text.trim().normalize('NFKC').toLowerCase()
}

/** What identifies a name, such as a scheme's, whatever its letter case and spacing. */
export function nameKeyOf(name: string): string {
  return fold(name).replace(/\s+/g, '')
}

// Accents only. The marks of Indian scripts are vowels, and lie outside this range.
const ACCENTS = /[\u0300-\u036f]/g

/** What a search looks through: "Zoë" is "zoe". A line break keeps a match within one field. */
export function searchTextOf(...fields: (string | null | undefined)[]): string {
  return fold(fields.filter(Boolean).join('\n')).normalize('NFD').replace(ACCENTS, '').normalize()
}

/** The words of a search, in the form of `searchTextOf`. */
export function searchWords(search: string | undefined): string[] {
  return searchTextOf(search).split(/\s+/).filter(Boolean)
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',')
}

/** "1 row", "3,000 rows". */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`
}

/**
 * What a membership or account number is looked up and sorted by. Letter case is ignored, "9"
 * sorts before "10", and "0073" still differs from "73".
 */
export function numberKeyOf(number: string): string {
  const folded = fold(number)
  const sortable = folded.replace(/\d+/g, (digits) => {
    const value = digits.replace(/^0+/, '')
    return String(value.length).padStart(2, '0') + value
  })
  return `${sortable}\t${folded}`
}

/** Continues the longest run of numbers that start alike: "M-0099" is followed by "M-0100". */
export function nextNumberAfter(numbers: readonly string[]): string | null {
  const parts = numbers.flatMap((number) => {
    const [, start = '', digits] = /^(.*?)(\d+)$/.exec(number) ?? []
    return digits ? { start, digits } : []
  })
  const runs = [...groupBy(parts, ({ start }) => fold(start)).values()]
  const [longest] = runs.sort((left, right) => right.length - left.length)
  if (!longest) return null
  const { start, digits } = longest.reduce((last, part) =>
    BigInt(part.digits) > BigInt(last.digits) ? part : last
  )
  return start + String(BigInt(digits) + 1n).padStart(digits.length, '0')
}

const MAX_FILE_STEM = 60

/** A name that every system can store: no folders, no hidden or direction-changing characters. */
export function safeFileName(stem: string, extension: string): string {
  const words = stem.replace(/[\s\p{Cc}\p{Cf}\p{Cs}\\/:*?"<>|%#[\]^`{}]+/gu, ' ')
  const short = Array.from(words.replace(/^[ .]+/, ''))
    .slice(0, MAX_FILE_STEM)
    .join('')
  return `${short.replace(/[ .]+$/, '') || 'File'}.${extension}`
}
