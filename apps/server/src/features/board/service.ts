import {
  isTermInOrder,
  TERM_BACKWARDS,
  type Director,
  type DirectorChanges,
  type DirectorMove,
  type NewDirector,
  type Page,
  type PageQuery,
} from '@coop/contracts'
import { z } from 'zod'
import { withChanges } from '../../platform/changes'
import type { Context, Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { DirectorRow } from '../../platform/database/tables'
import type { UploadedFile } from '../../platform/file-kinds'
import { createOnce } from '../../platform/idempotency'
import { newId } from '../../platform/ids'
import { readCursor, toPage } from '../../platform/paging'
import { fieldRefusal, found } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import { portraitOf } from './photo'
import * as queries from './queries'

const placeSchema = z.object({ sortOrder: z.int(), id: z.string() })

const toDirector = ({ societyId: _societyId, ...director }: DirectorRow): Director => director

async function requireDirector(db: Db, scope: Scope, id: string): Promise<DirectorRow> {
  return found(await queries.selectDirector(db, scope, id), 'director')
}

export async function listBoard({ db, caller }: Context, page: PageQuery): Promise<Page<Director>> {
  const after = readCursor(page.cursor, placeSchema)
  const rows = await queries.selectDirectors(db.read, caller, page.limit + 1, after)
  return toPage(rows, page.limit, ({ sortOrder, id }) => ({ sortOrder, id }), toDirector)
}

export async function getDirector({ db, caller }: Context, id: string): Promise<Director> {
  return toDirector(await requireDirector(db.read, caller, id))
}

export function addDirector(
  { db, caller }: Context,
  input: NewDirector,
  key?: string
): Promise<Director> {
  return db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, { key, request: input }, async () => {
      const { name, position, termFrom, phone = null, email = null, termTo = null } = input
      const last = (await queries.selectPlaces(tx, caller)).at(-1)
      const sortOrder = input.sortOrder ?? (last?.sortOrder ?? 0) + 1
      const row = { id: newId(), societyId: caller.societyId, sortOrder, photo: null }
      await queries.insertDirector(tx, { ...row, name, position, phone, email, termFrom, termTo })
      return row.id
    })
    return toDirector(await requireDirector(tx, caller, id))
  })
}

export function updateDirector(
  { db, caller }: Context,
  id: string,
  changes: DirectorChanges & Partial<Pick<Director, 'photo'>>
): Promise<Director> {
  return db.write(caller.societyId, async (tx) => {
    const current = await requireDirector(tx, caller, id)
    const row = withChanges(current, changes)
    refuseIfStale(changes, { before: toDirector(current), after: toDirector(row) })
    if (!isTermInOrder(row)) throw fieldRefusal('malformed', 'termTo', TERM_BACKWARDS)
    await queries.updateDirectorRow(tx, caller, row)
    return toDirector(row)
  })
}

export async function setDirectorPhoto(
  context: Context,
  id: string,
  upload: UploadedFile
): Promise<Director> {
  await requireDirector(context.db.read, context.caller, id)
  return updateDirector(context, id, { photo: await portraitOf(upload) })
}

/** Numbers the board afresh, since two directors may have been given one `sortOrder`. */
export function moveDirector(
  { db, caller }: Context,
  id: string,
  { direction }: DirectorMove
): Promise<void> {
  return db.write(caller.societyId, async (tx) => {
    await requireDirector(tx, caller, id)
    const places = await queries.selectPlaces(tx, caller)
    const from = places.findIndex((place) => place.id === id)
    const moved = places.splice(from, 1)
    places.splice(direction === 'up' ? Math.max(0, from - 1) : from + 1, 0, ...moved)
    for (const [index, place] of places.entries()) {
      if (place.sortOrder === index + 1) continue
      await queries.updateDirectorRow(tx, caller, { id: place.id, sortOrder: index + 1 })
    }
  })
}

export function deleteDirector({ db, caller }: Context, id: string): Promise<void> {
  return db.write(caller.societyId, async (tx) => {
    await requireDirector(tx, caller, id)
    await queries.deleteDirectorRow(tx, caller, id)
  })
}
