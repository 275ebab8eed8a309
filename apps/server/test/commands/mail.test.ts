import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { createSocietyByCommand, spawnServer } from '../command'
import { certificateFor, startMailServer } from '../mail-server'
import { enterSociety, PASSWORD, signIn, societyDetails } from '../society'
import { freshStorage } from '../storage'

const certificate = await certificateFor('localhost')
const LOGIN = { username: 'office@example.org', password: 'p@ss/word 1' }
const EMAIL = 'member@example.org'
const patiently = { timeout: 30_000 }

/** The built server, mailing through an SMTP server that insists on TLS and a password. */
async function serveWithMail(scheme: string, { password = LOGIN.password, trusted = true } = {}) {
  const smtp = await startMailServer({
    ...certificate,
    secure: scheme === 'smtps',
    disabledCommands: [],
    authOptional: false,
    onAuth: ({ username, password: given }, _session, done) =>
      username === LOGIN.username && given === LOGIN.password
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
  })
  const { root, env, remove } = await freshStorage()
  const authority = join(root, 'authority.pem')
  await writeFile(authority, certificate.cert)
  const details = societyDetails()
  await createSocietyByCommand(env, details)
  const login = [LOGIN.username, password].map(encodeURIComponent).join(':')
  const server = await spawnServer({
    ...env,
    SMTP_URL: `${scheme}://${login}@127.0.0.1:${smtp.port}`,
    ...(trusted && { NODE_EXTRA_CA_CERTS: authority }),
  })
  onTestFinished(() => server.stop().then(smtp.stop).then(remove))
  return { smtp, server, society: await enterSociety(server.url, details) }
}

test.each(['smtps', 'smtp'])('codes mailed over %s:// register and reset', async (scheme) => {
  const { smtp, server, society } = await serveWithMail(scheme)
  async function mailed(pattern: RegExp) {
    await expect.poll(() => smtp.mailsTo(EMAIL).join(), patiently).toMatch(pattern)
    return pattern.exec(smtp.mailsTo(EMAIL).join())![1]!
  }
  const { auth } = society.visitor
  const name = { societyCode: society.code, username: 'mailed' }
  const { id, membershipNo } = await society.addPendingMember({ email: EMAIL })
  const activationCode = await mailed(/Activation code: (\w{8})/)
  await auth.register({ body: { ...name, membershipNo, activationCode, password: PASSWORD } })

  await auth.forgot({ body: name })
  const code = await mailed(/reset code is (\d{6})/)
  await auth.reset({ body: { ...name, code, newPassword: 'another-1' } })
  expect((await signIn(server.url, society.code, 'mailed', 'another-1')).member.id).toBe(id)
  expect(smtp.mailsTo(EMAIL)[0]).toContain(`<${LOGIN.username}>`)
})

test.each([
  [{ password: 'mistaken-1' }, /Wrong password/],
  [{ trusted: false }, /certificate/],
])('with %o nothing is sent, and Admin shows why', async (options, cause) => {
  const { smtp, server, society } = await serveWithMail('smtp', options)
  await society.addPendingMember({ email: EMAIL })
  await expect
    .poll(async () => (await society.admin.api.societies.mailStatus()).failures, patiently)
    .toMatchObject([{ recipient: EMAIL, cause: expect.stringMatching(cause) }])
  expect(smtp.mailsTo(EMAIL)).toEqual([])
  expect(server.output()).not.toMatch(/mistaken-1|p@ss/)
})
