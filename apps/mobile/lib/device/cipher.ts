import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

export interface Cipher {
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
      return new TextDecoder().decode(bytes)
    },
  }
}
