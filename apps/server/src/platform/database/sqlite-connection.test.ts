import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { SqliteConnection } from './sqlite-connection'

test("a read that failed leaves nothing of its parameters to the next one's", () => {
  const dir = mkdtempSync(join(tmpdir(), 'coop-connection-'))
  const file = { path: join(dir, 'test.db'), encryptionKey: 'ab', journal: 'delete' } as const
  const writer = new SqliteConnection({ ...file, writable: true })
  writer.execute('create table people (token text, name text)', [])
  writer.execute("insert into people values ('A', 'administrator'), ('M', 'member')", [])
  const reader = new SqliteConnection({ ...file, writable: false })
  onTestFinished(() => {
    reader.close()
    writer.close()
    rmSync(dir, { recursive: true })
  })
  reader.execute('pragma busy_timeout = 0', [])
  const read = (token: string) =>
    reader.execute('select name from people where token = ?', [token]).rows

  expect(read('A')).toEqual([{ name: 'administrator' }])
  writer.execute('begin exclusive', [])
  expect(() => read('A')).toThrow(/locked/)
  writer.execute('rollback', [])
  expect(read('M')).toEqual([{ name: 'member' }])
})
