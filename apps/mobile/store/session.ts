import type { QueryClient } from '@tanstack/react-query'
import { Platform } from 'react-native'
import { z } from 'zod'
import { create } from 'zustand'
import { sessionSchema, type Identity, type Session, type SignInName } from '@coop/contracts'
import { hasBiometrics } from '@/lib/device/biometrics'
import { randomHex } from '@/lib/device/random'
import { deviceStorage } from '@/lib/device/storage'
import { vault } from '@/lib/device/vault'
import { wipeMemberData } from '@/lib/device/wipe'
import { warn } from '@/lib/errors'
import { parseStored } from '@/lib/json'
import { eraseCache, keepCacheSaved, restoreCache } from '@/lib/offlineCache'
import { createQueryClient } from '@/lib/queryClient'
import { dismissOverlays } from './overlays'

const SESSION_KEY = 'session'
/** The member whose session ended with the app lock on. */
const LOCK_OWNER_KEY = 'appLockOwner'
const SOCIETY_CODE_KEY = 'societyCode'

const storedSchema = sessionSchema.extend({
  cacheKey: z.string().regex(/^[\da-f]{64}$/),
  appLock: z.boolean().default(false),
})
type StoredSession = z.infer<typeof storedSchema>

export type SignOutReason = 'chosen' | 'ended' | 'disabled'

interface CarriedName extends SignInName {
  /** Set when the office has reset this member's sign-in, so that they must register again. */
  resetMembershipNo?: string
}

interface SessionState {
  restored: boolean
  session: StoredSession | null
  /** Each session has its own, so an answer that arrives late never reaches the next member. */
  queryClient: QueryClient
  /** The app lock is waiting for a fingerprint or a face. */
  locked: boolean
  signOutReason: SignOutReason | null
  lastSocietyCode: string
  /** What Sign in, Register and Forgot password hand to each other. It is never stored. */
  carried: (CarriedName & { serial: number }) | null
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  session: null,
  queryClient: createQueryClient(),
  locked: false,
  signOutReason: null,
  lastSocietyCode: '',
  carried: null,
}))

let stopSavingCache: (() => Promise<void>) | undefined
let deviceWork = Promise.resolve()

/** Writes to the device run in order, so that none can undo a sign-out that came after it. */
function inTurn(work: () => Promise<unknown>): Promise<void> {
  deviceWork = deviceWork.then(work).then(() => undefined, warn)
  return deviceWork
}

const store = (session: StoredSession): Promise<void> =>
  inTurn(() => vault.setItem(SESSION_KEY, JSON.stringify(session)))

async function readDevice(): Promise<{ session: StoredSession | null; code: string }> {
  await deviceWork
  const [stored, code] = await Promise.all([
    vault.getItem(SESSION_KEY).catch(warn),
    deviceStorage.getItem(SOCIETY_CODE_KEY).catch(warn),
  ])
  // The Keychain outlasts the app. With no society code beside it, the app was deleted since.
  const leftOver = Platform.OS === 'ios' && code === null && !!stored
  if (leftOver) await inTurn(() => vault.removeItem(SESSION_KEY))
  return { session: leftOver ? null : parseStored(stored ?? null, storedSchema), code: code ?? '' }
}

export async function restoreSession(): Promise<void> {
  const { session, code } = await readDevice()
  const queryClient = createQueryClient()
  await stopSavingCache?.()
  if (session) {
    await restoreCache(queryClient, session.cacheKey).catch(warn)
    stopSavingCache = keepCacheSaved(queryClient, session.cacheKey)
  }
  const locked = session?.appLock === true
  useSession.setState({ restored: true, session, locked, queryClient, lastSocietyCode: code })
}

/**
 * The screens can go while the program lives on: after a crash, or when Android rebuilds its window.
 * The next ones must wait for `restoreSession`, or they would hold on to a client that it replaces.
 */
export function suspendSession(): void {
  useSession.setState({ restored: false })
}

export function rememberSocietyCode(code: string): void {
  useSession.setState({ lastSocietyCode: code })
  void inTurn(() => deviceStorage.setItem(SOCIETY_CODE_KEY, code))
}

export function carryName(name: CarriedName): void {
  useSession.setState(({ carried }) => ({
    carried: { ...name, serial: (carried?.serial ?? 0) + 1 },
  }))
}

/** The starting values of a form that asks who is signing in. */
export function carriedName(): SignInName {
  const { carried, lastSocietyCode } = useSession.getState()
  return { societyCode: carried?.societyCode ?? lastSocietyCode, username: carried?.username ?? '' }
}

/** A lock that can no longer be opened, for want of a fingerprint, is not put back. */
async function hadAppLock(memberId: string): Promise<boolean> {
  await deviceWork
  return (await vault.getItem(LOCK_OWNER_KEY)) === memberId && hasBiometrics()
}

export async function startSession(signedIn: Session): Promise<void> {
  const appLock = (await hadAppLock(signedIn.member.id).catch(warn)) === true
  const session = { ...signedIn, cacheKey: randomHex(32), appLock }
  const queryClient = createQueryClient()
  rememberSocietyCode(session.society.code)
  void inTurn(eraseCache)
  await store(session)
  stopSavingCache = keepCacheSaved(queryClient, session.cacheKey)
  useSession.setState({ session, queryClient, signOutReason: null, carried: null })
}

export function updateSession(changes: Partial<Identity> | { appLock: boolean }): void {
  const current = useSession.getState().session
  if (!current) return
  const session = { ...current, ...changes }
  if (JSON.stringify(session) === JSON.stringify(current)) return
  useSession.setState({ session })
  void store(session)
}

/** A session that merely ended keeps the member's downloads and app lock for their next sign-in. */
export async function endSession(reason: SignOutReason): Promise<void> {
  const { session, queryClient } = useSession.getState()
  if (!session) return
  const lastSave = stopSavingCache?.()
  useSession.setState({
    session: null,
    locked: false,
    queryClient: createQueryClient(),
    signOutReason: reason,
  })
  queryClient.clear()
  dismissOverlays()
  void inTurn(() => vault.removeItem(SESSION_KEY))
  void inTurn(() =>
    reason === 'ended' && session.appLock
      ? vault.setItem(LOCK_OWNER_KEY, session.member.id)
      : vault.removeItem(LOCK_OWNER_KEY)
  )
  void inTurn(() => Promise.resolve(lastSave).then(eraseCache))
  await inTurn(async () => reason !== 'ended' && wipeMemberData(session.member.id))
}
