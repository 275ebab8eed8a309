import type { BatchKind, ImportKind } from '@coop/contracts'
import type { CalendarDate, InterestMethod, MinorUnits, Month, Rate, Rounding } from '@coop/domain'

export interface BatchRow {
  id: string
  societyId: string
  kind: BatchKind
  /** The import, sheet or run. */
  sourceId: string
  title: string
  /** `BatchTotal[]` as JSON. */
  totals: string
  postedById: string | null
  postedBy: string
  postedAt: number
  undoneBy: string | null
  undoneAt: number | null
}

export interface ImportRow {
  id: string
  societyId: string
  kind: ImportKind
  fileName: string
  /** Of the file's values, not its bytes. */
  fingerprint: string
  /** `ImportTotals` as JSON. */
  totals: string
}

export interface InterestRunRow {
  id: string
  societyId: string
  schemeId: string
  category: 'interest' | 'dividend'
  fromMonth: Month
  toMonth: Month
  date: CalendarDate
  ratePercent: Rate
  method: InterestMethod
  day: number | null
  roundTo: Rounding
  payToSchemeId: string | null
}

/** How an interest or dividend entry was worked out. */
export interface WorkingRow {
  transactionId: string
  societyId: string
  /** Null for the interest of a deposit that was paid out. */
  runId: string | null
  /** The account that earned it, which may not be the one that was paid. */
  accountId: string
  paidToId: string
  /** As it was posted. It is below zero where a recalculation took some back. */
  amount: MinorUnits
  /** JSON, whose shape the feature that posted it knows. */
  figures: string
}
