import type { Registration } from '@coop/contracts'
import { expect, test } from 'vitest'
import { PASSWORD, type TestSociety } from '../../../test/society'
import { refusalOf, useServer } from '../../../test/use-server'
import { DAY_MS } from '../../platform/clock'

const server = await useServer()

function register(society: TestSociety, membershipNo: string, more: Partial<Registration> = {}) {
  const signIn = { username: `user-${membershipNo}`, password: PASSWORD }
  return society.visitor.auth.register({
    body: { societyCode: society.code, membershipNo, ...signIn, ...more },
  })
}

test('the activation code is asked for, and works once', async () => {
  const society = await server.addSociety()
  const { activationCode } = await society.addPendingMember({ membershipNo: 'A73' })
  expect(activationCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/)
  for (const number of ['A73', 'unknown']) {
    expect((await refusalOf(register(society, number))).code).toBe('activation_code_required')
  }

  const wrongCode = await refusalOf(register(society, 'A73', { activationCode: 'AAAAAAAA' }))
  const unknown = await refusalOf(register(society, 'A74', { activationCode }))
  const typed = `${activationCode.slice(0, 4)} ${activationCode.slice(4)}`.toLowerCase()
  expect(await register(society, 'a73', { activationCode: typed })).toMatchObject({
    status: 'active',
  })
  const again = await refusalOf(register(society, 'A73', { activationCode }))
  expect([unknown.message, again.message]).toEqual([wrongCode.message, wrongCode.message])
})

test('a taken username is refused without using up the code', async () => {
  const society = await server.addSociety()
  const { activationCode } = await society.addPendingMember({ membershipNo: '1' })
  const refusal = await refusalOf(register(society, '1', { activationCode, username: 'Secretary' }))
  expect(refusal).toMatchObject({ status: 409, fields: { username: expect.any(String) } })
  expect(await register(society, '1', { activationCode })).toMatchObject({ username: 'user-1' })
})

test('with the step off, only board, admin and reset members need a code', async () => {
  const society = await server.addSociety()
  await society.admin.api.societies.update({ body: { activationRequired: false } })
  const { id } = await society.addPendingMember({ membershipNo: '0073' })
  await society.addPendingMember({ membershipNo: 'B', role: 'board' })
  expect((await refusalOf(register(society, '73'))).fields).toHaveProperty('membershipNo')
  expect((await refusalOf(register(society, 'B'))).code).toBe('activation_code_required')
  await register(society, '0073')
  expect((await refusalOf(register(society, '0073'))).code).toBe('registration_refused')

  const { activationCode } = await society.admin.api.members.resetSignIn({ params: { id } })
  expect((await refusalOf(register(society, '0073'))).code).toBe('activation_code_required')
  expect(await register(society, '0073', { activationCode })).toMatchObject({ id })
})

test('after Reset sign-in an old session is told to register, and never works again', async () => {
  const society = await server.addSociety()
  const { member, api } = await society.addMember()
  const { activationCode } = await society.admin.api.members.resetSignIn({ params: member })
  const ended = { code: 'session_ended', current: { status: 'pending' } }
  expect(await refusalOf(api.auth.me())).toMatchObject(ended)
  await register(society, member.membershipNo, { activationCode })
  expect((await refusalOf(api.auth.me())).message).toContain('Sign in again')
})

test('a code ends when it is reissued, and after 30 days', async () => {
  const society = await server.addSociety()
  const first = await society.addPendingMember({ membershipNo: '1' })
  const second = await society.admin.api.members.reissueCode({ params: { id: first.id } })
  const attempt = ({ activationCode }: typeof first) =>
    refusalOf(register(society, '1', { activationCode }))
  expect((await attempt(first)).code).toBe('registration_refused')
  server.clock.advance(30 * DAY_MS)
  expect((await attempt(second)).code).toBe('registration_refused')
})
