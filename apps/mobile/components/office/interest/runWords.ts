import type { RunCategory } from '@coop/contracts'
import { interestFor, isRate, toDecimal, type InterestMethod, type Rate } from '@coop/domain'
import { methodWords } from '@/components/office/schemes/schemeWords'
import type { Formats } from '@/lib/format'

export const RUNS = '/admin/interest'

export const runCategoryNames: Record<RunCategory, string> = {
  interest: 'Interest',
  dividend: 'Dividend',
}

const SAMPLE = 1_000_000
const SAMPLE_RATE = '6'

/** The method in a sentence, with an example at the rate that has been typed. */
export function explainMethod(
  {
    method,
    day,
    ratePercent,
  }: { method: InterestMethod; day?: number | null; ratePercent?: Rate | null },
  format: Formats
): string {
  const rate = ratePercent && isRate(ratePercent) ? ratePercent : SAMPLE_RATE
  const earns = (times: number, parts: number): string =>
    `earns ${format.money(toDecimal(interestFor(SAMPLE * times, rate, parts)))}`
  const examples: Record<InterestMethod, string> = {
    daily: `held for 30 days ${earns(30, 365)}`,
    monthly_lowest: `held from day ${day ?? 1} to the month’s end ${earns(1, 12)} for that month`,
    on_day: `held on day ${day ?? 1} ${earns(1, 12)} for that month`,
    closing: `held on the last day of a year ${earns(1, 1)}`,
  }
  const sample = format.money(toDecimal(SAMPLE))
  return `${methodWords[method].hint} At ${Number(rate)}%, ${sample} ${examples[method]}.`
}
