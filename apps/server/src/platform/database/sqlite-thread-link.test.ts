import { mkdtempSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { SqliteThreadLink } from './sqlite-thread-link'

test.each(['commit', 'rollback'])(
  'a writer that is kept busy by one %s after another still copies its log',
  async (ending) => {
    const dir = mkdtempSync(join(tmpdir(), 'coop-writer-'))
    const path = join(dir, 'test.db')
    const writer = new SqliteThreadLink({ path, encryptionKey: 'ab', writable: true })
    onTestFinished(async () => {
      await writer.close()
      rmSync(dir, { recursive: true })
    })
    const batch = ['begin', 'create table notes as select zeroblob(1000000) as body', 'commit']
    const write = ['begin', 'insert into notes values (1)', ending]
    const statements = [batch, ...Array.from({ length: 60 }, () => write)].flat()

    await Promise.all(statements.map((sql) => writer.execute(sql, [])))

    expect(statSync(path).size).toBeGreaterThan(1_000_000)
  }
)
