import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

const TAG_BYTES = 16

export interface Cipher {
  /** For text with no NUL in it, such as JSON. */
  seal: (text: string) => Promise<string>
  /** Rejects if the text was changed, or sealed under another key. */
  open: (sealed: string) => Promise<string>
}

/** AES-256-GCM, with a fresh nonce for each text. */
export function createCipher(hexKey: string): Cipher {
  const key = (): Promise<AESEncryptionKey> => AESEncryptionKey.import(hexKey, 'hex')
  return {
    seal: async (text) => {
      const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await key())
      return sealed.combined('base64')
    },
    open: async (sealed) => {
      // The types allow base64 here, but the Android module takes only bytes.
      const combined = Uint8Array.from(atob(sealed), (character) => character.charCodeAt(0))
      const bytes = await aesDecryptAsync(AESSealedData.fromCombined(combined), await key())
      // Older versions of Android leave zeros after the text, where the tag was.
      const end = bytes.indexOf(0, -TAG_BYTES)
      return new TextDecoder().decode(end < 0 ? bytes : bytes.subarray(0, end))
    },
  }
}
