const LONGEST_INITIALS = 4

/** "TD-" for Thrift Deposit: what numbers a scheme's accounts until the office gives it a prefix. */
export function initialsPrefix(schemeName: string): string {
  const initials = schemeName.match(/(?<![\p{L}\p{M}\p{N}'’])[\p{L}\p{N}]/gu) ?? []
  return `${initials.slice(0, LONGEST_INITIALS).join('').toUpperCase()}-`
}
