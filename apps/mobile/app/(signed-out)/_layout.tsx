import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { stackOptions } from '@/components/layout/navigation'

export default function SignedOutLayout(): ReactElement {
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="login" />
    </Stack>
  )
}
