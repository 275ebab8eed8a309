import { createReadStream, existsSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { dirname } from 'node:path'
import { buffer } from 'node:stream/consumers'
import Sqlite from 'better-sqlite3-multiple-ciphers'
import { syncFolder } from '../files/folder'
import { OperatorError } from '../refusal'
import { openEncrypted, type SqliteFile } from './sqlite-connection'
import { lockOutOtherWriters } from './writer-lock'

// Version 0.1.0 used a cipher that does not check its pages. Such a file is copied into a new one,
// which takes its name only once it is whole. Until then the old file holds everything.

const OLD_CIPHER = "pragma cipher = 'aes256cbc'"
/** The header says here, unencrypted, how many bytes each page keeps for its check. */
const RESERVED_BYTES_AT = 20

export async function needsConversion(path: string): Promise<boolean> {
  if (!existsSync(path)) return false
  const header = await buffer(createReadStream(path, { end: RESERVED_BYTES_AT }))
  return header[RESERVED_BYTES_AT] === 0
}

function pragmaOnOldFile({ path, encryptionKey, writable }: SqliteFile, pragma: string): unknown {
  const db = new Sqlite(path, { readonly: !writable })
  try {
    db.exec(`${OLD_CIPHER}; pragma key = '${encryptionKey}'; pragma synchronous = full`)
    return db.pragma(pragma, { simple: true })
  } finally {
    db.close()
  }
}

function emptyTheLog(file: SqliteFile): void {
  // A writer with the wrong key would spoil the file as it closed, so a reader goes first.
  const verdict = pragmaOnOldFile({ ...file, writable: false }, 'integrity_check(1)')
  if (verdict !== 'ok') throw new Sqlite.SqliteError(String(verdict), 'SQLITE_CORRUPT')
  const busy = pragmaOnOldFile(file, 'wal_checkpoint(truncate)')
  if (busy) throw new OperatorError(`Another program is reading ${file.path}. Let it finish first.`)
}

/** Table by table, since the driver's `rekey` holds a whole unencrypted copy while it works. */
function copyInto(path: string, old: SqliteFile): void {
  const db = openEncrypted({ ...old, path })
  try {
    db.exec('pragma journal_mode = memory; pragma synchronous = full; pragma foreign_keys = off')
    db.exec(OLD_CIPHER).prepare('attach ? as old key ?').run(old.path, old.encryptionKey)
    const parts = db
      .prepare<[], { type: string; name: string; sql: string }>(
        "select type, name, sql from old.sqlite_schema where name not glob 'sqlite_*' order by rowid"
      )
      .all()
    db.exec('begin')
    for (const { sql } of parts) db.exec(sql)
    for (const { type, name } of parts) {
      if (type === 'table') db.exec(`insert into main."${name}" select * from old."${name}"`)
    }
    db.exec('commit; pragma main.journal_mode = wal')
  } finally {
    db.close()
  }
}

async function removeAll(path: string, endings: string[]): Promise<void> {
  for (const ending of endings) await rm(path + ending, { force: true })
}

export async function convert(file: SqliteFile): Promise<void> {
  const folder = dirname(file.path)
  const copy = `${file.path}.converting`
  const removeCopy = (): Promise<void> => removeAll(copy, ['', '-journal', '-wal', '-shm'])
  const lock = lockOutOtherWriters(folder)
  try {
    await removeCopy()
    emptyTheLog(file)
    copyInto(copy, file)
    await removeAll(file.path, ['-wal', '-shm'])
    await syncFolder(folder)
    await rename(copy, file.path)
    await syncFolder(folder)
  } finally {
    await removeCopy()
    lock.close()
  }
}
