import type { ReactElement } from 'react'
import { WorkCard, type WorkCardProps } from './WorkCard'

interface UploadProgressProps extends WorkCardProps {
  /** How much of the file has been sent, from 0 to 1. */
  fraction: number
}

/** The file going up, and then what the server does with it. */
export function UploadProgress({ fraction, ...afterwards }: UploadProgressProps): ReactElement {
  const work = { share: fraction, count: `${Math.floor(fraction * 100)}%` }
  return <WorkCard {...(fraction < 1 ? { label: 'Sending the file…', work } : afterwards)} />
}
