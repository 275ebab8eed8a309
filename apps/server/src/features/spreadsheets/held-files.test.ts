import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { limits, type Mapping } from '@coop/contracts'
import { expect, test } from 'vitest'
import { useOffices } from '../../../test/imports'
import { fileForm } from '../../../test/uploads'
import { refusalOf } from '../../../test/use-server'
import { HOUR_MS } from '../../platform/clock'
import { filesDir } from '../../platform/files/folder'
import { sweepFiles } from '../../platform/files/store'

const { server, office } = await useOffices()

async function holding(file: string) {
  const here = await office()
  const { id } = await here.api.spreadsheets.hold({ form: fileForm('Liste.csv', file) })
  const columns = (mapping: Mapping = {}) =>
    here.api.spreadsheets.columns({
      params: { id },
      query: { kind: 'members', mapping: JSON.stringify(mapping) },
    })
  return { ...here, id, columns }
}

test('columns are matched once, saved with no second upload, and remembered', async () => {
  const { api, id, columns, send } = await holding('Liste 2026\n\nNr;Wer;Anteil\n7;Zoë Rao;50')
  expect(await columns()).toMatchObject({
    headingRow: 3,
    columns: [{ heading: 'Nr', cells: ['7'], use: null }, { use: null }, { holdsAmounts: true }],
    problems: [expect.stringContaining('Membership number'), expect.stringContaining('Name')],
  })
  const mapping = { columns: { A: 'membershipNo', B: 'fullName', C: 'skip' } }
  expect((await columns(mapping)).problems).toEqual([])
  const query = { fileId: id, mapping: JSON.stringify(mapping) }
  const preview = await api.imports.members({ query: { ...query, dryRun: true } })
  expect(preview).toMatchObject({ fileName: 'Liste.csv', rowCount: 1, questions: [] })
  expect(await api.imports.members({ query })).toEqual({ ...preview, id: expect.any(String) })
  expect((await refusalOf(api.imports.members({ query }))).code).toBe('already_imported')

  const next = 'NR;Wer;Anteil\n8;Imran Khan;70'
  expect((await send('members', next)).sample).toMatchObject([{ title: 'Imran Khan' }])
  expect((await refusalOf((await office()).send('members', next))).code).toBe('file_refused')
})

test('a mapping that is not JSON, or is sent as a form field, is refused', async () => {
  const { api, id } = await holding('membershipNo,fullName\n1,A')
  const form = fileForm('a.csv', 'membershipNo,fullName\n1,A', { mapping: '{}' })
  for (const call of [{ query: { fileId: id, mapping: '{A' } }, { form }]) {
    expect(await refusalOf(api.imports.members(call))).toMatchObject({ status: 400 })
  }
})

test("a held file is encrypted, is its society's alone, and expires", async () => {
  const { api, id, columns } = await holding('membershipNo,fullName\n1,Plain Name')
  const folder = filesDir(server.platform.settings.dataDir)
  const stored = async () => (await readdir(folder)).find((name) => name.includes(id))
  expect(await readFile(join(folder, (await stored())!), 'latin1')).not.toContain('Plain Name')
  const query = { fileId: id, dryRun: true }
  expect((await refusalOf((await office()).api.imports.members({ query }))).status).toBe(404)

  server.clock.advance(limits.heldFileHours * HOUR_MS - 60_000)
  await sweepFiles(server.platform)
  expect((await columns()).columns).toHaveLength(2)
  server.clock.advance(60_000)
  expect((await refusalOf(api.imports.members({ query }))).message).toContain('Choose it again')
  await sweepFiles(server.platform)
  expect(await stored()).toBeUndefined()
})
