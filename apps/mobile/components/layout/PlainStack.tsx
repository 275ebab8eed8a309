import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { stackOptions } from './navigation'

/** The layout of a folder whose screens simply open over one another. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={stackOptions} />
}
