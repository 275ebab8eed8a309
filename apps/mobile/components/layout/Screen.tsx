import type { ReactElement } from 'react'
import { BackButton } from './BackButton'
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame'

interface ScreenProps extends Omit<ScreenFrameProps, 'leading'> {
  /** The parent's address. Back goes there when a deep link left nothing to go back to. */
  back?: string
}

export function Screen({ back, ...frame }: ScreenProps): ReactElement {
  return <ScreenFrame {...frame} leading={back !== undefined && <BackButton parent={back} />} />
}
