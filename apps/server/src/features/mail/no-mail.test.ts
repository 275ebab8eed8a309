import { readdir } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'

const server = await useServer()

test('without a mail server, no reset code is made and no letter is kept', async () => {
  const { background, db, settings } = server.platform
  const { addMember, admin, visitor, code: societyCode } = await server.addSociety()
  const files = await readdir(settings.dataDir, { recursive: true })
  await addMember({ username: 'forgetful', email: 'member@example.org' })
  await visitor.auth.forgot({ body: { societyCode, username: 'forgetful' } })
  await background.settled()

  expect(await db.read.selectFrom('resetCodes').selectAll().execute()).toEqual([])
  expect(await readdir(settings.dataDir, { recursive: true })).toEqual(files)
  expect(await visitor.auth.options()).toEqual({ sendsMail: false })
  expect(await admin.api.societies.mailStatus()).toEqual({ configured: false, failures: [] })
})
