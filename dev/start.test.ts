import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { connect } from 'node:net'
import { join } from 'node:path'
import { createClient } from '@coop/client'
import { expect, test } from 'vitest'
import { serverPackageDir } from '../apps/server/src/platform/paths'
import { runCommand, spawnServer } from '../apps/server/test/command'
import { filesUnder, useStorages } from '../apps/server/test/commands/support'
import { signIn } from '../apps/server/test/society'
import { DEMO_CODE, DEMO_PASSWORD } from './sample/society'

const { env, root } = await useStorages()()
const home = join(root, 'demo')

const toRun = (file: string) => ({
  ...env,
  TEST_CLI: join(import.meta.dirname, file),
  NODE_OPTIONS: '--import tsx',
  COOP_DEMO_DIR: home,
  INBOX_PORT: '0',
  HOST: '127.0.0.1',
  REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1',
})

test('the printed sign-ins and inbox work, and no real society is touched', async () => {
  const dev = await spawnServer(toRun('start.ts'))
  await dev.waitFor(/activation code \w{8}/)
  const [, inboxUrl] = await dev.waitFor(/arrives at (\S+)\s/)
  const [, societyCode = '', password] = await dev.waitFor(/code (\S+) and the password (\S+)/)
  const roles = []
  for (const [, username] of dev.output().matchAll(/username (\S+)/g)) {
    roles.push((await signIn(dev.url, societyCode, username!, password)).member.role)
  }
  expect(roles.sort()).toEqual(['admin', 'board', 'member'])

  const { auth } = createClient({ serverUrl: dev.url })
  const name = { societyCode, username: 'member' }
  await auth.forgot({ body: name })
  const mailedCode = async () =>
    /reset code is (\d{6})/.exec(await (await fetch(`${inboxUrl}/api/email`)).text())?.[1]
  await expect.poll(mailedCode, { timeout: 30_000 }).toBeDefined()
  await auth.reset({ body: { ...name, code: (await mailedCode())!, newPassword: 'another-1' } })
  expect((await signIn(dev.url, societyCode, 'member', 'another-1')).member.role).toBe('member')

  // A browser may hold a connection to the inbox open, which must not delay the stop.
  await once(
    connect(Number(new URL(inboxUrl!).port), '127.0.0.1').on('error', () => undefined),
    'connect'
  )
  expect(await dev.stop()).toBe(0)
  expect([env.COOP_DATA_DIR!, env.COOP_KEY_FILE!].filter(existsSync)).toEqual([])
  const sample = {
    COOP_DATA_DIR: join(home, 'sample-data'),
    COOP_KEY_FILE: join(home, 'sample.key'),
    DATABASE_URL: '',
  }
  expect((await runCommand(['verify'], sample)).stdout).toContain('Every balance agrees')
})

test('the phone command starts Expo, and ends when Expo does', async () => {
  const { code, stdout } = await runCommand(['phone', '--help'], toRun('phone.ts'))
  expect(stdout).toMatch(/The app will use http:\/\/127\.0\.0\.1:\d+.*npx expo start/s)
  expect(code).toBe(0)
})

test('the built server holds nothing of the sample society', async () => {
  const built = [...(await filesUnder(join(serverPackageDir, 'dist')))]
  const telling = built.filter(
    ([, code]) => code.includes(DEMO_CODE) || code.includes(DEMO_PASSWORD)
  )
  expect(built).not.toHaveLength(0)
  expect(telling.map(([path]) => path)).toEqual([])
})
