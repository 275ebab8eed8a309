import { createHash, randomBytes } from 'node:crypto'
import { parse } from 'node:path'
import { Readable } from 'node:stream'
import type { FileKinds } from '@coop/contracts'
import type { UpdateQueryBuilder, UpdateResult } from 'kysely'
import { HOUR_MS } from '../clock'
import type { Context, Platform } from '../context'
import type { Tx } from '../database/database'
import type { StoredFileRow, Tables } from '../database/tables'
import type { Download } from '../download'
import { bytesOf, checkFile, type CheckedFile, type IncomingFile } from '../file-kinds'
import { found } from '../refusal'
import { Turns } from '../turns'
import { withRoomFor } from './disk-space'
import { readDecrypted, removeFromFolder, writeEncrypted } from './folder'

// A file's row is written before the file and deleted after it. So whatever a crash leaves behind
// has a row that says when it may go, and nothing is ever removed for merely being unknown.

/** How long a file may wait for its record, here or on another server. */
const GRACE_MS = HOUR_MS
const AT_ONCE = 0

/** A file that is on disk and has been judged by its content. */
export interface NewFile extends Omit<CheckedFile, 'bytes'> {
  sizeBytes: number
  sha256: string
}

function sweepSociety(platform: Platform, societyId: string): Promise<void> {
  return platform.db.write(societyId, async (tx) => {
    const due = await tx
      .deleteFrom('storedFiles')
      .where('societyId', '=', societyId)
      .where('discardAfter', '<=', platform.clock.now())
      .returning('key')
      .execute()
    for (const { key } of due) await removeFromFolder(platform, key)
  })
}

/** Removes the files that a crash left without a record. */
export async function sweepFiles(platform: Platform): Promise<void> {
  const societies = await platform.db.read
    .selectFrom('storedFiles')
    .select('societyId')
    .distinct()
    .where('discardAfter', '<=', platform.clock.now())
    .execute()
  for (const { societyId } of societies) await sweepSociety(platform, societyId)
}

type FileChange = UpdateQueryBuilder<Tables, 'storedFiles', 'storedFiles', UpdateResult>

const changeOf = (tx: Tx, { caller }: Context, key: string): FileChange =>
  tx.updateTable('storedFiles').where('societyId', '=', caller.societyId).where('key', '=', key)

/** Call it in the write that lets go of the file. The file goes only if that write commits. */
export async function discardFile(tx: Tx, context: Context, key: string): Promise<void> {
  await changeOf(tx, context, key).set({ discardAfter: AT_ONCE }).execute()
  // This queues behind the caller's write.
  context.background.run('remove a file', () => sweepSociety(context, context.caller.societyId))
}

async function keep(tx: Tx, context: Context, key: string, file: NewFile): Promise<string> {
  const { name, extension, sizeBytes } = file
  await changeOf(tx, context, key)
    .set({ name, extension, sizeBytes, discardAfter: null })
    .where('discardAfter', '>', context.clock.now())
    .returning('key')
    .executeTakeFirstOrThrow()
  return key
}

/** Asks the database, since a write whose answer was lost may still have been committed. */
function discardUnlessKept(context: Context, key: string): void {
  const { background, caller, db } = context
  background.run('remove an unused file', async () => {
    await db.write(caller.societyId, (tx) =>
      changeOf(tx, context, key)
        .set({ discardAfter: AT_ONCE })
        .where('discardAfter', 'is not', null)
        .execute()
    )
    await sweepSociety(context, caller.societyId)
  })
}

const inspections = new Turns()

/** Some kinds can be told only from the whole file, so one file at a time is read back. */
function inspect(context: Context, key: string, name: string, kinds: FileKinds): Promise<NewFile> {
  return inspections.take('any file', async () => {
    const sent = { name, bytes: await bytesOf(readDecrypted(context, key)) }
    const { bytes, ...file } = await checkFile(sent, kinds)
    const sha256 = createHash('sha256').update(bytes).digest('hex')
    return { ...file, sizeBytes: bytes.length, sha256 }
  })
}

/**
 * Streams a file safely to disk, checks that it is one of `kinds`, then runs `work` as one write.
 * `keepFile` gives the key for the record to hold. If `work` fails, or never calls it, the file is
 * removed.
 */
export function writeWithFile<Result>(
  context: Context,
  incoming: IncomingFile,
  kinds: FileKinds,
  work: (tx: Tx, keepFile: () => Promise<string>, file: NewFile) => Promise<Result>
): Promise<Result> {
  const { db, clock, settings } = context
  const { societyId } = context.caller
  const key = randomBytes(16).toString('hex')
  // `keep` fills in what the file turns out to be.
  const row = { key, societyId, name: '', extension: 'pdf', sizeBytes: 0 } as const
  return withRoomFor(settings, incoming.mostBytes, async () => {
    await db.write(societyId, (tx) =>
      tx
        .insertInto('storedFiles')
        .values({ ...row, discardAfter: clock.now() + GRACE_MS })
        .execute()
    )
    try {
      await writeEncrypted(context, key, incoming.pieces).catch(async (error: unknown) => {
        // On a full disk, the database can record nothing until this room is back.
        await removeFromFolder(context, key)
        throw error
      })
      const file = await inspect(context, key, incoming.name, kinds)
      return await db.write(societyId, (tx) => work(tx, () => keep(tx, context, key, file), file))
    } finally {
      discardUnlessKept(context, key)
    }
  })
}

async function requireFile({ db, caller }: Context, key: string): Promise<StoredFileRow> {
  const row = await db.read
    .selectFrom('storedFiles')
    .selectAll()
    .where('societyId', '=', caller.societyId)
    .where('key', '=', key)
    .where('discardAfter', 'is', null)
    .executeTakeFirst()
  return found(row, 'file')
}

/** For a file whose record the caller has been allowed to see. */
export async function storedDownload(context: Context, key: string): Promise<Download> {
  const { name, extension, sizeBytes } = await requireFile(context, key)
  const content = (): Readable => Readable.from(readDecrypted(context, key), { objectMode: false })
  return { name: parse(name).name, extension, sizeBytes, content }
}
