import { expect, test } from 'vitest'
import { march, useSheetServer } from '../../../test/sheet-society'
import { refusalOf } from '../../../test/use-server'

const { server, setUp } = await useSheetServer()

test('members see their own rows, the board all, and other societies none', async () => {
  const { society, upload, rowsOf } = await setUp()
  const member = await society.addMember({ membershipNo: '80' })
  const director = await society.addMember({ role: 'board' })
  const outsider = (await server.addSociety()).admin
  const sheet = await upload('2026-03', [...march, '80,LOAN-80,700,650'])
  await upload('2026-02', march)
  const params = { id: sheet.id }

  expect((await member.api.recovery.list()).items).toMatchObject([
    { month: '2026-03', rowCount: 1, dueAmount: '700.00', ownRows: [{ outstanding: '50.00' }] },
    { month: '2026-02', rowCount: 0, dueAmount: '0.00', ownRows: [] },
  ])
  expect((await member.api.recovery.rows({ params })).items).toMatchObject([{ membershipNo: '80' }])
  expect((await member.api.recovery.rows({ params, query: { q: 'asha' } })).items).toEqual([])
  expect(await director.api.recovery.get({ params })).toMatchObject({ dueAmount: '4700.00' })
  const first = await director.api.recovery.rows({ params, query: { limit: 3 } })
  const rest = await rowsOf(sheet, { cursor: first.nextCursor })
  expect([first.items.length, rest.length]).toEqual([3, 1])

  const found = async (query: object) => (await rowsOf(sheet, query)).map((row) => row.accountNo)
  expect(await found({ outstandingOnly: true })).toEqual(['SC-0073', 'LOAN-80'])
  expect(await found({ q: 'RAO shares' })).toEqual(['SC-0073'])
  expect(await found({ q: 'loan-8' })).toEqual(['LOAN-80'])
  expect(await found({ q: 'private' })).toEqual([])
  expect(await found({ q: '%' })).toEqual([])

  const body = { date: '2026-04-05' }
  expect((await refusalOf(director.api.recovery.post({ params, body }))).status).toBe(403)
  expect((await refusalOf(outsider.api.recovery.rows({ params }))).status).toBe(404)
  expect((await refusalOf(outsider.api.recovery.post({ params, body }))).status).toBe(404)
  expect((await outsider.api.recovery.list()).items).toEqual([])
})

test('a search finds any part of what a row shows, and nothing else about its member', async () => {
  const { society, api, asha, ben, upload, rowsOf, change, thrift } = await setUp()
  await api.members.update({ params: { id: ben.id }, body: { email: 'aul@example.org' } })
  const loans = Array.from({ length: 400 }, (_, at) => `74,${at % 2 ? 'CAR' : 'SCAR'}-L${at},1,1`)
  const sheet = await upload('2026-03', [...loans, ...march, '74,RD-9,5,5'])
  const found = async (q: string, more = {}) =>
    (await rowsOf(sheet, { q, ...more })).map((row) => row.accountNo)

  expect(await found('0073')).toEqual(['TD-0073', 'SC-0073'])
  expect(await found('0073', { outstandingOnly: true })).toEqual(['SC-0073'])
  expect(await found('example')).toEqual([])
  expect(await found('car ben 399')).toEqual(['CAR-L399'])
  const query = { q: 'ben l39', limit: 3 }
  const { items, nextCursor } = await api.recovery.rows({ params: { id: sheet.id }, query })
  expect(items.map((row) => row.accountNo)).toEqual(['CAR-L39', 'SCAR-L390', 'CAR-L391'])
  expect(await found(query.q, { limit: 1, cursor: nextCursor })).toEqual(['SCAR-L392'])

  await society.openAccount(ben.id, { accountNo: 'RD-9', schemeName: 'Recurring' })
  await change(thrift, { memberId: ben.id, accountNo: 'NEW-1' })
  expect(await found('recurring')).toEqual(['RD-9'])
  expect([await found('td-0073'), await found('new')]).toEqual([['TD-0073'], []])

  // Folding writes each of these three letters as two.
  const fullName = '\u095Bोया \u095Eातिमा \u0959ान'
  await api.members.update({ params: { id: asha.id }, body: { fullName } })
  expect(await found('\u0959ान')).toEqual(['TD-0073', 'SC-0073'])
})
