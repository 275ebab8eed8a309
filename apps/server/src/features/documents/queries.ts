import type { DocumentSearch, DocumentTab } from '@coop/contracts'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { hasWords } from '../../platform/database/search'
import type { DocumentRow, StoredFileRow } from '../../platform/database/tables'

export type ShownDocumentRow = DocumentRow &
  Pick<StoredFileRow, 'name' | 'extension' | 'sizeBytes'> & {
    memberName: string | null
    membershipNo: string | null
  }

/** Sorts after every id. */
const NEWEST = '~'

const newestFirst = (db: Db, { societyId }: Scope, beforeId = NEWEST) =>
  db
    .selectFrom('documents')
    .innerJoin('storedFiles', 'storedFiles.key', 'documents.fileKey')
    .leftJoin('members', 'members.id', 'documents.memberId')
    .selectAll('documents')
    .select(['name', 'extension', 'sizeBytes', 'fullName as memberName', 'membershipNo'])
    .where('documents.societyId', '=', societyId)
    .where('documents.id', '<', beforeId)
    .orderBy('documents.id', 'desc')

export function selectDocument(
  db: Db,
  scope: Scope,
  id: string
): Promise<ShownDocumentRow | undefined> {
  return newestFirst(db, scope).where('documents.id', '=', id).executeTakeFirst()
}

/** One tab of one member's documents, or of the whole society's: one stretch of an index. */
export function selectShelf(
  db: Db,
  shelf: Scope & { memberId: string | null; tab: DocumentTab },
  page: { beforeId: string | undefined; limit: number }
): Promise<ShownDocumentRow[]> {
  return newestFirst(db, shelf, page.beforeId)
    .where('memberId', shelf.memberId === null ? 'is' : '=', shelf.memberId)
    .where('tab', '=', shelf.tab)
    .limit(page.limit)
    .execute()
}

export function searchDocumentRows(
  db: Db,
  scope: Scope,
  { q, limit }: DocumentSearch,
  beforeId: string | undefined
): Promise<ShownDocumentRow[]> {
  const query = newestFirst(db, scope, beforeId).where(
    hasWords(q, ['documents.searchText', 'members.searchText'])
  )
  return query.limit(limit + 1).execute()
}

export async function insertDocument(tx: Tx, row: DocumentRow): Promise<void> {
  await tx.insertInto('documents').values(row).execute()
}

export async function updateDocumentRow(
  tx: Tx,
  { societyId, id }: Scope & { id: string },
  changes: Partial<DocumentRow>
): Promise<void> {
  await tx
    .updateTable('documents')
    .set(changes)
    .where('societyId', '=', societyId)
    .where('id', '=', id)
    .execute()
}

export async function deleteDocumentRow(tx: Tx, { societyId }: Scope, id: string): Promise<void> {
  await tx.deleteFrom('documents').where('societyId', '=', societyId).where('id', '=', id).execute()
}
