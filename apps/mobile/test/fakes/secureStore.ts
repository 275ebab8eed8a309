export const secrets = new Map<string, string>()

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

export const getItemAsync = async (key: string) => secrets.get(key) ?? null
export const deleteItemAsync = async (key: string) => void secrets.delete(key)

export async function setItemAsync(key: string, value: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key ${key}`)
  secrets.set(key, value)
}
