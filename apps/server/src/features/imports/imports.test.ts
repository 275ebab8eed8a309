import { limits, type ImportKind, type ImportOptions, type NewSociety } from '@coop/contracts'
import iconv from 'iconv-lite'
import { describe, expect, test } from 'vitest'
import { pdfPages } from '../../../test/files'
import { PASSWORD } from '../../../test/society'
import { workbookOf } from '../../../test/tables'
import { fileForm } from '../../../test/uploads'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()

const MEMBERS = 'Membership No.,Name,E-mail\n0073,Zoë Rao,zoe@example.org\n0074,=1+1,N/A'
const ACCOUNTS = 'membershipNo,accountNo,schemeName,type,openedOn,openingBalance,balanceDate\n'
const MOVES = 'accountNo,date,kind,amount,description\n'

async function office(details: Partial<NewSociety> = {}) {
  const society = await server.addSociety(details)
  const { api } = society.admin
  const send = (kind: ImportKind, file: string | Buffer, query: Partial<ImportOptions> = {}) =>
    api.imports[kind]({ form: fileForm(`${kind}.csv`, file), query })
  const errorsOf = async (kind: ImportKind, file: string) => {
    const { status, rows } = await refusalOf(send(kind, file))
    expect(status).toBe(422)
    return rows.map(({ line, column, message }) => `${line} ${column}: ${message}`)
  }
  const undo = ({ id }: { id: string | null }) => api.imports.undo({ params: { id: id ?? '' } })
  const accountOf = async (q: string) => (await api.accounts.search({ query: { q } })).items[0]!
  const historyOf = async (accountNo: string) => {
    const { id } = await accountOf(accountNo)
    return (await api.history.transactions({ params: { id } })).items.reverse()
  }
  const balancesOf = async (accountNo: string) =>
    (await historyOf(accountNo)).map((row) => Number(row.balanceAfter))
  return { ...society, api, send, errorsOf, undo, accountOf, historyOf, balancesOf }
}

/** With the deposit account TD-0073, which holds 100 on 1 January 2026. */
async function officeWithAccount(details?: Partial<NewSociety>) {
  const here = await office(details)
  const members = await here.send('members', MEMBERS)
  const row = '0073,TD-0073,Thrift,Deposit,1/1/2020,100,1/1/2026'
  return { ...here, members, accounts: await here.send('accounts', ACCOUNTS + row) }
}

test('progress is told to the importing session alone, and ends with the import', async () => {
  const [here, other] = [await office(), await office()]
  const progressFor = async ({ api }: typeof here) => (await api.imports.progress()).progress
  let sending: Promise<unknown> | undefined
  // Holding the society's write lock keeps the import waiting at its check.
  await server.platform.db.write(here.admin.society.id, async () => {
    sending = here.send('members', MEMBERS)
    await expect
      .poll(() => progressFor(here), { timeout: 20_000 })
      .toEqual({ stage: 'checking', done: 0, total: 2 })
    expect(await progressFor(other)).toBeNull()
  })
  await sending
  expect(await progressFor(here)).toBeNull()
})

test('a file of several slices is refused whole, with the lines at fault in each', async () => {
  const { send, errorsOf, balancesOf } = await office()
  await send('members', MEMBERS)
  await send(
    'accounts',
    ACCOUNTS + [...'ABC'].map((no) => `0073,${no},T,deposit,1/1/2020,,`).join('\n')
  )
  const filler = Array.from({ length: 8000 }, (_, at) => `${'AB'[at % 2]},2/1/2020,credit,1,`)
  const fileWith = (...last: string[]) => MOVES + [...filler, ...last].join('\n')
  const faulty = fileWith('C,3/1/2020,debit,1,', 'B,3/1/2020,debit,4001,')
  expect(await errorsOf('transactions', faulty)).toEqual([
    expect.stringMatching(/^8002 amount: This would take C below zero/),
    expect.stringMatching(/^8003 amount: This would take B below zero/),
  ])
  expect(await balancesOf('A')).toEqual([])

  await send('transactions', fileWith('C,3/1/2020,credit,7,', 'A,3/1/2020,debit,3999,'))
  const last = await Promise.all([...'ABC'].map(async (no) => (await balancesOf(no)).at(-1)))
  expect(last).toEqual([1, 4000, 7])
})

