import { expect, test } from 'vitest'
import { PASSWORD } from '../../../test/society'
import { useServer } from '../../../test/use-server'

const server = await useServer()
const society = await server.addSociety()
const { code: societyCode } = society

const send = (remoteAddress: string, call: string, body: object) =>
  server.app.inject({ method: 'POST', url: `/api/auth/${call}`, remoteAddress, body })

const logIn = (address: string, code = societyCode) =>
  send(address, 'login', { societyCode: code, username: 'secretary', password: PASSWORD })

/** A wrong activation code counts as a wrong password does, and costs the test no hashing. */
const guess = (address: string) =>
  send(address, 'register', {
    societyCode,
    membershipNo: '1',
    activationCode: 'X',
    username: 'abc',
    password: PASSWORD,
  })

const many = <Reply>(length: number, call: () => Promise<Reply>) =>
  Promise.all(Array.from({ length }, call))

test('after 100 typos from one address, right passwords from it still sign in', async () => {
  const other = await server.addSociety()
  for (let made = 0; made < 100; made++) expect((await guess('127.0.0.2')).statusCode).toBe(422)
  expect((await logIn('127.0.0.2')).statusCode).toBe(200)
  expect((await logIn('127.0.0.2', other.code)).statusCode).toBe(200)
})

test('a burst of guesses is cut short after about 100, and holds up no other address', async () => {
  let burstEnded = false
  const burst = many(600, () => guess('127.0.0.3')).finally(() => (burstEnded = true))
  expect((await guess('127.0.0.4')).statusCode).toBe(422)
  expect(burstEnded).toBe(false)

  const refused = (await burst).filter(({ statusCode }) => statusCode === 429)
  expect(refused.length).toBeGreaterThan(480)
  expect(refused.length).toBeLessThanOrEqual(500)
  expect(refused[0]?.headers['retry-after']).toBe('5')
})

test('a burst of password changes takes its turns with the other tries from its address', async () => {
  const headers = { authorization: `Bearer ${(await society.addMember()).token}` }
  const body = { currentPassword: 'not-mine-1', newPassword: 'another-one-2' }
  const url = '/api/auth/change-password'
  const change = () =>
    server.app.inject({ method: 'POST', url, remoteAddress: '127.0.0.6', headers, body })
  await many(100, () => guess('127.0.0.6'))
  const statuses = (await many(100, change)).map(({ statusCode }) => statusCode)
  expect(statuses.filter((status) => status === 429).length).toBeGreaterThan(80)
})

test('300 right passwords at once from one address all sign in', async () => {
  const replies = await many(300, () => logIn('127.0.0.5'))
  expect(replies.map(({ statusCode }) => statusCode)).toEqual(Array(300).fill(200))
})
