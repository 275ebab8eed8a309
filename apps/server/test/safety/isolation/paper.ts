import type { Expectation } from './expectations'
import { DATE, type Things } from './things'

export const paperExpectations: Record<string, Expectation> = {
  'GET /year-statement/link': [
    'ownerAndAdmin',
    ({ owner }: Things) => ({ query: `memberId=${owner.member.id}`, outsiderGets: 404 }),
  ],
  'GET /admin/year-statements/link': ['admin'],
  'GET /admin/year-statements/progress': ['admin'],
  'GET /admin/reports/schemes': ['admin'],
  'GET /admin/reports/members': ['admin'],
  'GET /admin/reports/day-book': ['admin'],
  'GET /admin/reports/day-book/entries': ['admin', () => ({ query: `date=${DATE}` })],
  'GET /admin/reports/schemes/link': ['admin', () => ({ query: 'format=csv' })],
  'GET /admin/reports/members/link': ['admin', () => ({ query: 'format=csv' })],
  'GET /admin/reports/day-book/link': ['admin', () => ({ query: 'format=csv' })],
}
