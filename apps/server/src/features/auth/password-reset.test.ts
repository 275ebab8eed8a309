import { describe, expect, test } from 'vitest'
import { PASSWORD, signIn } from '../../../test/society'
import { refusalOf, useMailingServer } from '../../../test/use-server'
import { DAY_MS, MINUTE_MS } from '../../platform/clock'

const server = await useMailingServer()
const NEW_PASSWORD = 'remembered-9'

async function forgetfulMember() {
  const society = await server.addSociety()
  const person = await society.addMember({ username: 'forgetful', email: 'member@example.org' })
  const name = { societyCode: society.code, username: 'forgetful' }
  return {
    society,
    person,
    /** The code that this request mailed, if it mailed one. */
    async askForCode(username = name.username) {
      const before = (await server.mailsTo('member@example.org')).length
      await society.visitor.auth.forgot({ body: { ...name, username } })
      return /code is (\d{6})/.exec((await server.mailsTo('member@example.org'))[before] ?? '')?.[1]
    },
    reset: (code = '', newPassword = NEW_PASSWORD) =>
      society.visitor.auth.reset({ body: { ...name, code, newPassword } }),
  }
}

const otherThan = (code = '') => (code === '000000' ? '111111' : '000000')

describe('a reset code', () => {
  test('works once, ends every session, and clears a lockout', async () => {
    const { society, person, askForCode, reset } = await forgetfulMember()
    const login = (password: string) => signIn(server.url, society.code, 'forgetful', password)
    for (let made = 0; made < 5; made++) await refusalOf(login('wrong'))
    const code = await askForCode()
    expect((await refusalOf(reset(code, PASSWORD))).fields.newPassword).toContain('differ')
    await reset(code)
    expect(await refusalOf(person.api.auth.me())).toMatchObject({ status: 401 })
    expect((await login(NEW_PASSWORD)).member.id).toBe(person.member.id)
    expect((await refusalOf(reset(code, 'yet-another-1'))).code).toBe('wrong_reset_code')
  })

  test('allows three attempts, even in parallel', async () => {
    const { askForCode, reset } = await forgetfulMember()
    const spent = await askForCode()
    await Promise.all([1, 2, 3].map(() => refusalOf(reset(otherThan(spent)))))
    expect((await refusalOf(reset(spent))).code).toBe('wrong_reset_code')

    server.clock.advance(MINUTE_MS)
    const code = await askForCode()
    await Promise.all([1, 2].map(() => refusalOf(reset(otherThan(code)))))
    await expect(reset(code)).resolves.toBeUndefined()
  })

  test('lasts ten minutes', async () => {
    const { askForCode, reset } = await forgetfulMember()
    const code = await askForCode()
    server.clock.advance(10 * MINUTE_MS)
    expect((await refusalOf(reset(code))).code).toBe('wrong_reset_code')
  })

  test('is sent once a minute and five times a day, and never for an unknown name', async () => {
    const { askForCode } = await forgetfulMember()
    expect(await askForCode('nobody')).toBeUndefined()
    for (let sent = 0; sent < 5; sent++) {
      expect(await askForCode()).toBeDefined()
      expect(await askForCode()).toBeUndefined()
      server.clock.advance(MINUTE_MS)
    }
    expect(await askForCode()).toBeUndefined()
    server.clock.advance(DAY_MS)
    expect(await askForCode()).toBeDefined()
  })
})
