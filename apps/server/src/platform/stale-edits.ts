import type { Values } from '@coop/contracts'
import { Refusal } from './refusal'

const ADVICE = 'after you opened this form. Save again to keep your own version.'

/** For a field whose value would mean nothing if quoted: what has happened to it. */
type Wording<Item> = Partial<Record<keyof Item, string>>

function messageFor(value: unknown, wording?: string): string {
  if (wording) return `${wording} ${ADVICE}`
  return value === null
    ? `This was cleared ${ADVICE}`
    : `This was changed ${ADVICE} It now reads: “${String(value)}”`
}

/**
 * Refuses an edit if a field is no longer as its author saw it. A field that the edit would leave
 * as it is now is no conflict, so an edit whose reply was lost can be sent again.
 */
export function refuseIfStale<Item extends object>(
  { seen = {}, ...changes }: { seen?: Values },
  { before, after }: { before: Item; after: Item },
  wording: Wording<Item> = {}
): void {
  const stale = (Object.entries(before) as [keyof Item & string, Values[string]][]).filter(
    ([name, value]) =>
      name in seen && value !== seen[name] && !(name in changes && value === after[name])
  )
  if (stale.length === 0) return
  throw new Refusal('stale_version', `This was changed ${ADVICE}`, {
    fields: Object.fromEntries(
      stale.map(([name, value]) => [name, messageFor(value, wording[name])])
    ),
    current: Object.fromEntries(stale),
  })
}
