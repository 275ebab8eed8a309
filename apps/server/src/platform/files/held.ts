import type { HeldFile } from '@coop/contracts'
import { limits } from '@coop/contracts'
import { HOUR_MS } from '../clock'
import type { Context } from '../context'
import { bytesOf, type IncomingFile, type UploadedFile } from '../file-kinds'
import { newId } from '../ids'
import { Refusal } from '../refusal'
import { withRoomFor } from './disk-space'
import { readDecrypted, removeFromFolder, writeEncrypted } from './folder'

// A held file is a stored file that no record ever keeps. So it is encrypted, every server can
// read it, backups leave it out, and the sweep removes it once its time has passed.

const keyOf = (id: string): string => `held-${id}`

const gone = (): Refusal =>
  new Refusal('not_found', 'The server no longer has this file. Choose it again.')

export function holdFile(context: Context, incoming: IncomingFile): Promise<HeldFile> {
  const { db, clock, settings, caller } = context
  const id = newId()
  const row = {
    ...{ key: keyOf(id), societyId: caller.societyId, name: incoming.name },
    extension: 'csv' as const,
    sizeBytes: incoming.mostBytes,
    discardAfter: clock.now() + limits.heldFileHours * HOUR_MS,
  }
  return withRoomFor(settings, incoming.mostBytes, async () => {
    await db.write(caller.societyId, (tx) => tx.insertInto('storedFiles').values(row).execute())
    await writeEncrypted(context, row.key, incoming.pieces).catch(async (error: unknown) => {
      await removeFromFolder(context, row.key)
      throw error
    })
    return { id, name: row.name }
  })
}

export async function readHeldFile(context: Context, id: string): Promise<UploadedFile> {
  const row = await context.db.read
    .selectFrom('storedFiles')
    .select(['key', 'name'])
    .where('societyId', '=', context.caller.societyId)
    .where('key', '=', keyOf(id))
    .where('discardAfter', '>', context.clock.now())
    .executeTakeFirst()
  if (!row) throw gone()
  const bytes = await bytesOf(readDecrypted(context, row.key)).catch((error: unknown) => {
    // A restored backup has the row without the file.
    throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? gone() : error
  })
  return { name: row.name, bytes }
}
