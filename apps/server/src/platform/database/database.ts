import type { Kysely } from 'kysely'
import type { Tables } from './tables'

export type Engine = 'sqlite' | 'postgres'

export type Db = Kysely<Tables> & { engine: Engine }

/** A connection inside `write`. A query that changes anything asks for this. */
export type Tx = Db & { writable: true }

export interface Database {
  /** For single indexed statements. It never waits on a write. */
  read: Db

  /** For a few quick statements that must agree with each other. Await nothing else inside. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>

  /** A snapshot for long reads, which run off the request thread. Never wait on a client inside. */
  scan<Result>(work: (db: Db) => Promise<Result>): Promise<Result>

  /**
   * One durable transaction. Writes under one lock name, normally the society's id, run one at a
   * time on both engines and across servers, so what is checked inside stays true until commit.
   * Never call it from inside another write.
   */
  write<Result>(lock: string, work: (tx: Tx) => Promise<Result>): Promise<Result>

  close(): Promise<void>
}

export function asDb(kysely: Kysely<Tables>, engine: Engine): Db {
  return Object.assign(kysely, { engine })
}

export function asTx(kysely: Kysely<Tables>, engine: Engine): Tx {
  return Object.assign(kysely, { engine, writable: true as const })
}
