import { limits } from '@coop/contracts'
import { expect, test } from 'vitest'
import { pdfPages } from '../../../test/files'
import { MEMBERS, useOffices } from '../../../test/imports'
import { PASSWORD } from '../../../test/society'
import { refusalOf } from '../../../test/use-server'

const { server, office } = await useOffices()

test('progress is told to the importing session alone, and ends with the import', async () => {
  const [here, other] = [await office(), await office()]
  const progressFor = async ({ api }: typeof here) => (await api.imports.progress()).progress
  let sending: Promise<unknown> | undefined
  // Holding the society's write lock keeps the import waiting at its check.
  await server.platform.db.write(here.admin.society.id, async () => {
    sending = here.send('members', MEMBERS)
    await expect
      .poll(() => progressFor(here), { timeout: 20_000 })
      .toMatchObject({ stage: 'checking', total: 2 })
    expect(await progressFor(other)).toBeNull()
  })
  await sending
  expect(await progressFor(here)).toBeNull()
})

test('activation codes can be fetched for a day after the import, and reissued', async () => {
  const { send, undo, api, visitor, code } = await office()
  const imported = await send('members', MEMBERS)
  const download = async (id: string, format: 'csv' | 'pdf') => {
    const { url } = await api.activationCodes.link({ params: { id }, query: { format } })
    return fetch(server.url + url)
  }
  const codesIn = async (id: string) => {
    const lines = (await (await download(id, 'csv')).text()).trim().split('\r\n')
    return lines.slice(1).map((line) => line.split(','))
  }
  const register = (membershipNo: string, activationCode?: string) => {
    const signIn = { username: `user${membershipNo}`, password: PASSWORD }
    return visitor.auth.register({
      body: { societyCode: code, membershipNo, activationCode, ...signIn },
    })
  }

  const [zoe, formula] = await codesIn(imported.id!)
  expect(formula?.[1]).toBe("'=1+1")
  const [page] = await pdfPages(
    Buffer.from(await (await download(imported.id!, 'pdf')).arrayBuffer())
  )
  expect(page).toMatch(new RegExp(`Zoë Rao .* 0073 Activation code ${zoe?.[3]} .* =1\\+1 `))
  await register('0073', zoe?.[3])
  expect(await codesIn(imported.id!)).toEqual([formula])
  expect((await refusalOf(undo(imported))).message).toContain('Zoë Rao has registered')

  const batch = await api.activationCodes.reissue()
  expect(await api.activationCodes.batches()).toEqual({ pendingMembers: 1, batches: [batch] })
  const [fresh] = await codesIn(batch.id)
  await server.platform.db.write('test', (tx) =>
    tx
      .updateTable('codeBatches')
      .set({ members: limits.printedSlips + 1 })
      .where('id', '=', batch.id)
      .execute()
  )
  expect((await refusalOf(download(batch.id, 'pdf'))).code).toBe('limit_exceeded')
  server.clock.advance(25 * 3_600_000)
  expect((await refusalOf(download(batch.id, 'csv'))).status).toBe(404)
  await refusalOf(register('0074', formula?.[3]))
  await register('0074', fresh?.[3])
})

test('each template, once filled in, imports', async () => {
  const { api, send } = await office()
  const rows = {
    members: '1,A,,',
    accounts: '1,A1,S,extra,1/1/20,,',
    transactions: 'A1,1/1/21,debit,5,,',
  }
  for (const kind of ['members', 'accounts', 'transactions'] as const) {
    const { url } = await api.imports.templateLink({ query: { kind } })
    const template = await (await fetch(server.url + url)).text()
    expect(await send(kind, template + rows[kind])).toMatchObject({ rowCount: 1, notes: [] })
  }
})

test('files past a limit are refused, and a flood of errors is cut short', async () => {
  const { send } = await office()
  expect((await refusalOf(send('members', Buffer.alloc(limits.tableBytes + 1)))).status).toBe(413)
  const rowsOf = (count: number) => `membershipNo,fullName\n${'1,\n'.repeat(count)}`
  expect((await refusalOf(send('members', rowsOf(limits.tableRows + 100)))).status).toBe(413)
  const flood = await refusalOf(send('members', rowsOf(6000)))
  expect(flood.message).toContain('11,999 problems')
  expect(flood.rows).toHaveLength(limits.listedRowErrors)
})
