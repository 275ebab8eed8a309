import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

const TAG_BYTES = 16

export interface Cipher {
  /** For text with no NUL in it, such as JSON. */
  seal: (text: string) => Promise<string>
  /** Rejects if the text was changed, or sealed under another key. */
  open: (sealed: string) => Promise<string>
}

/** The balance waits for this at every start, and `Uint8Array.from` is many times slower. */
function bytesOf(base64: string): Uint8Array {
  const text = atob(base64)
  const bytes = new Uint8Array(text.length)
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at)
  return bytes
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
      const bytes = await aesDecryptAsync(AESSealedData.fromCombined(bytesOf(sealed)), await key())
      // Older versions of Android leave zeros after the text, where the tag was.
      const end = bytes.indexOf(0, -TAG_BYTES)
      return new TextDecoder().decode(end < 0 ? bytes : bytes.subarray(0, end))
    },
  }
}
