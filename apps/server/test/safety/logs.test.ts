import { expect, onTestFinished, test } from 'vitest'
import { createSocietyByCommand, spawnServer } from '../command'
import { enterSociety, PASSWORD, signIn, societyDetails } from '../society'
import { freshStorage } from '../storage'
import { refusalOf } from '../use-server'

test('the log holds no password, token, code or link, even when mail fails', async () => {
  const storage = await freshStorage()
  const details = societyDetails({ adminEmail: 'admin@example.org' })
  await createSocietyByCommand(storage.env, details)
  // Nothing listens on this port, so every mail fails and is logged.
  const server = await spawnServer({
    ...storage.env,
    SMTP_URL: 'smtp://user:mail-secret@127.0.0.1:1',
  })
  onTestFinished(storage.remove)

  const { admin, visitor, addPendingMember, openAccount } = await enterSociety(server.url, details)
  const { activationCode } = await addPendingMember({ email: 'member@example.org' })
  await refusalOf(signIn(server.url, details.code, 'secretary', 'mistyped-password-1'))
  await visitor.auth.forgot({ body: { societyCode: details.code, username: 'secretary' } })
  const params = await openAccount(admin.member.id)
  const { url } = await admin.api.statements.link({ params, query: { format: 'csv' } })
  for (const link of [url, `${url}x`]) await (await fetch(server.url + link)).text()
  await server.stop()

  const log = server.output()
  expect(log.match(/Could not send a mail/g)).toHaveLength(2)
  const secrets = [PASSWORD, 'mistyped-password-1', 'mail-secret', admin.token, activationCode]
  expect([...secrets, url.slice(-20)].filter((secret) => log.includes(secret))).toEqual([])
  expect(log).not.toMatch(/code is|\b\d{6}\b/)
})
