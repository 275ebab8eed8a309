import { useWindow } from './useWindow'

/** How much larger than usual the person has set their text: 2 for 200%. */
export function useTextScale(): number {
  return useWindow().fontScale
}
