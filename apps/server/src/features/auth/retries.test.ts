import { expect, test } from 'vitest'
import { PASSWORD, signIn } from '../../../test/society'
import { refusalOf, useMailingServer } from '../../../test/use-server'

const server = await useMailingServer()
const society = await server.addSociety()
const { code: societyCode, visitor } = society
const newPassword = 'another-1'

test('Register succeeds again under its key, and only for the same details', async () => {
  const { membershipNo, activationCode } = await society.addPendingMember()
  const body = { societyCode, membershipNo, activationCode, username: 'new', password: PASSWORD }
  const send = (idempotencyKey = 'key', changes = {}) =>
    visitor.auth.register({ body: { ...body, ...changes }, idempotencyKey })
  const [first, overtaking] = await Promise.all([send(), send()])
  expect([overtaking, await send()]).toEqual([first, first])
  expect((await refusalOf(send('other key'))).code).toBe('registration_refused')
  expect((await refusalOf(send('key', { password: newPassword }))).status).toBe(422)
})

test('Set new password succeeds again under its key, and ends no later session', async () => {
  await society.addMember({ username: 'forgetful', email: 'member@example.org' })
  const name = { societyCode, username: 'forgetful' }
  await visitor.auth.forgot({ body: name })
  const code = /code is (\d{6})/.exec((await server.mailsTo('member@example.org')).join())![1]!
  const send = (idempotencyKey: string) =>
    visitor.auth.reset({ body: { ...name, code, newPassword }, idempotencyKey })
  await send('key')
  const { api } = await signIn(server.url, societyCode, 'forgetful', newPassword)
  await send('key')
  expect((await api.auth.me()).member.username).toBe('forgetful')
  expect((await refusalOf(send('other key'))).code).toBe('wrong_reset_code')
})

test('Change password succeeds again under its key, and counts as no wrong guess', async () => {
  const { api } = await society.addMember({ username: 'changer' })
  const body = { currentPassword: PASSWORD, newPassword }
  for (let sent = 0; sent < 7; sent++)
    await api.auth.changePassword({ body, idempotencyKey: 'key' })
  expect(await signIn(server.url, societyCode, 'changer', newPassword)).toHaveProperty('token')
})
