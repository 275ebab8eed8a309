import { useWindow } from './useWindow'

const WIDE_FROM = 720

/** Width decides, not the device, so rotation and split screen work. Wide has a rail and two panes. */
export function useBreakpoint(): { isWide: boolean; width: number } {
  const { width } = useWindow()
  return { isWide: width >= WIDE_FROM, width }
}