describe('members and accounts', () => {
  test('a preview gives the control totals and saves nothing', async () => {
    const { send, api, balancesOf, accountOf, post } = await office()
    await send('members', MEMBERS)
    const file =
      ACCOUNTS +
      '0073,A1,Thrift,deposit,04/03/2020,"1,25,000.50",31/03/2025\n' +
      '0074,A2,thrift,deposit,1-Apr-21,0,\n0074,A3,Welfare,extra,1-Apr-21,-40,'
    const preview = await send('accounts', file, { dryRun: true })
    expect(preview).toMatchObject({ id: null, rowCount: 3, holders: 2, credits: '125000.50' })
    expect(preview.schemes).toEqual([
      { name: 'Thrift', accounts: 2, balance: '125000.50' },
      { name: 'Welfare', accounts: 1, balance: '-40.00' },
    ])
    expect(preview.sample[0]?.detail).toContain('opened 4 Mar 2020 · balance on 31 Mar 2025')
    expect((await api.accounts.search()).items).toEqual([])

    expect(await send('accounts', file)).toEqual({ ...preview, id: expect.any(String) })
    expect(await Promise.all(['A1', 'A2', 'A3'].map(balancesOf))).toEqual([[125000.5], [], [-40]])
    const early = await refusalOf(post((await accountOf('A1')).id, '2025-03-30', '5'))
    expect(early.message).toContain('already counts')
  })

  test('every fault is listed, and none of the good rows is saved', async () => {
    const { errorsOf, api } = await officeWithAccount()
    const members = 'membershipNo,fullName,email\n1,Good,\n0073,Twin,\nm2,A,a@\nM2,,\n1.23E+11,B,'
    expect(await errorsOf('members', members)).toEqual([
      '3 membershipNo: Zoë Rao already has the number 0073',
      expect.stringMatching(/^4 email: /),
      "5 fullName: This cell can't be empty",
      '5 membershipNo: M2 is also on line 4',
      expect.stringMatching(/^6 membershipNo: The spreadsheet shortened/),
    ])
    const accounts =
      '73,B1,S,loan,1/1/2020,,\n0073,td-0073,S,extra,1/1/2999,,\n0073,B2,S,deposit,1/1/2020,-1,1/1/2019'
    expect(await errorsOf('accounts', ACCOUNTS + accounts)).toEqual([
      '2 type: "loan" is not one of: deposit, contribution, extra',
      expect.stringMatching(/^2 membershipNo: No member has the number 73. Did you mean 0073\?/),
      "3 openedOn: The date can't be after today",
      '3 accountNo: There is already an account td-0073',
      '4 balanceDate: This is before the account was opened',
      "4 openingBalance: A deposit account can't be below zero",
    ])
    expect((await api.members.list()).items).toHaveLength(3)
  })

  test('a balance is never passed over for its heading, nor parted from its date', async () => {
    const { send, errorsOf } = await officeWithAccount()
    const headed = (heading: string) =>
      `Member No,A/c No,Scheme,Type,Opened On,${heading}\n0074,N1,Thrift,deposit,1/1/2020,5000`
    for (const heading of ['Opening Balance Rs.', 'Op. Balance', 'Balance B/F']) {
      expect(await send('accounts', headed(heading), { dryRun: true })).toMatchObject({
        credits: '5000.00',
      })
    }
    expect(await errorsOf('accounts', headed('Opening Balance KES'))).toEqual([
      expect.stringMatching(/^1 openingBalance: .*looks like the opening balance/),
    ])
    expect(await errorsOf('accounts', headed('Balance (as on 31.03.2026)'))).toEqual([
      expect.stringMatching(/^1 balanceDate: .*names a date/),
    ])
    const counted = await send('members', 'Member No,Name\n5,Five\nTotal,1', { dryRun: true })
    expect(counted.rowCount).toBe(1)
  })

  test('the books begin with the opening balance, wherever it is moved', async () => {
    const { api, accountOf, historyOf, post } = await officeWithAccount()
    const account = { id: (await accountOf('TD-0073')).id }
    const params = { id: (await historyOf('TD-0073'))[0]!.id }
    const move = (date: string, version: number) =>
      api.ledger.edit({ params, body: { date, version } })
    const statement = (to: string) =>
      api.statements.link({ params: account, query: { from: '2021-04-01', to } })
    const outOfRange = { status: 422, code: 'date_out_of_range' }

    await move('2026-03-01', 1)
    expect(await refusalOf(post(account.id, '2026-02-01', '5'))).toMatchObject(outOfRange)
    expect(await refusalOf(statement('2026-02-28'))).toMatchObject(outOfRange)
    expect((await statement('2026-03-31')).fileName).toContain('2026-03-01 to 2026-03-31')
    await move('2025-12-01', 2)
    await post(account.id, '2026-02-01', '5')
    expect(await refusalOf(move('2026-03-01', 3))).toMatchObject(outOfRange)
    const early = api.accounts.update({ params: account, body: { balanceDate: '2019-01-01' } })
    expect(await refusalOf(early)).toMatchObject(outOfRange)
    await api.ledger.remove({ params, query: { version: 3 } })
    expect((await accountOf('TD-0073')).balanceDate).toBeNull()
  })

  test('the same person without their zeros needs a confirmation', async () => {
    const { send } = await officeWithAccount()
    const refusal = await refusalOf(send('members', 'membershipNo,fullName\n73,zoë rao'))
    expect(refusal.code).toBe('confirmation_required')
    expect((await send('members', 'membershipNo,fullName\n73,Another')).rowCount).toBe(1)
  })
})

