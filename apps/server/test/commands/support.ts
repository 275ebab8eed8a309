import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, expect } from 'vitest'
import { closePlatform, openPlatform } from '../../src/platform/open-platform'
import type { Tx } from '../../src/platform/database/database'
import { readSettings } from '../../src/platform/settings'
import { killCommands, type runCommand } from '../command'
import type { Person } from '../society'
import { freshStorage } from '../storage'
import { fileForm } from '../uploads'

/** Gives empty places for data, all removed after the file's tests. */
export function useStorages() {
  const made: Awaited<ReturnType<typeof freshStorage>>[] = []
  afterAll(async () => {
    killCommands()
    await Promise.all(made.map((storage) => storage.remove()))
  })
  return async (options?: { embedded: boolean }) => {
    const storage = await freshStorage(options)
    made.push(storage)
    return storage
  }
}

export function expectRefusal(result: Awaited<ReturnType<typeof runCommand>>, message: RegExp) {
  expect(result.stderr).toMatch(message)
  expect(result.stderr).not.toMatch(/\n\s+at /)
  expect(result.code).toBe(1)
}

/** Changes a stopped server's database behind its back. */
export async function tamper(env: Record<string, string>, change: (tx: Tx) => Promise<unknown>) {
  const platform = await openPlatform(readSettings(env))
  await platform.db.write('test', change).finally(() => closePlatform(platform))
}

/** Every file under a folder, by its path. None if there is no such folder. */
export async function filesUnder(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => [])
  const paths = entries.filter((entry) => entry.isFile()).map((e) => join(e.parentPath, e.name))
  return new Map(await Promise.all(paths.map(async (p) => [p, await readFile(p)] as const)))
}

export function uploadNotice(admin: Person, bytes: Buffer) {
  const form = fileForm('notice.pdf', bytes)
  form.set('title', 'Annual meeting')
  form.set('category', 'notice')
  return admin.api.documents.upload({ form })
}

export async function downloadDocument(serverUrl: string, person: Person, id: string) {
  const { url } = await person.api.documents.link({ params: { id } })
  return Buffer.from(await (await fetch(new URL(url, serverUrl))).arrayBuffer())
}
