import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../use-server'

// The embedded database can be told that it has no more room, and then fails as on a full disk.
const server = await useServer({ DATABASE_URL: '', LOG_LEVEL: 'silent' })
const limitPages = (pages: number) =>
  server.platform.db.write('disk', (tx) => sql.raw(`pragma max_page_count = ${pages}`).execute(tx))

test('a full disk gives a clear error, damages nothing, and passes once there is room', async () => {
  const { admin, openAccount, post } = await server.addSociety()
  const { id } = await openAccount(admin.member.id)
  let saved = 0
  async function fillUp() {
    for (; saved < 1000; saved++)
      await post(id, '2026-01-01', '1', { description: 'x'.repeat(200) })
  }

  await limitPages(1)
  expect(await refusalOf(fillUp())).toMatchObject({
    status: 507,
    message: "The server's disk is full, so nothing was saved",
  })
  expect((await admin.api.home.get()).total).toBe(`${saved}.00`)
  await limitPages(1_000_000)
  expect((await post(id, '2026-01-01', '1')).balanceAfter).toBe(`${saved + 1}.00`)
})
