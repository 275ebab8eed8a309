import type { Member, Society } from '@coop/contracts'
import { todayIn, type CalendarDate } from '@coop/domain'
import type { Background } from './background'
import type { Clock } from './clock'
import type { Database } from './database/database'
import type { Keys } from './keys'
import type { Log } from './log'
import type { Mailer } from './mail'
import type { Settings } from './settings'

export interface Platform {
  settings: Settings
  db: Database
  keys: Keys
  clock: Clock
  log: Log
  mailer: Mailer | null
  background: Background
}

/** Whose rows a query may touch. Every query takes one. */
export interface Scope {
  societyId: string
}

/** The signed-in member, as read from the database for this request. */
export interface Caller extends Scope {
  sessionId: string
  member: Member
  society: Society
}

/** What a service needs to act for a caller. */
export interface Context extends Platform {
  caller: Caller
}

/** Spelled out, since a spread costs several times as much and this runs for every request. */
export function contextOf(platform: Platform, caller: Caller): Context {
  const { settings, db, keys, clock, log, mailer, background } = platform
  return { settings, db, keys, clock, log, mailer, background, caller }
}

export function todayFor({ caller, clock }: Context): CalendarDate {
  return todayIn(caller.society.timeZone, clock.now())
}
