export const script = `
create index workings_paid_elsewhere on workings ("accountId") where "accountId" <> "paidToId";
`
