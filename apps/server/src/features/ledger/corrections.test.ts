import type { CorrectionFilter } from '@coop/contracts'
import { addDays, todayIn } from '@coop/domain'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
const { admin, addPendingMember, openAccount, post } = await server.addSociety()
const { ledger, reports } = admin.api
const firstDay = todayIn('Asia/Kolkata', server.clock.now())

const zoe = await addPendingMember({ membershipNo: '0073', fullName: 'Zoë Nair' })
const [hers, other] = [
  await openAccount(zoe.id, { accountNo: 'TD-73' }),
  await openAccount(admin.member.id, { accountNo: 'X-1' }),
]
await ledger.edit({
  params: await post(hers.id, '2026-01-10', '2500', { description: '=Cheque' }),
  body: { version: 1, amount: '2050', reason: 'Misread' },
})
server.clock.advance(2 * 86_400_000)
const query = { version: 1, reason: 'Posted twice' }
await ledger.remove({ params: await post(other.id, '2026-01-10', '9'), query })

async function reasons(query: CorrectionFilter) {
  return (await ledger.societyCorrections({ query })).items.map(({ reason }) => reason)
}

test('corrections are found by member, account, amount, text and the day they were made', async () => {
  for (const q of ['zoe', 'td-73', '2500', '2050 nair', 'cheque', 'misr']) {
    expect(await reasons({ q })).toEqual(['Misread'])
  }
  expect(await reasons({ q: 'secretary' })).toEqual(['Posted twice', 'Misread'])
  expect(await reasons({ from: firstDay, to: firstDay })).toEqual(['Misread'])
  expect(await reasons({ from: addDays(firstDay, 1) })).toEqual(['Posted twice'])
  expect(await reasons({ to: addDays(firstDay, -1) })).toEqual([])
  expect((await refusalOf(reasons({ from: firstDay, to: '2020-01-01' }))).status).toBe(400)
})

test('the download holds what the filter found, with the member and both sides', async () => {
  const { url } = await reports.correctionsLink({ query: { q: 'zoe' } })
  const [, ...lines] = (await (await fetch(server.url + url)).text()).trim().split('\r\n')
  expect(lines.map((line) => line.replace(/"/g, '').replace(/\d\d:\d\d\t/, 'TIME'))).toEqual([
    `${firstDay},TIME,Sample Secretary,Edited,Misread,0073\t,Zoë Nair,TD-73,` +
      "2026-01-10,credit,2500.00,payment,,'=Cheque,,2026-01-10,credit,2050.00,payment,,'=Cheque,",
  ])
})