describe('transactions', () => {
  test("rows of one day keep the file's order, and newest first is read upwards", async () => {
    const { send, balancesOf } = await officeWithAccount()
    const day = ['credit,400', 'debit,450', 'Cr,300', 'DR,325']
    await send('transactions', MOVES + day.map((row) => `TD-0073,5/3/2026,${row}`).join('\n'))
    const bank =
      'Transaction Date,Transaction Type,Account Number,Debit Amount,Credit Amount,Balance\n' +
      '07/03/2026,BP,td-0073,90,,5\n07/03/2026,BGC,td-0073,,60,95\n06/03/2026,BGC,td-0073,0,10,35'
    expect((await send('transactions', bank)).notes).toEqual([
      'These columns are not read: Transaction Type, Balance.',
      expect.stringContaining('bottom up'),
    ])
    expect(await balancesOf('TD-0073')).toEqual([100, 500, 50, 350, 25, 35, 95, 5])
  })

  test('identical rows both post, but the same file is taken once, in any form', async () => {
    const { send, balancesOf } = await officeWithAccount()
    const file = MOVES + 'TD-0073,2026-03-05,credit,250,Café dues\n'.repeat(2)
    const preview = await send('transactions', file, { dryRun: true })
    expect(preview.notes).toEqual([expect.stringContaining('identical to an earlier one (line 3)')])
    const both = await Promise.allSettled([send('transactions', file), send('transactions', file)])
    expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])

    const row = ['TD-0073', new Date('2026-03-05'), 'Cr', 250, 'Café dues']
    const utf16 = iconv.encode(file.replaceAll(',', '\t'), 'utf16le', { addBOM: true })
    for (const again of [file, utf16, workbookOf([MOVES.trim().split(','), row, row])]) {
      const refusal = await refusalOf(send('transactions', again, { confirm: true }))
      expect([refusal.status, refusal.code]).toEqual([409, 'already_imported'])
    }
    expect(await balancesOf('TD-0073')).toEqual([100, 350, 600])
  })

  test('rows that match transactions already there need a confirmation', async () => {
    const { send, post, accountOf, balancesOf } = await officeWithAccount()
    await post((await accountOf('TD-0073')).id, '2026-03-05', '250')
    const file =
      MOVES + 'TD-0073,5/3/26,credit,250,a\nTD-0073,5/3/26,credit,250,b\nTD-0073,4/3/26,debit,1,'
    expect(await send('transactions', file, { dryRun: true })).toMatchObject({
      matches: 1,
      warning: expect.stringContaining('(line 2)'),
      from: '2026-03-04',
    })
    expect((await refusalOf(send('transactions', file))).status).toBe(409)
    expect(await balancesOf('TD-0073')).toEqual([100, 350])
    await send('transactions', file, { confirm: true })
    expect(await balancesOf('TD-0073')).toEqual([100, 99, 349, 599, 849])
  })

  test("the ledger's refusals come by line, and an unread row causes no false one", async () => {
    const { errorsOf, balancesOf } = await officeWithAccount()
    const overdraft = 'TD-0073,2/3/26,debit,150,'
    expect(await errorsOf('transactions', `${MOVES}X,1/3/26,credit,0,\n${overdraft}`)).toEqual([
      '2 amount: The row needs an amount of more than zero',
      '2 accountNo: No account has the number X.',
      '3 amount: This would take TD-0073 below zero on 2 Mar 2026, to −₹50.00',
    ])
    expect(await errorsOf('transactions', `${MOVES}TD73,1/3/26,credit,90,\n${overdraft}`)).toEqual([
      '2 accountNo: No account has the number TD73. Did you mean TD-0073?',
    ])
    const early = 'TD-0073,31/12/25,credit,5,\nTD-0073,1/3/26,debit,-5,'
    expect(await errorsOf('transactions', MOVES + early)).toEqual([
      expect.stringMatching(/^2 date: The opening balance/),
      expect.stringMatching(/^3 amount: .*minus sign/),
    ])
    expect(await balancesOf('TD-0073')).toEqual([100])
  })

  test("amounts follow the society's marks, and text stays text", async () => {
    const { send, historyOf } = await officeWithAccount({ locale: 'de-DE', currency: 'EUR' })
    await send('transactions', `${MOVES}TD-0073,4.3.2026,credit,2.500,=1+1 <b>x</b>`)
    expect((await historyOf('TD-0073'))[1]).toMatchObject({
      amount: '2500.00',
      description: '=1+1 <b>x</b>',
    })
  })
})

