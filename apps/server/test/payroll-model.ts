// The rules for monthly payments and loans, written as plainly as they can be, in whole paise.

export interface ModelRow {
  due: number
  /** The month's own amount and the shortfall before it, when the row was first made. */
  usual: number
  carried: number
  interest: number
  recovered: number | null
}

interface Counter {
  date: string
  amount: number
  forMonth: string
}

export const arrearsOf = ({ due, usual, carried }: ModelRow) =>
  Math.min(Math.max(due - usual, 0), carried)

/** A savings account with a monthly amount or, with a principal, a loan at 12% in equal parts. */
export class ModelAccount {
  readonly rows = new Map<string, ModelRow>()
  readonly counter: Counter[] = []

  constructor(
    readonly saved: { id: string; accountNo: string },
    readonly monthly: number,
    /** The posting date of each posted month. */
    readonly posted: Map<string, string>,
    readonly principal = 0
  ) {}

  /** Interest and payments in the order of their dates. */
  #replay(withUnposted: boolean) {
    const events = this.counter.map(({ date, amount }) => ({ date, interest: 0, paid: amount }))
    for (const [month, { interest, recovered, due }] of this.rows) {
      const date = this.posted.get(month) ?? (withUnposted ? `9${month}` : null)
      if (date) events.push({ date, interest, paid: recovered ?? due })
    }
    let [balance, unpaid] = [-this.principal, 0]
    for (const { interest, paid } of events.sort((a, b) => a.date.localeCompare(b.date))) {
      balance += paid - interest
      unpaid = Math.max(unpaid + interest - paid, 0)
    }
    return { balance, unpaid }
  }

  get balance() {
    return this.#replay(false).balance
  }

  /** Month by month. On a loan, what a month did not need lowers the figure only down to zero. */
  behind(withUnanswered = false) {
    const events: { at: string; gap?: number; over?: number }[] = []
    for (const [month, row] of this.rows) {
      if (!withUnanswered && row.recovered === null) continue
      let gap = row.due - arrearsOf(row) - (row.recovered ?? row.due)
      for (const { date, amount } of this.counter.filter(({ forMonth }) => forMonth === month)) {
        const used = this.principal ? Math.min(amount, Math.max(gap, 0)) : amount
        gap -= used
        events.push({ at: date, over: amount - used })
      }
      events.push({ at: month, gap })
    }
    let behind = 0
    for (const { gap = 0, over = 0 } of events.sort((a, b) => a.at.localeCompare(b.at))) {
      behind += gap - Math.min(over, Math.max(behind, 0))
    }
    return behind
  }

  /** For the month after all those that have a row. */
  prepare(month: string) {
    this.rows.delete(month)
    const { balance, unpaid } = this.#replay(true)
    const interest = this.principal ? Math.floor((-balance - unpaid + 50) / 100) : 0
    const [usual, carried] = [this.monthly + interest, Math.max(this.behind(true), 0)]
    this.rows.set(month, { due: usual + carried, usual, carried, interest, recovered: null })
  }
}
