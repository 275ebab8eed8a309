import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { readFile, rm, stat, writeFile } from 'node:fs/promises'
import { request } from 'node:http'
import { connect, createServer, type AddressInfo } from 'node:net'
import { join } from 'node:path'
import { createClient } from '@coop/client'
import { expect, test } from 'vitest'
import { createSocietyByCommand, runCommand, spawnServer } from '../command'
import { PASSWORD, signIn, societyDetails } from '../society'
import { postgresUrl } from '../storage'
import { expectRefusal, tamper, useStorages } from './support'

const newStorage = useStorages()

test('the first start prints a set-up link, and SIGTERM lets a request finish', async () => {
  const { env } = await newStorage()
  const server = await spawnServer(env)
  const [, token] = await server.waitFor(/\/setup\?token=(\S+)/)
  if (process.platform === 'win32') return void (await server.stop()) // It has no such signal.
  expect((await stat(env.COOP_KEY_FILE!)).mode & 0o777).toBe(0o600)

  const silent = connect(Number(new URL(server.url).port), '127.0.0.1').resume()
  await once(silent, 'connect')
  const headers = { 'content-type': 'application/json', expect: '100-continue' }
  const inFlight = request(`${server.url}/api/setup`, { method: 'POST', headers })
  await once(inFlight, 'continue')
  const exited = server.stop('SIGTERM')
  await once(silent, 'close')
  server.process.kill('SIGTERM')

  const details = societyDetails()
  const [reply] = await once(inFlight.end(JSON.stringify({ ...details, token })), 'response')
  expect(reply.resume().statusCode).toBe(201)
  expect(await exited).toBe(0)

  const again = await spawnServer(env)
  await signIn(again.url, details.code, details.adminUsername)
  await again.stop()
  expect(again.output()).not.toContain('/setup')
})

test('society create and admin reset get an administrator in', async () => {
  const { env } = await newStorage()
  const details = societyDetails({ code: 'abc123' })
  const create = (changes = {}) => createSocietyByCommand(env, { ...details, ...changes })
  expectRefusal(await create({ code: 'x', yearStarts: 13 }), /--year-starts: [^]*--code: /)
  expectRefusal(await create({ adminPassword: 'no-digits-here' }), /at least one digit/)
  expect((await create()).stdout).toContain('ABC123')
  expectRefusal(await create(), /ABC123 exists/)

  const reset = (username: string) =>
    runCommand(['admin', 'reset', '--code', 'abc123', '--username', username], env)
  expectRefusal(await reset('nobody'), /No such administrator: nobody/)
  const { stdout } = await reset('Secretary')
  expect(stdout).toContain('Membership number: ADMIN')
  const activationCode = /Activation code: (\w{8})/.exec(stdout)![1]

  const server = await spawnServer(env)
  const body = { societyCode: 'ABC123', username: 'secretary', password: `${PASSWORD}!` }
  await createClient({ serverUrl: server.url }).auth.register({
    body: { ...body, membershipNo: 'ADMIN', activationCode },
  })
  expect((await signIn(server.url, 'ABC123', 'secretary', body.password)).member.role).toBe('admin')

  if (postgresUrl) {
    expect((await create({ code: 'SECOND1' })).code).toBe(0)
  } else {
    expectRefusal(await runCommand(['serve'], env), /already using .* Stop it first/)
    expectRefusal(await reset('secretary'), /Stop it first/)
  }
  await server.stop()
})

test('a missing key, a wrong key and a newer database each stop the start', async () => {
  const { env } = await newStorage()
  const keyFile = env.COOP_KEY_FILE!
  await tamper(env, (tx) => tx.insertInto('migrations').values({ name: 'm999Future' }).execute())
  expectRefusal(await runCommand(['verify'], env), /newer version/)
  expectRefusal(await runCommand(['serve'], env), /newer version/)

  const other = (await newStorage()).env
  await tamper(other, async () => undefined)
  const wrongKey = await readFile(keyFile)
  expectRefusal(await runCommand(['serve'], { ...other, COOP_KEY_FILE: keyFile }), /is not the one/)
  expect(await readFile(keyFile)).toEqual(wrongKey)

  await rm(other.COOP_KEY_FILE!)
  expectRefusal(await runCommand(['serve'], other), /there is none at/)
  expect(existsSync(other.COOP_KEY_FILE!)).toBe(false)
})

test('settings that cannot work say what to do', async () => {
  const { env, root } = await newStorage()
  const serve = (settings: Record<string, string>) => runCommand(['serve'], { ...env, ...settings })
  expectRefusal(await serve({ HOST: '0.0.0.0' }), /TLS_CERT_FILE[^]*TRUST_PROXY/)
  expect(existsSync(env.COOP_KEY_FILE!)).toBe(false)

  const taken = createServer().listen(0, '127.0.0.1')
  await once(taken, 'listening')
  const port = String((taken.address() as AddressInfo).port)
  expectRefusal(await serve({ PORT: port }), /is in use/)

  taken.on('connection', (socket) => socket.resume().end())
  const hungUp = await serve({ DATABASE_URL: `postgres://coop:hush-hush@127.0.0.1:${port}/coop` })
  taken.close()
  expectRefusal(hungUp, /Check DATABASE_URL/)
  expect(hungUp.stderr).not.toContain('hush-hush')

  await writeFile(join(root, 'a-file'), '')
  expectRefusal(await serve({ COOP_DATA_DIR: join(root, 'a-file') }), /Could not use a file/)
})
