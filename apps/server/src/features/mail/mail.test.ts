import { expect, test } from 'vitest'
import { PASSWORD } from '../../../test/society'
import { fileForm } from '../../../test/uploads'
import { refusalOf, useMailingServer } from '../../../test/use-server'

const server = await useMailingServer({ LOG_LEVEL: 'silent' })
const { mailsTo } = server
const society = await server.addSociety()
const { admin, visitor, code: societyCode } = society

const codesSentTo = async (address: string) =>
  (await mailsTo(address)).map((mail) => /Activation code: (\w+)/.exec(mail)?.[1])

const register = (membershipNo: string, activationCode?: string) =>
  visitor.auth.register({
    body: {
      societyCode,
      membershipNo,
      activationCode,
      username: `u-${membershipNo}`,
      password: PASSWORD,
    },
  })

test("mail goes through the society's server, as plain text", async () => {
  await society.addMember({ fullName: '<b>x</b>', username: 'mailed', email: 'a@example.org' })
  await visitor.auth.forgot({ body: { societyCode, username: 'mailed' } })
  const received = await mailsTo('a@example.org')
  expect(received.find((mail) => mail.includes('Dear <b>x</b>,'))).toContain('text/plain')
  expect(received.join()).toMatch(/reset code is \d{6}/)
  expect(await visitor.auth.options()).toEqual({ sendsMail: true })
})

test('a member added twice under one key is mailed the code once', async () => {
  const body = { membershipNo: '7', fullName: 'Sample Saver', email: 'retry@example.org' }
  const add = () => admin.api.members.create({ body, idempotencyKey: 'member' })
  await add()
  const { activationCode } = await add()
  expect(await codesSentTo(body.email)).toEqual([activationCode])
})

test('an imported member is mailed a code that works', async () => {
  const file = 'membershipNo,fullName,email\n0073,Sample Saver,imported@example.org'
  await admin.api.imports.members({ form: fileForm('members.csv', file) })
  const [code] = await codesSentTo('imported@example.org')
  expect(await register('0073', code)).toMatchObject({ status: 'active' })
})

test('correcting an address ends the code that went there, and sends a new one', async () => {
  const { id, membershipNo, activationCode } = await society.addPendingMember({
    email: 'wrong@example.org',
  })
  const correct = () =>
    admin.api.members.update({ params: { id }, body: { email: 'right@example.org' } })
  await correct()
  await correct()
  expect((await refusalOf(register(membershipNo, activationCode))).code).toBe(
    'registration_refused'
  )
  const codes = await codesSentTo('right@example.org')
  expect(codes).toHaveLength(1)
  expect(await register(membershipNo, codes[0])).toMatchObject({ id })
})

test('the code also ends when the address is removed, or corrected while disabled', async () => {
  for (const body of [{ email: null }, { email: 'b@example.org', status: 'disabled' }] as const) {
    const member = await society.addPendingMember({ email: 'wrong@example.org' })
    await admin.api.members.update({ params: member, body })
    await admin.api.members.update({ params: member, body: { status: 'active' } })
    const refusal = await refusalOf(register(member.membershipNo, member.activationCode))
    expect(refusal.code).toBe('registration_refused')
  }
})

test('a printed code still works after a first address is added', async () => {
  const member = await society.addPendingMember()
  await admin.api.members.update({ params: member, body: { email: 'first@example.org' } })
  expect(await register(member.membershipNo, member.activationCode)).toHaveProperty('id')
})

test('a failure changes no reply, and is shown to administrators', async () => {
  expect(await society.addPendingMember({ email: 'full@example.org' })).toHaveProperty('id')
  await server.platform.background.settled()
  expect(await admin.api.societies.mailStatus()).toMatchObject({
    configured: true,
    failures: [
      { recipient: 'full@example.org', cause: expect.stringContaining('Mailbox is full') },
    ],
  })
})
