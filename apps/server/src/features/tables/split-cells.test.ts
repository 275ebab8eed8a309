import { moneyStyleFor } from '@coop/domain'
import { expect, test } from 'vitest'
import { habits, layout, read } from '../../../test/table-reading'

const sheet = {
  columns: {
    accountNo: { type: 'number' },
    due: { type: 'amount' },
    recovered: { type: 'amount' },
  },
} as const

/** Rows are parted by spaces, and each gets an account number. */
function errorsIn(headings: string, rows: string, by = habits as Parameters<typeof read>[2]) {
  const file = [`accountNo,${headings}`, ...rows.split(' ').map((row) => `A,${row}`)].join('\n')
  return read(file, headings.startsWith('due') ? sheet : layout, by).then(({ errors }) => errors)
}

const split = (line: number) => expect.stringMatching(`^${line} .* split at its comma.*\\.xlsx`)

test('an amount split at its comma is never read as its first half', async () => {
  for (const rows of [
    'A,12,000',
    'A,12,500,',
    'A,12,500,rent',
    'A,1,25,000.50,x',
    'B,5,\nA,12,5,',
    'B,5,\nA,12,500',
  ]) {
    const { errors } = await read(`accountNo,amount,note\n${rows}`)
    expect(errors).toEqual([expect.stringMatching(/^[23] amount: .* split at its comma/)])
  }
  for (const file of [
    'accountNo,amount,note,date\nA,12,500',
    'accountNo,amount,note,date\nB,5,rent,\nA,12,500',
    'accountNo,amount,note,date\nA,12,500.50,',
    'accountNo,amount,\nB,5,\nA,12,500',
  ]) {
    expect((await read(file)).errors).toEqual([expect.stringMatching(/split at its comma/)])
  }
  expect((await read('accountNo,amount,note,date\nA,500,101\nB,60,rent')).errors).toEqual([])
  expect((await read('accountNo,amount,balance\nA,500,750.50')).errors).toEqual([])
  expect((await read('accountNo,amount,note\nA,500,101,\nB,6000,rent,')).errors).toEqual([])
})

test.each([
  ['amount,note', '12,500', 2],
  ['amount,note', '300,CHQ1 12,500', 3],
  ['amount,note', '5000,CHQ1 12,345', 3],
  ['amount,note', '300,rent 125,500', 3],
  ['amount,note', '300,rent Rs.12,500/-', 3],
  ['amount,note', '100,123 5000,124 12,500', 4],
  ['amount,note', `${'5000,400123 '.repeat(9)}12,500`, 11],
  ['amount,note', `${'5000,317 '.repeat(9)}12,500`, 11],
  ['amount,note', '50,101 50,102 50,103 12,345 50,104 50,105', 5],
  ['amount,note', '60 70,rent 100,123', 4],
  ['amount,note,purpose', '300,CHQ1,rent 12,500,CHQ2', 3],
  ['amount,note,purpose', '300,CHQ1,rent 1,25,123', 3],
  ['amount,balance', '300,300 12,500', 3],
  ['due,recovered,remarks', '900,900,ok 1,500,1500', 3],
  ['due,recovered,remarks', '900,900,ok 500,1,500', 3],
  ['due,recovered,remarks', `${'5000,500,ok '.repeat(5)}1,500,1500`, 7],
  ['amount,note,purpose', `${'5000,317,rent '.repeat(5)}12,500,CHQ2`, 7],
  ['amount,note,purpose', `${'5000,400123,rent '.repeat(5)}12,500,rent`, 7],
  ['amount,note', `${'5000,500 '.repeat(5)}60 70,rent 12,500`, 9],
])('%s with %s can be read both ways, and is refused', async (headings, rows, line) => {
  expect(await errorsIn(headings, rows)).toEqual([split(line)])
})

test.each([
  ['amount,note', '100,123'],
  ['amount,note', '100,123 50, 5000,'],
  ['amount,note', '50,499 20,500 75,501'],
  ['amount,note', '100,123 250,870 400,315'],
  ['amount,note', `${'5000,317 '.repeat(5)}50,210`],
  ['amount,note', '50,101 50,102 50,103 20,107 50,110 50,111'],
  ['amount,note', `${'5000, '.repeat(5)}60,rent 50,200`],
  ['amount,note', '12.00,500 "12,500",7'],
  ['amount,balance', '500,500 250,750'],
  ['due,recovered', '500,500 50,100 12,500'],
  ['due,recovered,remarks', '500,500, 50,100, 50,100,advance'],
  ['due,recovered,outstanding', `${'500,500,0 '.repeat(5)}50,100,-50`],
  ['due,recovered,difference', '900,900,0 500,50,450'],
  ['due,recovered,outstanding,remarks', '500,500,0 900,900,0,leave'],
  ['due,recovered,department', `${'1500,1500,200 '.repeat(5)}75,75,200`],
  ['amount,balance', '1000,25 75,100'],
  ['amount,note,purpose', '5000,317,cash 50,900,cash'],
])('%s with %s is taken as it stands', async (headings, rows) => {
  expect(await errorsIn(headings, rows)).toEqual([])
})

test('where the society writes a decimal comma, that splits an amount too', async () => {
  const german = { ...habits, moneyStyle: moneyStyleFor('de-DE', 'EUR') }
  expect(await errorsIn('amount,note', '300,Miete 120,55', german)).toEqual([split(3)])
  expect(await errorsIn('amount,note', '300,Miete 120,55')).toEqual([])
})
