import {
  documentKinds,
  documentTabs,
  mimeTypes,
  tabOf,
  type DocumentChanges,
  type DocumentList,
  type DocumentSearch,
  type NewDocument,
  type Page,
  type SocietyDocument,
} from '@coop/contracts'
import { searchTextOf } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import { toInstant } from '../../platform/clock'
import type { Caller, Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables'
import type { Download } from '../../platform/download'
import type { IncomingFile } from '../../platform/file-kinds'
import { discardFile, storedDownload, writeWithFile } from '../../platform/files/store'
import { createOnce } from '../../platform/idempotency'
import { newId } from '../../platform/ids'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import { findMemberById } from '../members/service'
import * as queries from './queries'

type Details = Omit<DocumentRow, 'id' | 'societyId' | 'fileKey' | 'uploadedAt'>

function toDocument(row: queries.ShownDocumentRow): SocietyDocument {
  const { id, memberId, memberName, membershipNo, category, title, periodLabel } = row
  return {
    ...{ id, memberId, memberName, membershipNo, category, title, periodLabel },
    fileKey: row.fileKey,
    fileName: row.name,
    mimeType: mimeTypes[row.extension],
    sizeBytes: row.sizeBytes,
    uploadedAt: toInstant(row.uploadedAt),
  }
}

/** A personal document is for its member and the administrators, not for the board. */
async function requireDocument(
  db: Db,
  caller: Caller,
  id: string
): Promise<queries.ShownDocumentRow> {
  const row = await queries.selectDocument(db, caller, id)
  const { role, id: callerId } = caller.member
  const visible = role === 'admin' || row?.memberId === null || row?.memberId === callerId
  return found(visible ? row : null, 'document')
}

async function checkedDetails(db: Db, caller: Caller, input: NewDocument): Promise<Details> {
  const { title, category, periodLabel = null, memberId = null } = input
  if (memberId) found(await findMemberById(db, caller, memberId), 'member')
  const searchText = searchTextOf(title, periodLabel)
  return { title, category, periodLabel, memberId, tab: tabOf(category), searchText }
}

async function editedDocument(
  db: Db,
  caller: Caller,
  id: string,
  changes: DocumentChanges
): Promise<queries.ShownDocumentRow> {
  const current = await requireDocument(db, caller, id)
  const row = withChanges(current, changes)
  refuseIfStale(
    changes,
    { before: toDocument(current), after: toDocument(row) },
    {
      category: 'The category was changed',
      fileKey: `The file was replaced by ${current.name}`,
      memberId: `Who can see it was changed to ${current.memberName ?? 'the whole society'}`,
    }
  )
  return row
}

export function listDocuments(
  { db, caller }: Context,
  { tab, cursor, limit }: DocumentList
): Promise<Page<SocietyDocument>> {
  const page = { beforeId: readCursor(cursor, textKey), limit: limit + 1 }
  const shelves = (tab ? [tab] : documentTabs).flatMap((each) =>
    [null, caller.member.id].map((memberId) => ({ ...caller, memberId, tab: each }))
  )
  return db.snapshot(async (reader) => {
    const rows: queries.ShownDocumentRow[] = []
    for (const shelf of shelves) rows.push(...(await queries.selectShelf(reader, shelf, page)))
    rows.sort((a, b) => (a.id < b.id ? 1 : -1))
    return toPage(rows, limit, (row) => row.id, toDocument)
  })
}

export async function searchDocuments(
  { db, caller }: Context,
  search: DocumentSearch
): Promise<Page<SocietyDocument>> {
  const beforeId = readCursor(search.cursor, textKey)
  const select = (reader: Db): Promise<queries.ShownDocumentRow[]> =>
    queries.searchDocumentRows(reader, caller, search, beforeId)
  const rows = await (search.q ? db.scan(select) : select(db.read))
  return toPage(rows, search.limit, (row) => row.id, toDocument)
}

export async function getDocument({ db, caller }: Context, id: string): Promise<SocietyDocument> {
  return toDocument(await requireDocument(db.read, caller, id))
}

export async function describeDocument(context: Context, id: string): Promise<Download> {
  const { fileKey, title, periodLabel } = await requireDocument(context.db.read, context.caller, id)
  // The period goes first, since a long file name is cut short at its end.
  const name = periodLabel === null ? title : `${periodLabel} ${title}`
  return { ...(await storedDownload(context, fileKey)), name }
}

/** The details are read last, since a form may send them after its file. */
export function addDocument(
  context: Context,
  readDetails: () => NewDocument,
  upload: IncomingFile,
  idempotencyKey?: string
): Promise<SocietyDocument> {
  const { caller, clock } = context
  return writeWithFile(context, upload, documentKinds, async (tx, keepFile, file) => {
    const input = readDetails()
    const attempt = { key: idempotencyKey, request: ['document', input, file.sha256] }
    const id = await createOnce(tx, caller, attempt, async () => {
      const details = await checkedDetails(tx, caller, input)
      const row = { ...details, id: newId(), societyId: caller.societyId, uploadedAt: clock.now() }
      await queries.insertDocument(tx, { ...row, fileKey: await keepFile() })
      return row.id
    })
    return toDocument(await requireDocument(tx, caller, id))
  })
}

export function updateDocument(
  { db, caller }: Context,
  id: string,
  changes: DocumentChanges
): Promise<SocietyDocument> {
  return db.write(caller.societyId, async (tx) => {
    const row = await editedDocument(tx, caller, id, changes)
    await queries.updateDocumentRow(tx, row, await checkedDetails(tx, caller, row))
    return toDocument(await requireDocument(tx, caller, id))
  })
}

/** The details change with the file, so that neither file is ever shown to the other's readers. */
export function replaceDocumentFile(
  context: Context,
  id: string,
  readChanges: () => DocumentChanges,
  upload: IncomingFile
): Promise<SocietyDocument> {
  const { caller, clock } = context
  return writeWithFile(context, upload, documentKinds, async (tx, keepFile) => {
    const row = await editedDocument(tx, caller, id, readChanges())
    const details = await checkedDetails(tx, caller, row)
    const stored = { fileKey: await keepFile(), uploadedAt: clock.now() }
    await queries.updateDocumentRow(tx, row, { ...details, ...stored })
    await discardFile(tx, context, row.fileKey)
    return toDocument(await requireDocument(tx, caller, id))
  })
}

export function deleteDocument(context: Context, id: string): Promise<void> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const { fileKey } = await requireDocument(tx, caller, id)
    await queries.deleteDocumentRow(tx, caller, id)
    await discardFile(tx, context, fileKey)
  })
}
