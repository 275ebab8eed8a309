import { createClient } from '@coop/client'
import { afterAll, expect, test } from 'vitest'
import { spawnServer } from '../command'
import { enterSociety, PASSWORD, societyDetails, type Person } from '../society'
import { freshStorage } from '../storage'
import { fileForm, samplePdf } from '../uploads'
import { refusalOf } from '../use-server'
import { documentForm } from './isolation/things'

// Both start at once on an empty database, so they race to migrate it and to make the key.
const storage = await freshStorage()
const servers = await Promise.all([spawnServer(storage.env), spawnServer(storage.env)])
const [first, second] = servers
afterAll(() => Promise.all(servers.map((server) => server.stop())).then(storage.remove))

/** Successive numbers reach the two servers in turn. */
const via = (turn: number, person?: Person) =>
  createClient({ serverUrl: servers[turn % 2]!.url, getToken: () => person?.token ?? null })
const inTurns = <Result>(count: number, call: (turn: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, turn) => call(turn)))
const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 'done',
    (error) => error.status
  )

const details = societyDetails()
const setupToken = (await first.waitFor(/token=([\w-]+)\s/))[1]!
await via(1).societies.setUp({ body: { ...details, token: setupToken } })
const society = await enterSociety(first.url, details)
const { admin } = society

test('parallel debits through both never overdraw, and one key makes one row', async () => {
  const params = { id: (await society.openAccount(admin.member.id)).id }
  const credit = { date: '2026-01-01', kind: 'credit', amount: '100' } as const
  const retries = await inTurns(10, (turn) =>
    via(turn, admin).ledger.post({ params, body: credit, idempotencyKey: 'once' })
  )
  expect(new Set(retries.map((row) => row.id)).size).toBe(1)

  const debit = { ...credit, kind: 'debit', amount: '10' } as const
  const debits = await inTurns(50, (turn) =>
    statusOf(via(turn, admin).ledger.post({ params, body: debit }))
  )
  expect(debits.filter((status) => status === 'done')).toHaveLength(10)
  expect((await via(1, admin).accounts.get({ params })).balance).toBe('0.00')
})

test('guesses through both share five tries', async () => {
  await society.addMember({ username: 'guessed' })
  const login = (turn: number, password: string) =>
    statusOf(
      via(turn).auth.login({ body: { societyCode: society.code, username: 'guessed', password } })
    )
  const statuses = await inTurns(16, (turn) => login(turn, `guess${turn}`))
  expect(statuses.filter((status) => status === 401)).toHaveLength(5)
  expect(await inTurns(2, (turn) => login(turn, PASSWORD))).toEqual([423, 423])
})

test("one's file and link work on the other, until a sign-out on either", async () => {
  const { id } = await via(0, admin).documents.upload({ form: documentForm('Rules') })
  const member = await society.addMember()
  const { url } = await via(0, member).documents.link({ params: { id } })
  expect(await (await fetch(second.url + url)).text()).toBe(samplePdf().toString())

  await via(1, member).auth.logout()
  expect(await refusalOf(via(0, member).home.get())).toMatchObject({ status: 401 })
  expect((await fetch(first.url + url)).ok).toBe(false)
})

test('a spreadsheet that one holds is previewed and saved through either', async () => {
  const form = fileForm('members.csv', 'membershipNo,fullName\nHeld1,Asha Rao')
  const { id: fileId } = await via(0, admin).spreadsheets.hold({ form })
  const preview = await via(0, admin).imports.members({ query: { fileId, dryRun: true } })
  expect((await via(1, admin).imports.members({ query: { fileId } })).sample).toEqual(
    preview.sample
  )
})
