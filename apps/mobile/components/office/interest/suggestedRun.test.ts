import type { InterestRun, Scheme } from '@coop/contracts'
import { suggestedRun } from './suggestedRun'

const shares = { id: 'shares', ratePercent: null, method: null, roundTo: '0.01' } as Scheme
const lastYear = { fromMonth: '2025-04', toMonth: '2026-03' }
const paid = { category: 'dividend', method: 'closing', payToSchemeId: 'thrift' } as const
const last = { ...paid, ratePercent: '8', fromMonth: '2025-10', toMonth: '2026-03' } as InterestRun

test('a run is suggested like the last one, for the next months that are over', () => {
  const suggest = (run: InterestRun | undefined, lastOver: string) =>
    suggestedRun(shares, run, { lastYear, lastOver })
  expect(suggest(undefined, '2026-09')).toMatchObject({ ...lastYear, payToSchemeId: 'shares' })
  expect(suggest(last, '2026-09')).toMatchObject({
    ...paid,
    ...{ ratePercent: '', fromMonth: '2026-04', toMonth: '2026-09' },
  })
  expect(suggest(last, '2026-08')).toMatchObject({ fromMonth: '', toMonth: '' })
})
