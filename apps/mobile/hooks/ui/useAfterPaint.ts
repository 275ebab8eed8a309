import { startTransition, useEffect, useState } from 'react'

/** False until a first frame is on screen, so that what is waited for is drawn before the rest. */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false)
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)))
    return () => cancelAnimationFrame(frame)
  }, [])
  return painted
}