describe('undo', () => {
  test('takes imports out in reverse order, as corrections, and frees their files', async () => {
    const { send, undo, api, members, accounts, balancesOf } = await officeWithAccount()
    const rows = Array.from({ length: 2500 }, (_, no) => `TD-0073,5/3/26,credit,1,No ${no}`)
    const moves = await send('transactions', MOVES + rows.join('\n'))
    expect((await refusalOf(undo(members))).message).toContain('Zoë Rao has the account TD-0073')
    expect((await refusalOf(undo(accounts))).message).toContain('TD-0073 has been posted to')

    const undone = await undo(moves)
    expect(await undo(moves)).toEqual(undone)
    expect(await balancesOf('TD-0073')).toEqual([100])
    expect((await api.ledger.societyCorrections()).items.slice(0, 2)).toMatchObject([
      { action: 'undo_import', reason: '2,500 transactions from transactions.csv' },
      { action: 'delete', accountNo: 'TD-0073' },
    ])
    await undo(accounts)
    await undo(members)
    expect((await api.members.list()).items).toHaveLength(1)
    await send('members', MEMBERS)
    const { items } = await api.imports.list()
    expect(items.map((each) => each.undoneBy)).toEqual([null, ...Array(3).fill('Sample Secretary')])
  })

  test('is still possible after a form was saved untouched', async () => {
    const { api, accountOf, accounts, members, undo } = await officeWithAccount()
    const { id, schemeName, memberId, memberName } = await accountOf('TD-0073')
    await api.accounts.update({ params: { id }, body: { schemeName } })
    await api.members.update({
      params: { id: memberId },
      body: { fullName: memberName, phone: '' },
    })
    for (const past of [accounts, members]) expect((await undo(past)).undoneAt).not.toBeNull()
  })

  test('is refused after an edit, or where the ledger forbids it', async () => {
    const { send, undo, api, post, accountOf, historyOf, balancesOf } = await officeWithAccount()
    const spent = await send('transactions', `${MOVES}TD-0073,5/3/26,credit,500,`)
    await post((await accountOf('TD-0073')).id, '2026-04-01', '-400')
    expect(await refusalOf(undo(spent))).toMatchObject({ code: 'overdraft' })

    const edited = await send('transactions', `${MOVES}TD-0073,5/4/26,credit,7,`)
    const { id, version } = (await historyOf('TD-0073'))[3]!
    await api.ledger.edit({ params: { id }, body: { version, amount: '8' } })
    expect((await refusalOf(undo(edited))).message).toContain('1 of its transactions has since')
    expect(await balancesOf('TD-0073')).toEqual([100, 600, 200, 208])

    const members = await send('members', 'membershipNo,fullName\nE1,One\nE2,Two')
    const [one] = (await api.members.list({ query: { q: 'E1' } })).items
    await api.members.update({ params: { id: one!.id }, body: { fullName: 'Uno' } })
    expect((await refusalOf(undo(members))).status).toBe(409)
    expect((await api.members.list()).items).toHaveLength(5)
  })
})

