import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { SignInName } from '@coop/contracts'
import { Button } from '@/components/ui'
import { carryName } from '@/store/session'

/** Sign in starts afresh, with this name and no password. */
export function goToLogin({ societyCode, username }: SignInName): void {
  carryName({ societyCode, username })
  router.dismissTo('/login')
}

export function BackToLogin({ getName }: { getName: () => SignInName }): ReactElement {
  return <Button variant="quiet" label="Back to sign in" onPress={() => goToLogin(getName())} />
}
