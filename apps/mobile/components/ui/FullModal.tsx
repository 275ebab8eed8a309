import type { ReactElement } from 'react'
import { Modal, type ModalProps } from 'react-native'

/** A see-through layer over the whole window, system bars included, in either orientation. */
export function FullModal(props: ModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  )
}
