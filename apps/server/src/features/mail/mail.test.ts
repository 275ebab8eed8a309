import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { afterAll, expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'

const received: string[] = []
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('full@') ? new Error('Mailbox is full') : undefined),
  onData: (stream, _session, done) =>
    void text(stream).then((mail) => done(void received.push(mail))),
})
await once(smtp.listen(0, '127.0.0.1'), 'listening')
afterAll(() => smtp.close())

const { port } = smtp.server.address() as AddressInfo
const server = await useServer({ SMTP_URL: `smtp://127.0.0.1:${port}`, LOG_LEVEL: 'silent' })
const society = await server.addSociety()

test("F8: mail goes through the society's server, as plain text", async () => {
  await society.addMember({ fullName: '<b>x</b>', username: 'mailed', email: 'a@example.org' })
  await society.visitor.auth.forgot({ body: { societyCode: society.code, username: 'mailed' } })
  await server.platform.background.settled()
  expect(received.find((mail) => mail.includes('Dear <b>x</b>,'))).toContain('text/plain')
  expect(received.find((mail) => /reset code is \d{6}/.test(mail))).toContain('To: a@example.org')
  expect(await server.mails()).toEqual([])
})

test('a failure changes no reply, and is shown to administrators', async () => {
  expect(await society.addPendingMember({ email: 'full@example.org' })).toHaveProperty('id')
  await server.platform.background.settled()
  expect(await society.admin.api.societies.mailStatus()).toMatchObject({
    configured: true,
    failures: [
      { recipient: 'full@example.org', cause: expect.stringContaining('Mailbox is full') },
    ],
  })
})
