import { join } from 'node:path'
import { expect, test } from 'vitest'
import { uploadNotice } from '../../../test/commands/support'
import { samplePdf } from '../../../test/uploads'
import { useServer } from '../../../test/use-server'
import type { Database } from '../database/database'
import { readArchive } from './archive'
import { writeBackup } from './write-backup'

const server = await useServer()

test('a document deleted during a backup is in it whole or not at all', async () => {
  const { platform } = server
  const { admin } = await server.addSociety()
  const kept = await uploadNotice(admin, samplePdf('kept'))
  const doomed = [await uploadNotice(admin, samplePdf('doomed'))]

  const scan: Database['scan'] = (work) =>
    platform.db.scan(async (snapshot) => {
      // The first read fixes the snapshot, which then still lists the document.
      await snapshot.selectFrom('documents').select('id').execute()
      for (const { id } of doomed.splice(0)) await admin.api.documents.remove({ params: { id } })
      await platform.background.settled()
      return work(snapshot)
    })
  const archive = { path: join(platform.settings.dataDir, 'backup'), passphrase: 'a few words' }
  const racing = { ...platform, db: { ...platform.db, scan } }
  expect(await writeBackup(racing, archive.path, archive.passphrase)).toMatchObject({ lost: [] })

  const entries = new Map<string, Buffer>()
  for await (const { name, bytes } of readArchive(archive)) entries.set(name, bytes)
  const names = [...entries.keys()]
  const documents = JSON.parse(String(entries.get(names.find((n) => n.includes('/documents/'))!)))
  expect(documents).toMatchObject([{ id: kept.id }])
  expect(names.filter((n) => n.startsWith('files/'))).toEqual([`files/${documents[0].fileKey}`])
})