describe('activation codes', () => {
  test('can be fetched for a day after the import, and reissued', async () => {
    const { send, undo, api, visitor, code } = await office()
    const imported = await send('members', MEMBERS)
    const download = async (id: string, format: 'csv' | 'pdf') => {
      const { url } = await api.activationCodes.link({ params: { id }, query: { format } })
      return fetch(server.url + url)
    }
    const codesIn = async (id: string) => {
      const lines = (await (await download(id, 'csv')).text()).trim().split('\r\n')
      return lines.slice(1).map((line) => line.split(','))
    }
    const register = (membershipNo: string, activationCode?: string) => {
      const signIn = { username: `user${membershipNo}`, password: PASSWORD }
      return visitor.auth.register({
        body: { societyCode: code, membershipNo, activationCode, ...signIn },
      })
    }

    const [zoe, formula] = await codesIn(imported.id!)
    expect(formula?.[1]).toBe("'=1+1")
    expect((await server.mails()).join()).toContain(`Activation code: ${zoe?.[3]}`)
    const [page] = await pdfPages(
      Buffer.from(await (await download(imported.id!, 'pdf')).arrayBuffer())
    )
    expect(page).toMatch(new RegExp(`Zoë Rao .* 0073 Activation code ${zoe?.[3]} .* =1\\+1 `))
    await register('0073', zoe?.[3])
    expect(await codesIn(imported.id!)).toEqual([formula])
    expect((await refusalOf(undo(imported))).message).toContain('Zoë Rao has registered')

    const batch = await api.activationCodes.reissue()
    expect(await api.activationCodes.batches()).toEqual({ pendingMembers: 1, batches: [batch] })
    const [fresh] = await codesIn(batch.id)
    await server.platform.db.write('test', (tx) =>
      tx
        .updateTable('codeBatches')
        .set({ members: limits.printedSlips + 1 })
        .where('id', '=', batch.id)
        .execute()
    )
    expect((await refusalOf(download(batch.id, 'pdf'))).code).toBe('limit_exceeded')
    server.clock.advance(25 * 3_600_000)
    expect((await refusalOf(download(batch.id, 'csv'))).status).toBe(404)
    await refusalOf(register('0074', formula?.[3]))
    await register('0074', fresh?.[3])
  })
})

test('each template, once filled in, imports', async () => {
  const { api, send } = await office()
  const rows = {
    members: '1,A,,',
    accounts: '1,A1,S,extra,1/1/20,,',
    transactions: 'A1,1/1/21,debit,5,,',
  }
  for (const kind of ['members', 'accounts', 'transactions'] as const) {
    const { url } = await api.imports.templateLink({ query: { kind } })
    const template = await (await fetch(server.url + url)).text()
    expect(await send(kind, template + rows[kind])).toMatchObject({ rowCount: 1, notes: [] })
  }
})

test('files past a limit are refused, and a flood of errors is cut short', async () => {
  const { send } = await office()
  expect((await refusalOf(send('members', Buffer.alloc(limits.tableBytes + 1)))).status).toBe(413)
  const rowsOf = (count: number) => `membershipNo,fullName\n${'1,\n'.repeat(count)}`
  expect((await refusalOf(send('members', rowsOf(limits.tableRows + 100)))).status).toBe(413)
  const flood = await refusalOf(send('members', rowsOf(6000)))
  expect(flood.message).toContain('11,999 problems')
  expect(flood.rows).toHaveLength(limits.listedRowErrors)
})
