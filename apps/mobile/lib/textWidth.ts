const LETTER_EM = 0.65
const NARROW_LETTERS = /[.,'filrtj]/g
/** Anything longer is an address or a reference, which may as well break. */
const LONGEST_WORD = 24

/** About how wide a text is in Inter, in multiples of its font size. It errs on the wide side. */
export function widthInEms(text: string): number {
  return (text.length - (text.match(NARROW_LETTERS)?.length ?? 0) * 0.45) * LETTER_EM
}

export function widestWord(text: string): number {
  const words = text.split(/[ \n-]/).filter((word) => word.length <= LONGEST_WORD)
  return Math.max(0, ...words.map(widthInEms))
}
