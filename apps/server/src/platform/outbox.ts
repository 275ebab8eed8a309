import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { newId } from './ids'

/** A letter's name starts with the time when it expires. Version 0.1.0 gave none. */
const LETTER_NAME = /^(?:(\d+)_)?[\da-f-]{36}(?:\.eml)?$/

const outboxIn = (dataDir: string): string => join(dataDir, 'outbox')

export async function keepInOutbox(
  dataDir: string,
  message: Buffer,
  expiresAt: number
): Promise<void> {
  const file = join(outboxIn(dataDir), `${expiresAt}_${newId()}`)
  await mkdir(outboxIn(dataDir), { recursive: true, mode: 0o700 })
  await writeFile(file, message, { mode: 0o600 })
  await rename(file, `${file}.eml`)
}

/** Letters are not encrypted, so none stays longer than it is of use. */
export async function sweepOutbox(dataDir: string, now: number): Promise<void> {
  for (const name of await readdir(outboxIn(dataDir)).catch(() => [])) {
    const letter = LETTER_NAME.exec(name)
    if (!letter || Number(letter[1] ?? 0) > now) continue
    await rm(join(outboxIn(dataDir), name), { force: true })
  }
}
