import type { EntryWorking } from '@coop/contracts'
import { addMonths, toDecimal, type MinorUnits, type Month, type Working } from '@coop/domain'
import type { WorkingRow } from '../../platform/database/tables'
import type { LoanCharge } from '../recovery/service'

type About = Pick<EntryWorking, 'basis' | 'day' | 'ratePercent' | 'roundTo' | 'accountNo'>

/** A working as it is stored: compact, since a run keeps one for every account. */
interface Figures extends About {
  fromMonth: Month
  months: [balance: MinorUnits, interest: MinorUnits][]
}

export function writeFigures(about: About, { months }: Working): string {
  const figures: Figures = {
    ...about,
    fromMonth: months[0]?.month ?? '',
    months: months.map(({ balance, interest }) => [balance, interest]),
  }
  return JSON.stringify(figures)
}

export function readFigures(row: WorkingRow): Figures {
  return JSON.parse(row.figures) as Figures
}

export function toWorking(row: WorkingRow): EntryWorking {
  const { fromMonth, months, ...about } = readFigures(row)
  const total = months.reduce((sum, [, interest]) => sum + interest, 0)
  return {
    ...about,
    months: months.map(([balance, interest], index) => ({
      month: addMonths(fromMonth, index),
      balance: toDecimal(balance),
      interest: toDecimal(interest),
    })),
    total: toDecimal(total),
    paidBefore: toDecimal(total - row.amount),
  }
}

export function toLoanWorking(charge: LoanCharge, accountNo: string): EntryWorking {
  const { month, ratePercent } = charge
  const [balance, interest] = [toDecimal(charge.principal), toDecimal(charge.interest)]
  return {
    ...{ basis: 'loan', day: null, ratePercent, roundTo: '0.01', accountNo },
    ...{ months: [{ month, balance, interest }], total: interest, paidBefore: toDecimal(0) },
  }
}
