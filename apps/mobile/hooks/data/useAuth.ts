import { ApiError } from '@coop/client'
import type {
  Login,
  NewSociety,
  PasswordChange,
  PasswordReset,
  Registration,
  SignInName,
} from '@coop/contracts'
import { isRefusal } from '@/lib/errors'
import { endSession, rememberSocietyCode, startSession, type SignOutReason } from '@/store/session'
import { api } from './api'

export async function signIn(body: Login): Promise<void> {
  await startSession(await api.auth.login({ body }))
}

/** Does not wait for the server, so it works offline. The token is then just forgotten. */
export function signOut(reason: SignOutReason = 'chosen'): Promise<void> {
  api.auth.logout().catch(() => undefined)
  return endSession(reason)
}

export async function register(body: Registration): Promise<'registered' | 'needsCode'> {
  try {
    await api.auth.register({ body })
  } catch (error) {
    const needsCode = error instanceof ApiError && error.code === 'activation_code_required'
    if (needsCode) return 'needsCode'
    throw error
  }
  rememberSocietyCode(body.societyCode.toUpperCase())
  return 'registered'
}

export function requestResetCode(body: SignInName): Promise<void> {
  return api.auth.forgot({ body })
}

export async function resetPassword(body: PasswordReset): Promise<void> {
  await api.auth.reset({ body })
  rememberSocietyCode(body.societyCode.toUpperCase())
}

export function changePassword(body: PasswordChange): Promise<void> {
  return api.auth.changePassword({ body })
}

export async function setUpSociety(society: NewSociety, token: string): Promise<void> {
  const { code: societyCode, adminUsername: username, adminPassword: password } = society
  const enter = (): Promise<void> => signIn({ societyCode, username, password })
  await api.societies.setUp({ body: { ...society, token } }).then(enter, (error: unknown) => {
    if (!isRefusal(error, 'forbidden')) throw error
    // An earlier try that got no answer may have made the society.
    return enter().catch(() => Promise.reject(error))
  })
}
