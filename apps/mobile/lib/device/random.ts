import { getRandomValues } from 'expo-crypto'

export function randomHex(byteCount: number): string {
  const bytes = getRandomValues(new Uint8Array(byteCount))
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')
}

export function randomId(): string {
  return randomHex(16)
}
