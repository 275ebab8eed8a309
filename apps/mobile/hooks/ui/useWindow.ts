import { createContext, use } from 'react'
import { Dimensions, type ScaledSize } from 'react-native'

/** The root layout follows the window for everyone, so that no row or text listens for itself. */
export const WindowContext = createContext(Dimensions.get('window'))

export function useWindow(): ScaledSize {
  return use(WindowContext)
}
