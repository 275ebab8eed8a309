import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { coveredScene } from './Covered'
import { keptStackOptions } from './navigation'

/** The layout of a folder whose screens simply open over one another. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={keptStackOptions} screenLayout={coveredScene} />
}
