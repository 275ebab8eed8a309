/** Sending only these keeps a form that was open for long from undoing someone else's edit. */
export function changedFields<Values extends object>(
  before: Partial<Record<keyof Values, unknown>> | undefined,
  after: Values
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([name, value]) => (value ?? '') !== (before?.[name as keyof Values] ?? '')
  )
  return Object.fromEntries(changed) as Partial<Values>
}
