import { createClient } from '@coop/client'
import { expect, test } from 'vitest'
import app from '../../../mobile/package.json'
import { refusalOf, useServer } from '../../test/use-server'

const server = await useServer()
const { token } = (await server.addSociety()).admin
const homeFor = (appVersion?: string) =>
  createClient({ serverUrl: server.url, getToken: () => token, appVersion }).home.get()

test.each([app.version, '0.10.0', '1.0.0-beta', undefined])(
  'version %s is served',
  async (version) => {
    expect((await homeFor(version)).accounts).toEqual([])
  }
)

test('an older app is told to update, and a version that is not one is refused', async () => {
  expect(await refusalOf(homeFor('0.1.9'))).toMatchObject({ status: 426, code: 'update_required' })
  expect((await refusalOf(homeFor('latest'))).status).toBe(400)
})
