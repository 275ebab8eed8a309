import type { TableKind } from '@coop/contracts'
import type { Context, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { Presets } from './columns/headings'
import type { TableFacts } from './read-table'

const REMEMBERED_SHAPES = 100

export async function selectMatched(
  db: Db,
  { societyId }: Scope,
  kind: TableKind
): Promise<Presets['remembered']> {
  const rows = await db
    .selectFrom('matchedColumns')
    .select(['shape', 'uses'])
    .where('societyId', '=', societyId)
    .where('kind', '=', kind)
    .orderBy('usedAt', 'desc')
    .limit(REMEMBERED_SHAPES)
    .execute()
  return Object.fromEntries(rows.map(({ shape, uses }) => [shape, JSON.parse(uses)]))
}

/** The kinds of file that have been saved with these headings. */
export async function selectKindsOfShape(
  db: Db,
  { societyId }: Scope,
  shape: string
): Promise<string[]> {
  const rows = await db
    .selectFrom('matchedColumns')
    .select('kind')
    .where('societyId', '=', societyId)
    .where('shape', '=', shape)
    .execute()
  return rows.map(({ kind }) => kind)
}

export async function saveMatched(
  tx: Tx,
  { caller, clock }: Context,
  kind: TableKind,
  matched: TableFacts['matched']
): Promise<void> {
  if (!matched) return
  const latest = { uses: JSON.stringify(matched.uses), usedAt: clock.now() }
  await tx
    .insertInto('matchedColumns')
    .values({ societyId: caller.societyId, kind, shape: matched.shape, ...latest })
    .onConflict((conflict) => conflict.columns(['societyId', 'kind', 'shape']).doUpdateSet(latest))
    .execute()
}
