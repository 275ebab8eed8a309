import { createClient } from '@coop/client'
import { expect, test } from 'vitest'
import { enterSociety, societyDetails } from '../../../test/society'
import { refusalOf, useServer } from '../../../test/use-server'
import { setupToken } from './service'

const server = await useServer()
const { societies } = createClient({ serverUrl: server.url })

test('the link makes one society and its administrator, and nothing else', async () => {
  const details = societyDetails({ code: 'abc123' })
  const token = (await setupToken(server.platform))!
  const setUp = (changes = {}) => societies.setUp({ body: { ...details, token, ...changes } })
  expect(await refusalOf(setUp({ token: 'guess' }))).toMatchObject({ status: 403 })
  const region = await refusalOf(setUp({ currency: 'XYZ', locale: '!', timeZone: 'Mars/Base' }))
  expect(Object.keys(region.fields)).toEqual(['currency', 'locale', 'timeZone'])

  expect(await setUp()).toMatchObject({ code: 'ABC123', dateOrder: 'dmy' })
  expect(await refusalOf(setUp({ code: 'SECOND' }))).toMatchObject({ status: 403 })
  const { api } = (await enterSociety(server.url, details)).admin
  expect((await api.members.list()).items).toMatchObject([{ membershipNo: 'ADMIN', role: 'admin' }])
  expect((await api.accounts.search()).items).toEqual([])
})

test('the currency can change only until the first transaction', async () => {
  const { admin, openAccount, post } = await server.addSociety()
  const update = (body: object) => admin.api.societies.update({ body })
  expect((await update({ currency: 'eur', locale: 'de-DE' })).moneyStyle.decimalMark).toBe(',')
  await post((await openAccount(admin.member.id)).id, '2026-01-01', '1')
  expect((await refusalOf(update({ currency: 'INR' }))).fields).toHaveProperty('currency')
  expect(await update({ currency: 'EUR', yearStarts: 1 })).toMatchObject({ yearStarts: 1 })
})
