import { createContext, use, useEffect, type ReactElement } from 'react'
import { Modal, Platform, View, type ModalProps } from 'react-native'
import { dismissKeyboard } from '@/lib/device/keyboard'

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

/** True at the root of a sheet, where a layer can fill the window without a modal of its own. */
export const SheetRootContext = createContext(false)

/** Over everything. iOS can leave a modal stuck when it closes together with one above it. */
export function TopLayer(props: ModalProps): ReactElement {
  const inline = use(SheetRootContext) && Platform.OS !== 'web'
  // With a field still in focus, the first tap on the layer would only close the keyboard.
  useEffect(dismissKeyboard, [])
  if (!inline) return <FullModal {...props} />
  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      {props.children}
    </View>
  )
}
