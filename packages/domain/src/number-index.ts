import { fold } from './text'

/** What is left of a number once a spreadsheet has eaten its zeros or a typist its punctuation. */
function looseKeysOf(number: string): string[] {
  const withoutZeros = (text: string): string => text.replace(/(?<!\d)0+(?=\d)/g, '')
  const withoutMarks = (text: string): string => text.replace(/[^\p{L}\p{M}\p{N}]/gu, '')
  const folded = fold(number)
  return [withoutMarks(withoutZeros(folded)), withoutZeros(withoutMarks(folded))]
}

/** Whether two different numbers differ only in leading zeros or punctuation. */
export function isNearMiss(given: string, known: string): boolean {
  const keys = looseKeysOf(known)
  return fold(given) !== fold(known) && looseKeysOf(given).some((key) => keys.includes(key))
}

export function nearMissHint(given: string, known: string): string {
  const lostZeros = fold(known).replace(/^0+/, '') === fold(given)
  const remedy = ' A spreadsheet drops leading zeros unless the column is formatted as text.'
  return `Did you mean ${known}?${lostZeros ? remedy : ''}`
}

/** Members or accounts by their number, with a suggestion for a number that is nearly right. */
export class NumberIndex<Item> {
  readonly #items = new Map<string, Item>()
  readonly #numbers = new Map<string, string>()

  add(number: string, item: Item): void {
    this.#items.set(fold(number), item)
    for (const key of looseKeysOf(number)) this.#numbers.set(key, number)
  }

  get(number: string): Item | undefined {
    return this.#items.get(fold(number))
  }

  values(): Iterable<Item> {
    return this.#items.values()
  }

  nearMiss(number: string): string | undefined {
    return looseKeysOf(number)
      .map((key) => this.#numbers.get(key))
      .find((known) => known !== undefined)
  }

  /** "No member has the number 73. Did you mean 0073? …" */
  explainUnknown(number: string, noun: string): string {
    const known = this.nearMiss(number)
    return `No ${noun} has the number ${number}.${known ? ` ${nearMissHint(number, known)}` : ''}`
  }
}
