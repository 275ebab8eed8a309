import { router, useIsFocused } from 'expo-router'
import { createContext, use, useEffect, useRef } from 'react'
import { usePlace } from '@/store/place'
import { useBreakpoint } from './useBreakpoint'
import { useTextScale } from './useTextScale'

export interface Pane {
  side: 'list' | 'detail'
  /** The list's own address. */
  base: string
  /** Whether list and detail are side by side. */
  split: boolean
  open: (href: string) => void
  /** A list with nothing to open takes the whole width, so that no blank pane is beside it. */
  setEmpty: (empty: boolean) => void
}

export const PaneContext = createContext<Pane | null>(null)
/** Apart from `Pane`, so that opening a detail does not draw every row of its list again. */
export const DetailOpenContext = createContext(false)
export const PaneWidthContext = createContext<number | null>(null)

export function usePane(): Pane | null {
  return use(PaneContext)
}

/** The width of the pane that this component is in; on a phone, the window's. */
export function usePaneWidth(): number {
  const { width } = useBreakpoint()
  return use(PaneWidthContext) ?? width
}

/** The pane's width for its text: half as much at 200%. */
export function useTextRoom(): number {
  return usePaneWidth() / useTextScale()
}

/** On the smallest phones and in a tablet's list, icons would push amounts and buttons down. */
export function useSlimPane(): boolean {
  return usePaneWidth() < 350
}

/** With less room than this, large text needs the place of whatever only decorates it. */
export function useRoomForIcon(): boolean {
  return useTextRoom() >= 220
}

/** The first part of an address, which names its tab. */
export function sectionOf(path: string): string {
  return path.split('/')[1] || 'index'
}

/** Opens an address: beside the list where called from a list pane, otherwise as a new screen. */
export function useOpen(): (href: string) => void {
  const pane = usePane()
  return (href) => {
    const here = sectionOf(usePlace.getState().pathname)
    // A detail of another section is told where Back should return to.
    const isAway = sectionOf(href) !== here && href.lastIndexOf('/') > 0
    if (pane?.side === 'list' && href.startsWith(`${pane.base}/`)) pane.open(href)
    else router.push(isAway ? { pathname: href, params: { from: here } } : href)
  }
}

interface OpenLink {
  opensBeside: boolean
  isOpen: boolean
  open: () => void
}

export function useOpenLink(href: string | undefined): OpenLink {
  const pane = usePane()
  const open = useOpen()
  const opensBeside = pane?.side === 'list' && pane.split && href !== undefined
  return {
    opensBeside,
    isOpen: usePlace(({ pathname }) => opensBeside && `${pathname}/`.startsWith(`${href}/`)),
    open: () => href !== undefined && usePlace.getState().pathname !== href && open(href),
  }
}

/**
 * In two panes, opens a list's first item while nothing else is open. Once a detail has closed it
 * waits for the list to be `settled`, since the first item may be the one just deleted.
 */
export function useOpenFirst(href: string | undefined, settled = true): void {
  const pane = usePane()
  const opensBeside = pane?.side === 'list' && pane.split
  const atList = usePlace(({ pathname }) => opensBeside && pathname === pane.base)
  const focused = useIsFocused()
  const hadDetail = useRef(false)
  const detailOpen = opensBeside && use(DetailOpenContext)
  const vacant = !detailOpen && atList && focused
  useEffect(() => {
    hadDetail.current ||= detailOpen
    if (vacant && href !== undefined && (settled || !hadDetail.current)) router.replace(href)
  }, [vacant, detailOpen, href, settled])

  const setEmpty = pane?.side === 'list' ? pane.setEmpty : undefined
  useEffect(() => {
    if (settled || href !== undefined) setEmpty?.(href === undefined)
  }, [setEmpty, href, settled])
}
