import { createCipheriv, createDecipheriv, randomBytes, randomFillSync } from 'node:crypto'
import { Platform } from 'react-native'

// Real AES-GCM behind expo-crypto's interface, in its layout: nonce, ciphertext, tag.

const NONCE_BYTES = 12
const TAG_BYTES = 16

export const getRandomValues = (bytes: Uint8Array) => randomFillSync(bytes)

export const AESEncryptionKey = {
  import: async (text: string, encoding: 'hex' | 'base64') => Buffer.from(text, encoding),
}

export const AESSealedData = {
  fromCombined(combined: Uint8Array | string) {
    if (typeof combined === 'string') throw new Error('The Android module takes only bytes')
    return Buffer.from(combined)
  },
}

export async function aesEncryptAsync(plain: Uint8Array, key: Buffer) {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv('aes-256-gcm', key, nonce)
  const sealed = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()])
  return { combined: async (encoding: 'base64') => sealed.toString(encoding) }
}

export async function aesDecryptAsync(sealed: Buffer, key: Buffer) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES))
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES))
  const body = sealed.subarray(NONCE_BYTES, -TAG_BYTES)
  // The Android module returns its whole buffer, which older systems size to hold the tag too.
  const spare = Buffer.alloc(Platform.OS === 'android' ? TAG_BYTES : 0)
  return new Uint8Array(Buffer.concat([decipher.update(body), decipher.final(), spare]))
}
