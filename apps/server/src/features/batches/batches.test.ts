import { writeAnswers, YES, type Question } from '@coop/contracts'
import { expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'
import { rowSet } from '../../platform/database/row-sets'
import { authenticate } from '../sessions/service'
import { runBatch, type Planner, type RunOptions } from './service'

const server = await useServer()

/** A planner that takes out all that an account holds, and does `meanwhile` after it has read that. */
async function emptying(meanwhile: (tries: number) => Promise<unknown> | void = () => undefined) {
  const society = await server.addSociety()
  const context = {
    ...server.platform,
    caller: await authenticate(server.platform, society.admin.token),
  }
  const { id } = await society.openAccount(society.admin.member.id)
  await society.post(id, '2026-01-01', '100')
  let tries = 0
  const planner: Planner<Question[]> = async (db, questions) => {
    const { balance } = await db
      .selectFrom('accounts')
      .select('balance')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
    await meanwhile(++tries)
    questions.confirm({ topic: 'empty', message: `Take out ${balance}?` })
    const entry = {
      date: '2026-02-01',
      kind: 'debit',
      amount: balance,
      reference: null,
      description: null,
    } as const
    return {
      source: { kind: 'interest', id, title: 'Emptying' },
      changes: [{ action: 'post', accountId: id, entry }],
      conclude: (review) => review.questions,
    }
  }
  const run = (options: RunOptions) => runBatch(context, options, planner)
  const balance = async () => (await society.admin.api.accounts.get({ params: { id } })).balance
  return { ...society, id, run, balance }
}

test('planning holds no writer, and a plan that the books have outrun is made again', async () => {
  const here = await emptying((tries) =>
    tries <= 2 ? here.post(here.id, '2026-01-02', '5') : undefined
  )
  await here.run({ confirm: true })
  expect(await here.balance()).toBe('0.00')
  expect((await here.admin.api.batches.list()).items).toMatchObject([
    { title: 'Emptying', postedBy: 'Sample Secretary', totals: [{ entries: 1, debits: '110.00' }] },
  ])
})

test('a lock that is set while a batch is planned stops it', async () => {
  const here = await emptying((tries) =>
    tries === 1 ? here.admin.api.ledger.lock({ body: { through: '2026-02-01' } }) : undefined
  )
  await expect(here.run({ confirm: true })).rejects.toMatchObject({ code: 'books_locked' })
  expect(await here.balance()).toBe('100.00')
})

test('an answer covers what was shown, and nothing else', async () => {
  const { run, post, id, balance } = await emptying()
  const answer = async () => writeAnswers({ [(await run({ dryRun: true }))[0]!.id]: YES })
  const answers = await answer()
  await post(id, '2026-01-02', '5')
  await expect(run({ answers })).rejects.toMatchObject({
    code: 'confirmation_required',
    message: 'Take out 10500?',
  })
  await run({ answers: await answer() })
  expect(await balance()).toBe('0.00')
})

test('a fraction is refused on its way to the database, never cut down', () => {
  expect(() => rowSet(server.platform.db.read, [{ rate: 7 }, { rate: 7.25 }])).toThrow('7.25')
})
