import type { Ref } from 'react'
import type { View } from 'react-native'

/** On a phone a form's failure takes the place of the button just pressed, so it is in sight. */
export function useShowWhen(_message: string | undefined): Ref<View> {
  return null
}
