import type { Db, Tx } from '../database/database'
import { codeOf } from '../database/failures'
import { migrate, migrations } from '../database/migrate'
import { embeddedDatabaseFile, openDatabase } from '../database/open-database'
import { needsConversion } from '../database/sqlite-conversion'
import { Keys } from '../keys'
import { readAhead } from '../pacing'
import { OperatorError } from '../refusal'
import type { Settings } from '../settings'
import { readArchive, type Archive, type Entry } from './archive'
import { FILE_ENTRY, MANIFEST, manifestSchema, TABLE_ENTRY, type Manifest } from './contents'
import { RestoreTarget } from './restore-target'
import { insertBatch, ourTables } from './tables'

function readManifest(entry: Entry | void): Manifest {
  if (entry?.name !== MANIFEST) throw new OperatorError('This is not a Coop Portal backup.')
  const { data } = manifestSchema.safeParse(JSON.parse(entry.bytes.toString()))
  const known = new Set(migrations.map(([name]) => name))
  if (!data?.migrations.every((name) => known.has(name))) {
    throw new OperatorError(
      'This backup was made by a newer version of Coop Portal. Upgrade first.'
    )
  }
  return data
}

function holdsData({ databaseUrl, dataDir }: Settings): OperatorError {
  return new OperatorError(
    databaseUrl
      ? 'That database already holds data, which is never overwritten. Use an empty one.'
      : `${dataDir} already holds data, which is never overwritten. ` +
          'Point COOP_DATA_DIR at an empty folder.'
  )
}

/** The schema as the backup knew it, and empty. A server may have started here, but no more. */
async function prepareSchema(tx: Tx, settings: Settings, manifest: Manifest): Promise<void> {
  await migrate(tx, manifest.migrations)
  const societies = await tx.selectFrom('societies').select('id').limit(1).execute()
  const applied = await tx.selectFrom('migrations').select('name').execute()
  if (societies.length > 0 || applied.length > manifest.migrations.length) throw holdsData(settings)
  const bound = await tx.deleteFrom('serverKey').returning('fingerprint').executeTakeFirst()
  if (bound && bound.fingerprint !== keysOf(manifest).fingerprint) throw holdsData(settings)
}

const keysOf = ({ key }: Manifest): Keys => new Keys(Buffer.from(key, 'hex'))

async function load(
  tx: Tx,
  target: RestoreTarget,
  manifest: Manifest,
  entries: AsyncGenerator<Entry, void>
): Promise<void> {
  const tables = ourTables(manifest.migrations)
  for await (const { name, bytes } of readAhead(entries)) {
    const fileKey = FILE_ENTRY.exec(name)?.[1]
    const table = tables.find((known) => known.name === TABLE_ENTRY.exec(name)?.[1])
    if (fileKey) await target.stageFile(fileKey, bytes)
    else if (table) await insertBatch(tx, table, bytes.toString())
    else throw new OperatorError(`This backup holds something unknown: ${name}`)
  }
}

/** One transaction, which commits only if the whole file was read and `check` has passed. */
export async function restoreBackup<Verdict>(
  settings: Settings,
  archive: Archive,
  check: (db: Db) => Promise<Verdict>
): Promise<{ madeAt: string; verdict: Verdict }> {
  if (!settings.databaseUrl && (await needsConversion(embeddedDatabaseFile(settings.dataDir)))) {
    throw holdsData(settings)
  }
  const entries = readArchive(archive)
  const manifest = readManifest((await entries.next()).value)
  const target = new RestoreTarget(settings, keysOf(manifest))
  let committing = false
  try {
    const restored = await target.db
      .write('migrations', async (tx) => {
        await prepareSchema(tx, settings, manifest)
        target.refuseAnotherKey()
        await target.startStaging()
        await load(tx, target, manifest, entries)
        await migrate(tx)
        const verdict = await check(tx)
        await target.placeFilesAndKey()
        committing = true
        return { madeAt: manifest.madeAt, verdict }
      })
      .finally(() => target.db.close())
    // Opening it the usual way turns its log on, which lets a backup run beside the first start.
    await (await openDatabase(settings, 'write')).db.close()
    return restored
  } catch (error) {
    // A commit whose answer was lost may have gone through, and then it needs its files.
    if (!committing) await target.takeBack()
    throw codeOf(error) === 'SQLITE_NOTADB' ? holdsData(settings) : error
  }
}
