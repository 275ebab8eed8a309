import type { ViewProps } from 'react-native'

/** A phone's own navigation puts a screen reader back in its place. */
export function useReturnFocus(): Pick<ViewProps, 'onFocus'> {
  return {}
}
