import {
  attachmentKinds,
  mimeTypes,
  type Attachment,
  type Headline,
  type NewNewsItem,
  type NewsChanges,
  type NewsItem,
  type Page,
  type PageQuery,
} from '@coop/contracts'
import { instantAt } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import { toInstant } from '../../platform/clock'
import type { Context, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { Download } from '../../platform/download'
import type { IncomingFile } from '../../platform/file-kinds'
import { discardFile, storedDownload, writeWithFile } from '../../platform/files/store'
import { createOnce } from '../../platform/idempotency'
import { AFTER_EVERY_ID, newId } from '../../platform/ids'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import * as queries from './queries'

const HOME_HEADLINES = 3
const ENDS_WITH_OFFSET = /T.*[Z+-]/

function toHeadline({ id, type, title, eventDate, publishedAt }: queries.HeadlineRow): Headline {
  const eventAt = eventDate === null ? null : toInstant(eventDate)
  return { id, type, title, eventDate: eventAt, publishedAt: toInstant(publishedAt) }
}

function toAttachment(row: queries.NewsRowWithFile): Attachment | null {
  const { attachmentKey: id, name, extension, sizeBytes } = row
  if (id === null || name === null || extension === null || sizeBytes === null) return null
  return { id, name, mimeType: mimeTypes[extension], sizeBytes }
}

function toNewsItem(row: queries.NewsRowWithFile): NewsItem {
  const { body, authorId } = row
  return { ...toHeadline(row), body, authorId, attachment: toAttachment(row) }
}

function readEventDate({ caller }: Context, text?: string | null): number | null | undefined {
  if (typeof text !== 'string') return text
  if (ENDS_WITH_OFFSET.test(text)) return Date.parse(text)
  const clock = { date: text.slice(0, 10), time: text.slice(11, 16) || '00:00' }
  return instantAt(caller.society.timeZone, clock)
}

async function requireNews(db: Db, scope: Scope, id: string): Promise<queries.NewsRowWithFile> {
  return found(await queries.selectNews(db, scope, id), 'news item')
}

export async function latestHeadlines(db: Db, { societyId }: Scope): Promise<Headline[]> {
  const rows = await queries.selectHeadlines(db, { societyId, limit: HOME_HEADLINES })
  return rows.map(toHeadline)
}

export async function listNews({ db, caller }: Context, page: PageQuery): Promise<Page<NewsItem>> {
  const rows = await queries.selectNewsPage(db.read, {
    societyId: caller.societyId,
    beforeId: readCursor(page.cursor, textKey) ?? AFTER_EVERY_ID,
    limit: page.limit + 1,
  })
  return toPage(rows, page.limit, (row) => row.id, toNewsItem)
}

export async function getNews({ db, caller }: Context, id: string): Promise<NewsItem> {
  return toNewsItem(await requireNews(db.read, caller, id))
}

export function publishNews(context: Context, input: NewNewsItem, key?: string): Promise<NewsItem> {
  const { db, caller, clock } = context
  return db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, { key, request: input }, async () => {
      const row = {
        ...input,
        id: newId(),
        societyId: caller.societyId,
        eventDate: readEventDate(context, input.eventDate) ?? null,
        publishedAt: clock.now(),
        authorId: caller.member.id,
        attachmentKey: null,
      }
      await queries.insertNews(tx, row)
      return row.id
    })
    return toNewsItem(await requireNews(tx, caller, id))
  })
}

export function updateNews(context: Context, id: string, changes: NewsChanges): Promise<NewsItem> {
  const { db, caller } = context
  const eventDate = readEventDate(context, changes.eventDate)
  return db.write(caller.societyId, async (tx) => {
    const current = await requireNews(tx, caller, id)
    const row = withChanges(current, { ...changes, eventDate })
    refuseIfStale(
      changes,
      { before: toNewsItem(current), after: toNewsItem(row) },
      { eventDate: "The event's date or time was changed" }
    )
    await queries.updateNewsRow(tx, row)
    return toNewsItem(row)
  })
}

async function replaceFile(
  tx: Tx,
  context: Context,
  id: string,
  key: string | null
): Promise<void> {
  const row = await requireNews(tx, context.caller, id)
  await queries.updateNewsRow(tx, { ...row, attachmentKey: key })
  if (row.attachmentKey) await discardFile(tx, context, row.attachmentKey)
}

export async function attachToNews(
  context: Context,
  id: string,
  upload: IncomingFile
): Promise<NewsItem> {
  await requireNews(context.db.read, context.caller, id)
  return writeWithFile(context, upload, attachmentKinds, async (tx, keepFile) => {
    await replaceFile(tx, context, id, await keepFile())
    return toNewsItem(await requireNews(tx, context.caller, id))
  })
}

export function detachFromNews(context: Context, id: string): Promise<void> {
  return context.db.write(context.caller.societyId, (tx) => replaceFile(tx, context, id, null))
}

export function deleteNews(context: Context, id: string): Promise<void> {
  return context.db.write(context.caller.societyId, async (tx) => {
    await replaceFile(tx, context, id, null)
    await queries.deleteNewsRow(tx, context.caller, id)
  })
}

export async function newsAttachment(context: Context, id: string): Promise<Download> {
  const { attachmentKey } = await requireNews(context.db.read, context.caller, id)
  return storedDownload(context, found(attachmentKey, 'attachment'))
}
