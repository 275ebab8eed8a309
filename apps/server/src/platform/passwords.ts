import { hash, verify } from '@node-rs/argon2'

// The same password may be typed with different Unicode forms on different keyboards.
const normalised = (password: string): string => password.normalize('NFKC')

/** Argon2id with the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password))
}

/** With no stored hash it does the same work, so that an unknown name takes the same time. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  if (stored) return verify(stored, normalised(password))
  await hashPassword(password)
  return false
}
