import { useQuery } from '@tanstack/react-query'
import { ApiError } from '@coop/client'
import {
  limits,
  type Login,
  type NewSociety,
  type PasswordChange,
  type PasswordReset,
  type Registration,
  type SignInName,
} from '@coop/contracts'
import { isRefusal } from '@/lib/errors'
import { endSession, rememberSocietyCode, startSession, type SignOutReason } from '@/store/session'
import { api } from './api'

/** The wrong password that begins a lock comes with the time when the lock ends. */
function sayIfLockBegan(error: unknown): never {
  if (!(error instanceof ApiError) || !error.retryAt || error.code === 'locked') throw error
  const lock = `That was the fifth wrong try, so this account is locked for ${limits.lockMinutes} minutes.`
  throw new Error(`${error.message}. ${lock}`)
}

export async function signIn(body: Login): Promise<void> {
  await startSession(await api.auth.login({ body }).catch(sayIfLockBegan))
}

/** Does not wait for the server, so it works offline. The token is then just forgotten. */
export function signOut(reason: SignOutReason = 'chosen'): Promise<void> {
  api.auth.logout().catch(() => undefined)
  return endSession(reason)
}

// A form sends these with one key for all its tries, so a try after a lost reply succeeds too.

export async function register(
  body: Registration,
  idempotencyKey: string
): Promise<'registered' | 'needsCode'> {
  try {
    await api.auth.register({ body, idempotencyKey })
  } catch (error) {
    const needsCode = error instanceof ApiError && error.code === 'activation_code_required'
    if (needsCode) return 'needsCode'
    throw error
  }
  rememberSocietyCode(body.societyCode.toUpperCase())
  return 'registered'
}

export async function resetPassword(body: PasswordReset, idempotencyKey: string): Promise<void> {
  await api.auth.reset({ body, idempotencyKey })
  rememberSocietyCode(body.societyCode.toUpperCase())
}

export function changePassword(body: PasswordChange, idempotencyKey: string): Promise<void> {
  return api.auth.changePassword({ body, idempotencyKey }).catch(sayIfLockBegan)
}

export function requestResetCode(body: SignInName): Promise<void> {
  return api.auth.forgot({ body })
}

/** Undefined while it is being asked. If that fails, asking for a code is still worth a try. */
export function useSendsMail(): boolean | undefined {
  const options = useQuery({
    queryKey: ['auth-options'],
    queryFn: ({ signal }) => api.auth.options({ signal }),
  })
  return options.isFetched ? (options.data?.sendsMail ?? true) : undefined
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
