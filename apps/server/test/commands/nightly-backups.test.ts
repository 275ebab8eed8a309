import { mkdir, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/clock'
import { createSocietyByCommand, runCommand, spawnServer } from '../command'
import { signIn, societyDetails } from '../society'
import { postgresUrl } from '../storage'
import { samplePdf } from '../uploads'
import { expectRefusal, uploadNotice, useStorages } from './support'

const PASSPHRASE = 'four unrelated words here\n'
const SOON = { timeout: 50_000, interval: 200 }

const newStorage = useStorages()
const { root, env: storage } = await newStorage()
const dir = join(root, 'backups')
const passphraseFile = join(root, 'passphrase')
const env = { ...storage, COOP_BACKUP_DIR: dir, COOP_BACKUP_PASSPHRASE_FILE: passphraseFile }
const details = societyDetails()

async function serve() {
  const server = await spawnServer(env)
  const admin = await signIn(server.url, details.code, details.adminUsername)
  return { ...server, admin, status: async () => (await admin.api.health.serverStatus()).backup }
}

test('settings that cannot make a backup stop the start', async () => {
  expectRefusal(await runCommand(['serve'], { ...storage, COOP_BACKUP_DIR: dir }), /together/)
  await writeFile(passphraseFile, PASSPHRASE)
  expectRefusal(await runCommand(['serve'], env), /COOP_BACKUP_DIR must be a folder/)
})

test('one backup is made each night, seven are kept, and Admin shows the last good one', async () => {
  await writeFile(passphraseFile, PASSPHRASE)
  await mkdir(dir)
  await createSocietyByCommand(storage, details)
  const [server, ...others] = await Promise.all(postgresUrl ? [serve(), serve()] : [serve()])
  const saved = () => [server, ...others].flatMap(({ output }) => output().match(/"Saved /g) ?? [])
  await expect.poll(saved, SOON).toHaveLength(1)
  expect(await server.status()).toEqual({ state: 'good', lastGoodAt: expect.any(String) })
  const [tonight = '', ...rest] = await readdir(dir)
  expect(rest).toEqual([])
  await uploadNotice(server.admin, samplePdf())

  const night = (day: number) => tonight.replace(/[\d-]{10}\./, `2020-01-0${day}.`)
  const longAgo = new Date(Date.now() - 2 * DAY_MS)
  await rename(join(dir, tonight), join(dir, night(9)))
  await utimes(join(dir, night(9)), longAgo, longAgo)
  expect(await server.status()).toMatchObject({ state: 'overdue' })
  await Promise.all([server, ...others].map(({ stop }) => stop()))

  const notOurs = ['coop-00000000-2019-01-01.backup', 'made-by-hand.backup']
  const earlier = [1, 2, 3, 4, 5, 6, 7, 8].map(night)
  for (const name of [...notOurs, ...earlier]) await writeFile(join(dir, name), '')
  const again = await serve()
  await expect.poll(again.output, SOON).toContain('"Saved ')
  await again.stop()
  const kept = [...notOurs, ...earlier.slice(3), night(9), tonight]
  expect((await readdir(dir)).sort()).toEqual(kept.sort())
  const restore = ['restore', join(dir, tonight), '--passphrase-stdin']
  expect(await runCommand(restore, (await newStorage()).env, PASSPHRASE)).toMatchObject({ code: 0 })

  // A backup that lacks a stored file is kept, but it is not called good.
  await rm(join(dir, tonight))
  await rm(join(storage.COOP_DATA_DIR!, 'files'), { recursive: true })
  const lacking = await serve()
  await expect.poll(lacking.output, SOON).toMatch(/is missing[^]*"Saved /)
  expect(await lacking.status()).toMatchObject({ state: 'overdue' })
  expect(await readdir(dir)).toContain(tonight.replace('coop', 'incomplete'))
  await lacking.stop()
})

/** Makes the server's ten-minute timer go off ten times a second. */
const QUICK_TIMER = `const every = setInterval
  globalThis.setInterval = (work, ms) => every(work, ms === ${10 * MINUTE_MS} ? 100 : ms)`

test('a running server backs up each night, and tries again an hour after a failure', async () => {
  const { root, env: own } = await newStorage()
  const nightly = join(root, 'backups')
  await mkdir(nightly)
  await writeFile(passphraseFile, PASSPHRASE)
  await createSocietyByCommand(own, details)
  const server = await spawnServer({
    ...env,
    ...own,
    COOP_BACKUP_DIR: nightly,
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(QUICK_TIMER)}`,
  })
  const outcomes = () => server.output().match(/Saved|not good/g)
  await expect.poll(outcomes, SOON).toEqual(['Saved'])

  // The next night comes, and the backup cannot find the key.
  const [tonight = ''] = await readdir(nightly)
  const lastNight = tonight.replace(/[\d-]{10}\./, '2020-01-01.')
  await rename(own.COOP_KEY_FILE!, join(root, 'hidden'))
  await rename(join(nightly, tonight), join(nightly, lastNight))
  await expect.poll(outcomes, SOON).toEqual(['Saved', 'not good'])
  await rename(join(root, 'hidden'), own.COOP_KEY_FILE!)
  await sleep(1000)
  const workplace = tonight.replace(/-[\d-]{10}\.backup/, '.partial')
  expect(await readdir(join(nightly, workplace))).toEqual([])

  const overAnHourAgo = new Date(Date.now() - HOUR_MS - MINUTE_MS)
  await utimes(join(nightly, workplace), overAnHourAgo, overAnHourAgo)
  await expect.poll(outcomes, SOON).toEqual(['Saved', 'not good', 'Saved'])
  await server.stop()
  expect((await readdir(nightly)).sort()).toEqual([lastNight, tonight])
})
