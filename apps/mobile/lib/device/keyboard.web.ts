// A browser makes room for its own keyboard, and the focus must stay where it is.

export const dismissKeyboard = (): void => undefined
export const isKeyboardShown = (): boolean => false
export const watchKeyboard = (): (() => void) => () => undefined
