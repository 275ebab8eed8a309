import { getRandomValues } from 'expo-crypto'

export function randomHex(byteCount: number): string {
  const bytes = getRandomValues(new Uint8Array(byteCount))
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')
}

/** A UUID. `randomUUID` is missing from a page served over plain HTTP, as the demo can be. */
export function randomId(): string {
  return randomHex(15).replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-')
}
