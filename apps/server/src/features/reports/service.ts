import type { CorrectionFilter, Overview } from '@coop/contracts'
import { accountRules, toDecimal, type CalendarDate, type DateRange } from '@coop/domain'
import { DAY_MS } from '../../platform/clock'
import { todayFor, type Context } from '../../platform/context'
import type { CsvTable } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import type { Download } from '../../platform/download'
import { fieldRefusal } from '../../platform/refusal'
import { csvFile } from '../../platform/report-files'
import { countApplicationsToDecide } from '../applications/service'
import { mailStatus } from '../mail/service'
import { countSheetsToPost } from '../recovery/service'
import { countPendingMembers } from '../members/service'
import { selectSchemes } from '../schemes/service'
import { correctionsTable } from './corrections-table'
import { balancesTable, transactionsTable } from './tables'

const MAIL_FAILURE_SHOWN_MS = 7 * DAY_MS

async function mailState(context: Context): Promise<Overview['mail']> {
  const { configured, failures } = await mailStatus(context)
  const since = context.clock.now() - MAIL_FAILURE_SHOWN_MS
  if (failures.some(({ failedAt }) => Date.parse(failedAt) > since)) return 'failing'
  return configured ? 'working' : 'not_set_up'
}

export async function getOverview(context: Context): Promise<Overview> {
  const { db, caller } = context
  const schemes = (await selectSchemes(db.read, caller)).filter(
    (scheme) => scheme.activeAccounts + scheme.closedAccounts > 0
  )
  const sumOf = (isSavings: boolean): bigint =>
    schemes
      .filter(({ type }) => accountRules[type].isSavings === isSavings)
      .reduce((sum, { balance }) => sum + BigInt(balance), 0n)
  return {
    total: toDecimal(sumOf(true)),
    owed: toDecimal(-sumOf(false)),
    schemes: schemes.map(({ id, name, type, activeAccounts, closedAccounts, balance }) => ({
      ...{ schemeId: id, schemeName: name, type, activeAccounts, closedAccounts },
      balance: toDecimal(BigInt(balance)),
    })),
    pendingMembers: await countPendingMembers(db.read, caller),
    applicationsToDecide: await countApplicationsToDecide(db.read, caller),
    sheetsToPost: await countSheetsToPost(db.read, caller),
    mail: await mailState(context),
  }
}

function csvReport(context: Context, title: string, table: (db: Db) => CsvTable): Download {
  const name = `${context.caller.society.code} ${title}`
  return { name, extension: 'csv', content: () => csvFile(context, table) }
}

export function balancesReport(context: Context, date: CalendarDate): Download {
  if (date > todayFor(context)) {
    throw fieldRefusal('date_out_of_range', 'date', "The date can't be after today")
  }
  return csvReport(context, `balances ${date}`, (db) => balancesTable(db, context.caller, date))
}

export function transactionsReport(context: Context, range: DateRange): Download {
  const title = `transactions ${range.from ?? 'start'} to ${range.to ?? todayFor(context)}`
  return csvReport(context, title, (db) => transactionsTable(db, context.caller, range))
}

export function correctionsReport(context: Context, filter: CorrectionFilter): Download {
  const title = `corrections ${filter.from ?? 'start'} to ${filter.to ?? todayFor(context)}`
  return csvReport(context, title, (db) => correctionsTable(db, context.caller, filter))
}
