import { messages } from '@coop/contracts'
import { describe, expect, test } from 'vitest'
import { PASSWORD, signIn } from '../../../test/society'
import { refusalOf, useServer } from '../../../test/use-server'
import { DAY_MS, MINUTE_MS } from '../../platform/clock'

const server = await useServer()
const society = await server.addSociety()
const { code, visitor } = society

const login = (username: string, password = PASSWORD, societyCode = code) =>
  visitor.auth.login({ body: { societyCode, username, password } })

async function failLogins(username: string, times: number) {
  for (let made = 0; made < times; made++) {
    expect(await refusalOf(login(username, 'wrong'))).toMatchObject({ status: 401 })
  }
}

describe('login', () => {
  test('ignores case and outer spaces in the code and username', async () => {
    const { member } = await society.addMember({ username: 'Asha' })
    expect(await login(' aSHA ', PASSWORD, ` ${code.toLowerCase()}`)).toMatchObject({ member })
  })

  test('gives one answer whichever field is wrong', async () => {
    await society.addMember({ username: 'known' })
    const attempts = [login('known', PASSWORD, 'X'), login('nobody'), login('known', 'wrong')]
    for (const refusal of await Promise.all(attempts.map(refusalOf))) {
      expect(refusal).toMatchObject({ status: 401, message: messages.wrongLogin, fields: {} })
    }
  })
})

describe('lockout', () => {
  test('five failures lock a name for 15 minutes, whether or not it exists', async () => {
    await society.addMember({ username: 'locked' })
    for (const username of ['locked', 'ghost']) await failLogins(username, 5)
    server.clock.advance(14 * MINUTE_MS)
    expect(await refusalOf(login('ghost'))).toMatchObject({ status: 423 })
    const reply = await server.app.inject({
      method: 'POST',
      url: '/api/auth/login',
      body: { societyCode: code, username: 'LOCKED', password: PASSWORD },
    })
    expect(reply.statusCode).toBe(423)
    expect(Number(reply.headers['retry-after'])).toBeLessThanOrEqual(60)
    expect(reply.json().error.message).toContain('Try again in 1 minute.')
    server.clock.advance(MINUTE_MS)
    await expect(login('locked')).resolves.toHaveProperty('token')
  })

  test('no other spelling of the society code escapes the lock', async () => {
    await server.addSociety({ code: 'MISSION1' })
    for (let made = 0; made < 5; made++) await refusalOf(login('secretary', 'wrong', 'MISSION1'))
    for (const spelling of ['mıssion1', 'mißion1']) {
      expect(await refusalOf(login('secretary', PASSWORD, spelling))).toMatchObject({ status: 423 })
    }
  })

  test('failures that are old, or followed by a success, do not count', async () => {
    await society.addMember({ username: 'slow' })
    await failLogins('slow', 4)
    server.clock.advance(16 * MINUTE_MS)
    await failLogins('slow', 4)
    await login('slow')
    await failLogins('slow', 4)
    await expect(login('slow')).resolves.toHaveProperty('token')
  })

  test('parallel guesses get five tries, and parallel right passwords all pass', async () => {
    await society.addMember({ username: 'racer' })
    expect(await Promise.all(Array.from({ length: 8 }, () => login('racer')))).toHaveLength(8)
    const guesses = Array.from({ length: 20 }, (_, at) => refusalOf(login('racer', `guess${at}`)))
    const statuses = (await Promise.all(guesses)).map((refusal) => refusal.status)
    expect(statuses.filter((status) => status === 401)).toHaveLength(5)
    expect(statuses.filter((status) => status === 423)).toHaveLength(15)
  })

  test('the fifth failure says when its lock ends, whether or not the name exists', async () => {
    await society.addMember({ username: 'fifth' })
    for (const username of ['fifth', 'phantom']) {
      await failLogins(username, 3)
      expect((await refusalOf(login(username, 'wrong'))).retryAt).toBeUndefined()
      const fifth = await refusalOf(login(username, 'wrong'))
      expect(fifth).toMatchObject({ status: 401, message: messages.wrongLogin })
      expect(await refusalOf(login(username))).toMatchObject({
        status: 423,
        retryAt: fifth.retryAt,
      })
    }
  })

  test('a lock reads and lasts 15 minutes when the clock steps back', async () => {
    await society.addMember({ username: 'early' })
    await failLogins('early', 5)
    server.clock.advance(-180 * MINUTE_MS)
    expect((await refusalOf(login('early'))).message).toContain('Try again in 15 minutes.')
    server.clock.advance(15 * MINUTE_MS)
    await expect(login('early')).resolves.toHaveProperty('token')
  })
})

describe('sessions', () => {
  test('signing out ends that session alone', async () => {
    const phone = await society.addMember({ username: 'twice' })
    const tablet = await signIn(server.url, code, 'twice')
    await phone.api.auth.logout()
    expect(await refusalOf(phone.api.auth.me())).toMatchObject({ code: 'session_ended' })
    expect((await tablet.api.auth.me()).member.username).toBe('twice')
  })

  test('a password change ends the other sessions and the old password', async () => {
    const phone = await society.addMember({ username: 'changer' })
    const tablet = await signIn(server.url, code, 'changer')
    const change = (currentPassword: string, newPassword: string) =>
      phone.api.auth.changePassword({ body: { currentPassword, newPassword } })
    expect(await refusalOf(change('wrong', 'another-1'))).toMatchObject({ status: 422 })
    expect((await refusalOf(change(PASSWORD, PASSWORD))).fields.newPassword).toContain('differ')
    expect((await refusalOf(change(PASSWORD, 'no-digits'))).fields.newPassword).toContain('digit')

    await change(PASSWORD, 'another-1')
    expect(await refusalOf(tablet.api.auth.me())).toMatchObject({ status: 401 })
    expect(await refusalOf(login('changer'))).toMatchObject({ status: 401 })
    expect(await login('changer', 'another-1')).toMatchObject(await phone.api.auth.me())
  })

  test('a session lasts while it is used, and ends after 30 idle days', async () => {
    const { api } = await society.addMember()
    for (const days of [29, 29]) {
      server.clock.advance(days * DAY_MS)
      await api.auth.me()
      await server.platform.background.settled()
    }
    server.clock.advance(30 * DAY_MS)
    expect(await refusalOf(api.auth.me())).toMatchObject({ code: 'session_ended' })
  })
})
