import {
  addDays,
  addMonths,
  daysBetween,
  firstDayOf,
  formatDay,
  monthName,
  monthOf,
  type CalendarDate,
  type DateOrder,
  type MinorUnits,
  type MoneyStyle,
} from '@coop/domain'

type Unit = readonly [size: MinorUnits, name: string]

const ONE: Unit = [100, '']
const thousands: Unit[] = [
  [1e11, ' B'],
  [1e8, ' M'],
  [1e5, ' K'],
]
const lakhs: Unit[] = [
  [1e9, ' Cr'],
  [1e7, ' L'],
  [1e5, ' K'],
]

export interface MoneyAxis {
  low: MinorUnits
  high: MinorUnits
  label: (value: MinorUnits) => string
}

/** Round ends that hold zero and every balance, each of which a short label states exactly. */
export function moneyAxis(balances: MinorUnits[], style: MoneyStyle): MoneyAxis {
  const [least, most] = [Math.min(0, ...balances), Math.max(0, ...balances)]
  const largest = Math.max(most, -least)
  const units = style.upperGroupSize === 2 ? lakhs : thousands
  const [size, name] = units.find(([unit]) => largest >= unit) ?? ONE
  const spread = most - least || 100 * size
  const power = 10 ** Math.floor(Math.log10(spread))
  const step = Math.max(spread / power < 4 ? power / 2 : power, size / 100)
  const [low, high] = [Math.floor(least / step) * step, Math.ceil(most / step) * step]
  const label = (value: MinorUnits): string => {
    const figure = String(Math.round((value * 100) / size) / 100)
    return value === 0 ? '0' : figure.replace('-', '−').replace('.', style.decimalMark) + name
  }
  return { low, high: low < high ? high : step, label }
}

export interface Tick {
  /** How far along the axis, from 0 to 1. */
  at: number
  label: string
}

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600]
const DAYS_IN_A_MONTH = 30.4

/** At most `room` labels: days over a short span, then months, then years. */
export function timeTicks(
  { from, to }: { from: CalendarDate; to: CalendarDate },
  room: number,
  order: DateOrder
): Tick[] {
  const days = daysBetween(from, to) + 1
  const tick = (date: CalendarDate, label: string): Tick => ({
    at: daysBetween(from, date) / days,
    label,
  })
  if (days <= 62) {
    const every = Math.ceil(days / room)
    return Array.from({ length: Math.ceil(days / every) }, (_, index) =>
      addDays(from, index * every)
    ).map((date) => tick(date, formatDay(date, order)))
  }
  const every =
    MONTH_STEPS.find((months) => days / (months * DAYS_IN_A_MONTH) <= room + 0.1) ?? 1200
  const ticks: Tick[] = []
  for (let month = monthOf(from); firstDayOf(month) <= to; month = addMonths(month, 1)) {
    const index = +month.slice(0, 4) * 12 + +month.slice(5) - 1
    if (index % every !== 0 || firstDayOf(month) < from) continue
    const label = index % 12 === 0 ? month.slice(0, 4) : monthName(month).slice(0, 3)
    ticks.push(tick(firstDayOf(month), label))
  }
  return ticks
}
