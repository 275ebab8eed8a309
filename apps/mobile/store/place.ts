import { create } from 'zustand'

/**
 * The address on screen. The router's own `usePathname` draws its caller again at every step, which
 * is too much for rows: those of every screen that is still mounted would be drawn again.
 */
export const usePlace = create(() => ({ pathname: '/' }))
