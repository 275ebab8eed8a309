interface KeyPress {
  key: string
  preventDefault: () => void
}

/** In a browser Space presses only buttons. This gives it to radios, tabs and switches too. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown: (event: KeyPress): void => {
      if (event.key !== ' ') return
      event.preventDefault()
      press()
    },
  }
}
