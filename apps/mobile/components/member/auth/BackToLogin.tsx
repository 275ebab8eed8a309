import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui'

export function goToLogin(): void {
  router.dismissTo('/login')
}

export function BackToLogin(): ReactElement {
  return <Button variant="quiet" label="Back to sign in" onPress={goToLogin} />
}
