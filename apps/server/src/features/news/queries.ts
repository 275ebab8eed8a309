import type { FileExtension, Headline } from '@coop/contracts'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { NewsRow } from '../../platform/database/tables'
import { prepared } from '../../platform/database/prepared'

export type HeadlineRow = Pick<NewsRow, keyof Headline>

export type NewsRowWithFile = NewsRow & {
  name: string | null
  extension: FileExtension | null
  sizeBytes: number | null
}

type Latest = Scope & { limit: number }
type NewsPage = Latest & { beforeId: string }

const newsWithFiles = (db: Db, { societyId }: Scope) =>
  db
    .selectFrom('news')
    .leftJoin('storedFiles as file', 'file.key', 'news.attachmentKey')
    .selectAll('news')
    .select(['file.name', 'file.extension', 'file.sizeBytes'])
    .where('news.societyId', '=', societyId)

export const selectNewsPage: (db: Db, page: NewsPage) => Promise<NewsRowWithFile[]> = prepared(
  (db, page: NewsPage) =>
    newsWithFiles(db, page)
      .where('news.id', '<', page.beforeId)
      .orderBy('news.id', 'desc')
      .limit(page.limit)
)

export const selectHeadlines: (db: Db, latest: Latest) => Promise<HeadlineRow[]> = prepared(
  (db, { societyId, limit }: Latest) =>
    db
      .selectFrom('news')
      .select(['id', 'type', 'title', 'eventDate', 'publishedAt'])
      .where('societyId', '=', societyId)
      .orderBy('id', 'desc')
      .limit(limit)
)

export function selectNews(db: Db, scope: Scope, id: string): Promise<NewsRowWithFile | undefined> {
  return newsWithFiles(db, scope).where('news.id', '=', id).executeTakeFirst()
}

export async function insertNews(tx: Tx, row: NewsRow): Promise<void> {
  await tx.insertInto('news').values(row).execute()
}

export async function updateNewsRow(tx: Tx, row: NewsRow): Promise<void> {
  const { type, title, body, eventDate, attachmentKey } = row
  await tx
    .updateTable('news')
    .set({ type, title, body, eventDate, attachmentKey })
    .where('societyId', '=', row.societyId)
    .where('id', '=', row.id)
    .execute()
}

export async function deleteNewsRow(tx: Tx, { societyId }: Scope, id: string): Promise<void> {
  await tx.deleteFrom('news').where('societyId', '=', societyId).where('id', '=', id).execute()
}
