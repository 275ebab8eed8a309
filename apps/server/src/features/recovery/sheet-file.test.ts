import { expect, test } from 'vitest'
import { useOffices } from '../../../test/imports'
import { fileForm } from '../../../test/uploads'
import { refusalOf } from '../../../test/use-server'

const { office } = await useOffices()

const REGISTER = `M.No,Emp No,Name,Share Capital,Thrift Deposit,Surety Loan
101,E-7001,Asha Rao,"20,000","1,24,500.50","2,30,000"
102,E-7002,Imran Khan,"5,000","18,000",`
const PAYROLL = `Emp No,Name,Share Capital,Thrift Deposit,Surety Loan,Total
E-7001,Asha Rao,500,"1,500","7,300","9,300"
E-7002,Imran Khan,500,0,,500`

async function society() {
  const here = await office()
  const columns = {
    D: { schemeName: 'Share Capital', type: 'contribution' },
    E: { schemeName: 'Thrift Deposit', type: 'deposit' },
    F: { schemeName: 'Surety Loan', type: 'loan' },
  }
  const mapping = JSON.stringify({ columns, balanceDate: '2026-03-31' })
  await here.send('members', REGISTER, { mapping })
  const upload = (file: string, month: string, query: object = {}, name = 'payroll.csv') =>
    here.api.recovery.upload({ form: fileForm(name, file), query: { month, ...query } })
  const asked = async (file: string, month: string, name?: string) =>
    (await upload(file, month, { dryRun: true }, name)).questions.map(({ message }) => message)
  return { ...here, upload, asked }
}

test("payroll's wide file is read by scheme and employee number, and its totals checked", async () => {
  const { api, upload, asked, balancesOf } = await society()
  expect(await asked(PAYROLL.replace('"9,300"', '9400.00'), '2026-04')).toEqual([
    expect.stringMatching(/line 2, Total is 9,400.00, but the row comes to 9,300.00/),
  ])
  expect((await refusalOf(upload(PAYROLL.replace('E-7002', 'E7002'), '2026-04'))).rows).toEqual([
    {
      line: 3,
      column: 'employeeNo',
      message: 'No member has the employee number E7002. Did you mean E-7002?',
    },
  ])

  const { id } = await api.spreadsheets.hold({ form: fileForm('payroll.csv', PAYROLL) })
  const sheet = await api.recovery.upload({ query: { month: '2026-04', fileId: id } })
  expect(sheet.recoveredAmount).toBe('9800.00')
  await api.recovery.post({ params: sheet, body: { date: '2026-04-30' } })
  expect(await Promise.all(['SL-101', 'SC-102', 'TD-102'].map(balancesOf))).toEqual([
    [-230000, -222700],
    [5000, 5500],
    [18000],
  ])
})

test('a file that is saved under another month, or that names one, is asked about', async () => {
  const { upload, asked } = await society()
  const titled = (month: string) => `Society deductions for ${month}\n\n${PAYROLL}`
  expect(await asked(titled('April 2026'), '2026-05')).toEqual([
    "This file's title says April 2026. Is it the sheet for May 2026?",
  ])
  for (const name of ['Apr26.csv', 'payroll_2026-04.xlsx', 'deductions 04.2026.csv']) {
    expect(await asked(PAYROLL, '2026-05', name)).toEqual([
      expect.stringContaining('name says April'),
    ])
    expect(await asked(PAYROLL, '2026-04', name)).toEqual([])
  }

  expect(await asked(`sep=,\n${PAYROLL}`, '2026-04')).toEqual([])

  await upload(PAYROLL, '2026-04')
  expect((await refusalOf(upload(PAYROLL, '2026-05'))).message).toContain('saved for April 2026')
  expect(await asked(PAYROLL, '2026-04')).toEqual([])
  expect(await asked(titled('May 2026'), '2026-05')).toEqual([])
  expect((await upload(PAYROLL, '2026-05', { confirm: true })).month).toBe('2026-05')
})

test('a long file that lacks a column is not read as totals', async () => {
  const { upload } = await society()
  const { rows } = await refusalOf(
    upload('membershipNo,accountNo,recovered\n101,SC-101,5', '2026-04')
  )
  expect(rows).toMatchObject([{ column: 'due' }])
})
