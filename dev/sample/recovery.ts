import { addMonths, monthOf, type CalendarDate, type Month } from '@coop/domain'
import { openAccount } from '../../apps/server/src/features/accounts/service'
import { followPrincipal } from '../../apps/server/src/features/loans/service'
import { listMembers } from '../../apps/server/src/features/members/service'
import * as recovery from '../../apps/server/src/features/recovery/service'
import { addScheme } from '../../apps/server/src/features/schemes/service'
import type { Context } from '../../apps/server/src/platform/context'
import { demoPeople, OPENED_ON } from './society'
import type { DemoSpan, DemoStep } from './timeline'

const MONTHS_WITH_EXCEPTIONS = 18
const SAMPLE_MEMBER = Number(demoPeople[0].membershipNo)
const EVERY_ROW = {
  limit: 200,
  outstandingOnly: false,
  exceptionsOnly: false,
  unansweredOnly: true,
}

/** Every sixth member borrows. The sample member is half way through. */
export async function loanSteps(admin: Context, today: CalendarDate): Promise<DemoStep[]> {
  const terms = { name: 'Surety Loan', numberPrefix: 'LN-', ratePercent: '12' }
  const scheme = await addScheme(admin, { ...terms, type: 'loan' })
  const steps: DemoStep[] = []
  for (const { id, membershipNo } of (await listMembers(admin, { limit: 200 })).items) {
    const number = Number(membershipNo)
    if (number % 6 !== 0) continue
    const firstMonth = addMonths(monthOf(today), -5 - number / 6)
    const loan = {
      ...{ memberId: id, schemeId: scheme.id, accountNo: `LN-${membershipNo}`, firstMonth },
      ...{ openedOn: `${firstMonth}-02`, principal: '120000', instalments: 24 },
      repayment: number % 12 === 0 ? 'equal_instalments' : 'equal_principal',
    } as const
    steps.push({
      date: loan.openedOn,
      run: (then) => openAccount(then, loan, undefined, followPrincipal),
    })
  }
  return steps
}

/** Now and then a thrift deduction falls short or is missed. The next month makes it up. */
function exceptionFor(membershipNo: string, month: Month, today: CalendarDate): string | null {
  const ages = Array.from({ length: MONTHS_WITH_EXCEPTIONS }, (_, age) => age)
  const age = ages.find((months) => addMonths(month, months) === monthOf(today)) ?? NaN
  const turn = (age + Math.abs(Number(membershipNo) - SAMPLE_MEMBER)) % 14
  if (turn === 1) return '1500'
  return turn === 6 ? '0' : null
}

async function answer(
  admin: Context,
  id: string,
  month: Month,
  today: CalendarDate
): Promise<void> {
  const { items } = await recovery.listRows(admin, id, EVERY_ROW)
  for (const row of items.filter(({ accountType }) => accountType === 'deposit')) {
    const recoveredAmount = exceptionFor(row.membershipNo, month, today)
    if (recoveredAmount)
      await recovery.editRow(admin, { id, rowId: row.id }, { recoveredAmount }, {})
  }
  await recovery.markAllRecovered(admin, id, {})
}

/** A sheet for every month. This month's is only prepared, for whoever tries the demo to close. */
export async function recoverySteps(
  admin: Context,
  { after, today }: DemoSpan
): Promise<DemoStep[]> {
  const { items } = await recovery.listOfficeSheets(admin, { limit: 200 })
  const first = after ? addMonths(monthOf(after), -1) : monthOf(OPENED_ON)
  const steps: DemoStep[] = []
  for (let month = first; month <= monthOf(today); month = addMonths(month, 1)) {
    if (items.some((sheet) => sheet.month === month && sheet.postedOn)) continue
    const date = `${addMonths(month, 1)}-05`
    const run = async (then: Context): Promise<void> => {
      const { id } = await recovery.prepareSheet(then, month)
      if (month < monthOf(today)) await answer(then, id, month, today)
      if (date <= today) await recovery.postSheet(then, id, { date }, { confirm: true })
    }
    steps.push({ date: date <= today ? date : today, run })
  }
  return steps
}
