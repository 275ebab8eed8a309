const USUAL_SIZE = 16

// Read once: asking for a style makes the browser work out the whole page's.
let scale: number | undefined

export function useTextScale(): number {
  return readScale()
}

function readScale(): number {
  scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE
  return scale
}
