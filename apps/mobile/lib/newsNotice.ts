import type { Headline } from '@coop/contracts'
import type { LocalNotice } from './device/localNotice'

const titles = { news: 'Society news', event: 'New event', announcement: 'New announcement' }

// Figures beside a currency, or grouped, or too long for a year.
const AMOUNT =
  /\p{Sc}\s*\d|\d\s*\p{Sc}|\b(Rs|Re|KSh|[A-Z]{3})\.?\s*(?!20\d\d\b)\d|\d[.,]\d\d|\d{5}|\d\/[-=]/u

/** A locked phone shows its notices to anyone, so a title that may hold an amount is left out. */
export function noticeOf({ id, type, title }: Headline): LocalNotice {
  const body = AMOUNT.test(title) ? 'Open the app to read it.' : title
  return { href: `/news/${id}`, title: titles[type], body }
}
