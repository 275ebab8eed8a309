import { DeviceEventEmitter, Platform } from 'react-native'
import { addDays } from '@coop/domain'
import { moneyAxis, timeTicks } from '@/lib/chartAxes'
import { filterRows, isSaved, summariseSaved } from '@/lib/savedHistory'
import {
  act,
  fill,
  fireEvent,
  holdReplies,
  network,
  openApp,
  pickDate,
  press,
  pullToRefresh,
  resize,
  screen,
  see,
  server,
  setOnline,
  stored,
  TABLET,
  waitFor,
} from '@/test/app'

async function saverWith(rows: [date: string, amount: string, description?: string][]) {
  const society = await server.addSociety()
  const saver = await society.addMember()
  const { id } = await society.openAccount(saver.member.id, { type: 'extra' })
  for (const [date, amount, description] of rows) {
    await society.post(id, date, amount, { description })
  }
  return { society, saver, id }
}

async function choosePeriod(from: string, to: string) {
  await press(/^Period/)
  await pickDate('From', from)
  await pickDate('To', to)
  await press('Show these dates')
}

const count = (text: string | RegExp) => screen.queryAllByText(text).length

test('a posted debit shows on pulling down, and the period survives turning the tablet', async () => {
  const { society, saver, id } = await saverWith([['2025-03-01', '1000', '<b>x</b>']])
  await openApp({ as: saver })
  await see('Total across 1 active account')
  expect(network.requests[0]).toBe('GET /home')
  await press('Accounts')
  await press(/^Thrift Deposit/)
  await see('1 Mar 2025 · Credit')

  // A transaction opened on Home goes back to Home, and leaves the account as it was.
  const turnTo = (name: string) =>
    act(async () => fireEvent.press(screen.getByRole('tab', { name })))
  await turnTo('Home')
  await press(/Thrift Deposit, balance/)
  await see('Balance before')
  if (Platform.OS === 'ios') await press('Back')
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await see('Total across 1 active account')
  await turnTo('Accounts')
  await see('1 Mar 2025 · Credit')
  await see('<b>x</b>')

  await society.post(id, '2025-03-31', '-250')
  await pullToRefresh()
  await screen.findByLabelText('Debit of ₹250.00 on 31 Mar 2025, balance ₹750.00, new')

  await choosePeriod('2025-03-31', '2025-03-31')
  await screen.findByLabelText('Balance chart: ₹750.00 on 31 Mar 2025.')
  const touch = { nativeEvent: { locationX: 5, pageX: 65 } }
  await act(async () => fireEvent(screen.getByRole('slider'), 'responderGrant', touch))
  await see('₹750.00 on 31 Mar 2025')

  resize(TABLET)
  await see('Debit')
  await screen.findByLabelText('Period: 31 Mar 2025')
  expect(count('<b>x</b>')).toBe(0)
})

test('a cold start with no network, or with a server that hangs, opens on what was saved', async () => {
  const { saver } = await saverWith([
    ['2025-03-01', '1000', 'Salary recovery'],
    ['2025-04-01', '-40', 'Locker rent'],
  ])
  await openApp({ as: saver })
  // Only the history's 120 chart points make what is stored this long.
  await waitFor(() => expect([...stored.values()].join('').length).toBeGreaterThan(8000))
  expect([...stored.values()].join('')).not.toContain('Locker')

  setOnline(false)
  await openApp()
  await see('₹960.00')
  await see(/^Offline · Last updated/)
  await press('Accounts')
  await press(/^Thrift Deposit/)
  await press('Search')
  await fill({ 'Search history': 'locker' })
  await waitFor(() => expect(count('Salary recovery')).toBe(0))
  await press(/^Locker rent/)
  await see('Balance before')

  const answer = holdReplies()
  setOnline(true)
  await openApp()
  await see('₹960.00')
  await answer()
})

test('what the device works out from its saved rows is what the server answers', async () => {
  const rows = Array.from({ length: 120 }, (_, index): [string, string, string] => [
    addDays('2025-01-01', 2 * Math.floor(index / 3)),
    `${index % 3 === 1 ? '-' : ''}${((index * 37) % 90) + 1}.${index % 4}0`,
    index % 2 ? 'Café' : 'Salary recovery',
  ])
  const { saver, id } = await saverWith(rows)
  const { history } = saver.api
  const params = { id }
  const recent = await history.recent({ params })
  const today = recent.summary.points.at(-1)!.date

  // The oldest saved day, 13 January, is cut in two by the end of the saved rows.
  expect(isSaved(recent, { from: '2025-01-13' })).toBe(false)
  for (const range of [
    { from: '2025-01-14' },
    { from: '2025-01-15', to: '2025-01-15' },
    { from: '2025-02-01', to: '2025-02-28' },
    { from: '2025-06-01', to: '2025-06-30' },
  ]) {
    expect(isSaved(recent, range)).toBe(true)
    expect(summariseSaved(recent, range, today)).toEqual(
      await history.summary({ params, query: range })
    )
    for (const more of [
      { kind: 'debit' as const },
      { category: 'payment' as const },
      { q: 'CAFÉ' },
      { q: '31' },
    ]) {
      const query = { ...range, ...more, limit: 200 }
      const { items } = await history.transactions({ params, query })
      expect(filterRows(recent.items, query, saver.society.moneyStyle)).toEqual(items)
    }
  }
})

test('a period before the books start shows no figure as zero', async () => {
  const { society, saver, id } = await saverWith([['2025-03-10', '1000']])
  await society.admin.api.accounts.update({ params: { id }, body: { balanceDate: '2025-03-10' } })
  await openApp({ as: saver, path: `/accounts/${id}`, size: TABLET })
  await choosePeriod('2025-02-01', '2025-02-28')
  await see(/records start on 10 Mar 2025/)
  expect(count('Not available')).toBe(4)
  await see('No records for this period')
  await choosePeriod('2025-02-01', '2025-03-31')
  await see(/This period starts on 10 Mar 2025/)
  expect(count('Not available')).toBe(0)
})

describe("the chart's axes", () => {
  const marks = { currency: 'INR', prefix: '₹', suffix: '', groupMark: ',', decimalMark: '.' }

  test.each([
    [[0], 2, '0', '50'],
    [[500_00], 2, '0', '500'],
    [[1_05_000_00, 1_30_350_00], 2, '0', '1.5 L'],
    [[-2_500_00, 4_000_00], 3, '−3 K', '4 K'],
    [[-70, -10], 3, '−0.7', '0'],
  ])('balances of %j', (balances, upperGroupSize, lowest, highest) => {
    const { low, high, label } = moneyAxis(balances, { ...marks, upperGroupSize })
    expect([label(low), label(high)]).toEqual([lowest, highest])
  })

  test.each([
    ['2026-03-01', '2026-03-01', ['1 Mar']],
    ['2026-03-01', '2026-03-31', ['1 Mar', '9 Mar', '17 Mar', '25 Mar']],
    ['2026-04-01', '2027-03-31', ['Apr', 'Jul', 'Oct', '2027']],
    ['2010-04-01', '2027-01-06', ['2015', '2020', '2025']],
  ])('from %s to %s', (from, to, labels) => {
    expect(timeTicks({ from, to }, 4, 'dmy').map((tick) => tick.label)).toEqual(labels)
  })
})
