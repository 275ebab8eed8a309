import { expect, test } from 'vitest'
import { sessionSchema } from './records/identity'

test('a session that the 0.1.0 app saved is still one, so an update signs nobody out', () => {
  const createdAt = '2026-01-01T00:00:00.000Z'
  const member = {
    ...{ id: 'm', societyId: 's', membershipNo: '1', fullName: 'Sample Member', createdAt },
    ...{ email: null, phone: null, username: 'member', role: 'member', status: 'active' },
  }
  const marks = { groupMark: ',', decimalMark: '.', upperGroupSize: 2 }
  const society = {
    ...{ id: 's', code: 'ABC123', name: 'Riverside', currency: 'INR', locale: 'en-IN', createdAt },
    ...{ timeZone: 'Asia/Kolkata', yearStarts: 4, activationRequired: true, dateOrder: 'dmy' },
    moneyStyle: { currency: 'INR', prefix: '₹', suffix: '', ...marks },
  }
  expect(sessionSchema.parse({ token: 't', member, society })).toMatchObject({ member, society })
})
