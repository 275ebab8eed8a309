import { addDays, toMinor } from '@coop/domain'
import { expect, test } from 'vitest'
import { fileForm } from '../../../test/uploads'
import { useServer } from '../../../test/use-server'

const server = await useServer()
const { admin, post, openAccount } = await server.addSociety()
const summaryOf = (id: string) => admin.api.history.summary({ params: { id } })

test('a balance that stood for a few days, or within one, is a peak of the chart', async () => {
  const { id } = await openAccount(admin.member.id, { openedOn: '2015-01-01' })
  await post(id, '2015-01-01', '60000', { category: 'opening' })
  await post(id, '2015-01-01', '-10000')
  await post(id, '2020-03-31', '3750')
  await post(id, '2020-03-31', '-3750')
  const { points, peaks } = await summaryOf(id)
  expect(new Set(points.map(({ balance }) => balance))).toEqual(new Set(['50000.00']))
  expect(peaks).toEqual([
    { date: '2015-01-01', balance: '60000.00' },
    { date: '2020-03-31', balance: '53750.00' },
  ])
})

test('a long history shows its highest balance exactly, and every swing that can be seen', async () => {
  const { id, accountNo } = await openAccount(admin.member.id, { openedOn: '2015-01-01' })
  const rows = Array.from({ length: 2400 }, (_, day) => {
    const movement = day % 3 === 2 ? 'debit,20' : 'credit,100'
    return `${accountNo},${addDays('2015-01-01', day)},${movement}`
  })
  const file = ['accountNo,date,kind,amount', ...rows].join('\n')
  await admin.api.imports.transactions({ form: fileForm('long.csv', file) })
  await post(id, '2015-01-03', '9000')
  await post(id, '2015-01-03', '-9000')
  const { peaks, closing } = await summaryOf(id)
  expect(peaks[0]).toEqual({ date: '2015-01-03', balance: '9180.00' })
  expect(toMinor(peaks.at(-1)!.balance)).toBe(toMinor(closing) + 20_00)
})
