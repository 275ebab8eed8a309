import { randomUUID } from 'node:crypto'
import { mkdir, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { startServer } from '../../../test/server'
import { freshStorage } from '../../../test/storage'
import { useServer } from '../../../test/use-server'
import { MINUTE_MS } from '../../platform/clock'
import { sweepOutbox } from '../../platform/outbox'

const server = await useServer()

test('without mail, no activation code is written, and a reset mail goes when it expires', async () => {
  const { addMember, visitor, code: societyCode } = await server.addSociety()
  await addMember({ username: 'forgetful', email: 'member@example.org' })
  expect(await server.mails()).toEqual([])
  expect(await visitor.auth.options()).toEqual({ sendsMail: false })

  await visitor.auth.forgot({ body: { societyCode, username: 'forgetful' } })
  async function mailsAfter(minutes: number) {
    await server.platform.background.settled()
    await sweepOutbox(server.platform.settings.dataDir, server.clock.now() + minutes * MINUTE_MS)
    return server.mails()
  }
  expect(await mailsAfter(9)).toEqual([expect.stringMatching(/reset code is \d{6}/)])
  expect(await mailsAfter(10)).toEqual([])
})

test("a start removes the letters of version 0.1.0, and nothing of the operator's", async () => {
  const { root, remove } = await freshStorage({ embedded: true })
  const outbox = join(root, 'outbox')
  await mkdir(outbox)
  await writeFile(join(outbox, `${randomUUID()}.eml`), 'Activation code: ABCDEFGH')
  await writeFile(join(outbox, 'notes.txt'), 'Passed on')
  const upgraded = await startServer({ COOP_DATA_DIR: root })
  onTestFinished(() => upgraded.stop().then(remove))
  await expect.poll(() => readdir(outbox), { timeout: 30_000 }).toEqual(['notes.txt'])
})
