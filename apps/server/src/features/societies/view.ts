import type { Society } from '@coop/contracts'
import { dateOrderFor, moneyStyleFor } from '@coop/domain'
import { toInstant } from '../../platform/clock'
import type { SocietyRow } from '../../platform/database/tables'

type Styles = Pick<Society, 'moneyStyle' | 'dateOrder'>

// Every request needs these, and Intl is slow to work them out.
const knownStyles = new Map<string, Styles>()

function stylesOf({ locale, currency }: SocietyRow): Styles {
  const name = `${locale} ${currency}`
  let styles = knownStyles.get(name)
  if (!styles) {
    styles = { moneyStyle: moneyStyleFor(locale, currency), dateOrder: dateOrderFor(locale) }
    knownStyles.set(name, styles)
  }
  return styles
}

export function toSociety(row: SocietyRow): Society {
  const { moneyStyle, dateOrder } = stylesOf(row)
  return {
    id: row.id,
    code: row.code,
    name: row.name,
    address: row.address,
    registrationNo: row.registrationNo,
    currency: row.currency,
    locale: row.locale,
    timeZone: row.timeZone,
    yearStarts: row.yearStarts,
    activationRequired: row.activationRequired === 1,
    lockedThrough: row.lockedThrough,
    moneyStyle,
    dateOrder,
    createdAt: toInstant(row.createdAt),
  }
}
