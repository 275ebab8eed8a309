/** Blank and null are alike, and a field that is left out has not changed. */
export function changedFields<Values extends object>(
  before: object,
  after: Values
): Partial<Values> {
  const earlier = new Map(Object.entries(before))
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== undefined && (value ?? '') !== (earlier.get(name) ?? '')
  )
  return Object.fromEntries(changed) as Partial<Values>
}
