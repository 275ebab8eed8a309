import type { MemberChanges } from '@coop/contracts'
import { expect, test } from 'vitest'
import { signIn } from '../../../test/society'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
const society = await server.addSociety()
const { members } = society.admin.api

const update = (id: string, body: MemberChanges) => members.update({ params: { id }, body })

test('numbers are text that ignores case, and sort as people count', async () => {
  const own = await server.addSociety()
  for (const membershipNo of ['t10', '73', 'T9', '0073'])
    await own.addPendingMember({ membershipNo })
  expect(await refusalOf(own.addPendingMember({ membershipNo: 'T10' }))).toMatchObject({
    status: 409,
  })
  const first = await own.admin.api.members.list({ query: { limit: 3 } })
  const rest = await own.admin.api.members.list({ query: { cursor: first.nextCursor! } })
  const numbers = [...first.items, ...rest.items].map((member) => member.membershipNo)
  expect(numbers).toEqual(['0073', '73', 'ADMIN', 'T9', 't10'])
  expect(rest.nextCursor).toBeNull()
})

test('an edit changes only what it names, and a blank clears', async () => {
  const { id } = await society.addPendingMember({
    role: 'board',
    email: 'a@example.org',
    phone: '123',
  })
  expect(await update(id, { phone: '' })).toMatchObject({
    role: 'board',
    email: 'a@example.org',
    phone: null,
  })
})

test('a disabled member is out at the next request, and enabling revives no session', async () => {
  const { api, member } = await society.addMember({ username: 'leaver' })
  await update(member.id, { status: 'disabled' })
  expect(await refusalOf(api.accounts.mine())).toMatchObject({
    status: 401,
    code: 'member_disabled',
  })
  expect(await refusalOf(signIn(server.url, society.code, 'leaver'))).toMatchObject({ status: 401 })
  await update(member.id, { status: 'active' })
  expect(await refusalOf(api.accounts.mine())).toMatchObject({ status: 401 })
  expect((await signIn(server.url, society.code, 'leaver')).member.status).toBe('active')
})

test('enabling someone who never registered makes them pending', async () => {
  const { id } = await society.addPendingMember()
  await update(id, { status: 'disabled' })
  expect(await update(id, { status: 'active' })).toMatchObject({ status: 'pending' })
})

test('a change of role counts from the next request', async () => {
  const { api, member } = await society.addMember({ role: 'admin' })
  await api.members.list()
  await update(member.id, { role: 'board' })
  expect(await refusalOf(api.members.list())).toMatchObject({ status: 403 })
})

test('the last active administrator stays', async () => {
  const { admin, addMember } = await server.addSociety()
  const params = { id: admin.member.id }
  const calls = [
    admin.api.members.update({ params, body: { status: 'disabled' } }),
    admin.api.members.update({ params, body: { role: 'board' } }),
    admin.api.members.resetSignIn({ params }),
    admin.api.members.remove({ params }),
  ]
  for (const refusal of await Promise.all(calls.map(refusalOf))) {
    expect(refusal.code).toBe('last_administrator')
  }

  const second = await addMember({ role: 'admin' })
  const stepDown = [admin, second].map(({ api, member }) =>
    api.members.update({ params: { id: member.id }, body: { role: 'member' } })
  )
  const outcomes = (await Promise.allSettled(stepDown)).map((outcome) => outcome.status)
  expect(outcomes.sort()).toEqual(['fulfilled', 'rejected'])
})

test('a member is deleted only once their accounts are, and those once they are empty', async () => {
  const { member, api } = await society.addMember()
  const account = await society.openAccount(member.id)
  const { id, version } = await society.post(account.id, '2026-01-01', '5')
  const removeMember = () => members.remove({ params: { id: member.id } })
  const removeAccount = () => society.admin.api.accounts.remove({ params: { id: account.id } })
  expect((await refusalOf(removeMember())).message).toContain('Disable')
  expect((await refusalOf(removeAccount())).message).toContain('Close')

  await society.admin.api.ledger.remove({ params: { id }, query: { version } })
  await removeAccount()
  await removeMember()
  expect(await refusalOf(api.auth.me())).toMatchObject({ status: 401 })
})
