import { useRef, useState } from 'react'
import { toast } from '@/components/ui'
import { useWrite } from '@/hooks/data/useWrite'
import { useFormat } from '@/hooks/ui/useFormat'
import { randomId } from '@/lib/device/random'
import { nameOf, postSlip, type Slip, type TypedSlip } from './slips'

export interface Pile {
  /** In the order in which they were typed. */
  slips: Slip[]
  add: (typed: TypedSlip) => void
  /** Sends it again. If it was stopped by a doubt, this is the office's yes. */
  retry: (slip: Slip) => void
  remove: (slip: Slip) => void
}

/** Slips are taken at once and posted one at a time, so typing never waits for the server. */
export function usePile(): Pile {
  const format = useFormat()
  const [slips, setSlips] = useState<Slip[]>([])
  const lastInLine = useRef<Promise<void>>(undefined)
  const { save } = useWrite((slip: Slip) => postSlip(slip, format))

  const replace = (slip: Slip): void =>
    setSlips((all) => all.map((each) => (each.id === slip.id ? slip : each)))
  const send = (slip: Slip): void => {
    const before = lastInLine.current
    lastInLine.current = (async () => {
      await before
      const done = await save(slip)
      replace(done)
      if (done.outcome.state !== 'posted') toast(`Check ${nameOf(slip)}`, 'error')
    })()
  }

  return {
    slips,
    add: (typed) => {
      const outcome = { state: 'waiting' } as const
      const slip: Slip = { ...typed, id: randomId(), agreed: [], wasSent: false, outcome }
      setSlips((all) => [...all, slip])
      send(slip)
    },
    retry: (slip) => {
      const doubt = slip.outcome.state === 'stopped' ? slip.outcome.doubt : undefined
      const agreed = doubt ? [...slip.agreed, doubt] : slip.agreed
      replace({ ...slip, agreed, outcome: { state: 'waiting' } })
      send({ ...slip, agreed })
    },
    remove: ({ id }) => setSlips((all) => all.filter((each) => each.id !== id)),
  }
}
