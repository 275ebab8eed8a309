import type { NewDocument } from '@coop/contracts'
import { addMonths, financialYearName, monthOf, rangeOf, yearPeriod } from '@coop/domain'
import { listOwnAccounts } from '../../apps/server/src/features/accounts/service'
import { addDocument } from '../../apps/server/src/features/documents/service'
import { listTransactions } from '../../apps/server/src/features/history/service'
import { describeReceipt } from '../../apps/server/src/features/statements/service'
import { todayFor, type Context } from '../../apps/server/src/platform/context'
import { found } from '../../apps/server/src/platform/refusal'
import { pdfUpload, samplePaper } from './paper'

type Sample = NewDocument & { paragraphs: string[] }

const blank = (label: string): string => `${label} ${'.'.repeat(80)}`

const formsAndNotices: Sample[] = [
  {
    title: 'Nominee declaration',
    category: 'form',
    paragraphs: ['Member', 'Membership no.', 'Nominee', 'Relationship', 'Signature'].map(blank),
  },
  {
    title: 'Letter to change a monthly deduction',
    category: 'template',
    paragraphs: ['Please change my monthly deduction.', ...['New amount', 'From'].map(blank)],
  },
  {
    title: 'Office hours',
    category: 'notice',
    paragraphs: ['The office is open from 10:00 to 16:00, Monday to Friday.'],
  },
]

function annualReports(admin: Context): Sample[] {
  const { from = '' } = rangeOf(yearPeriod(todayFor(admin), admin.caller.society.yearStarts))
  return [-24, -12].map((months) => {
    const year = financialYearName(addMonths(monthOf(from), months))
    return {
      title: `Annual report ${year}`,
      category: 'financial_report',
      periodLabel: year,
      paragraphs: ["A society puts the year's audited accounts and its board's report here."],
    }
  })
}

async function addLatestReceipt(admin: Context, member: Context): Promise<void> {
  const account = found((await listOwnAccounts(member, { limit: 1 })).items[0], 'account')
  const [latest] = (await listTransactions(member, account.id, { limit: 1 })).items
  const receipt = await describeReceipt(member, found(latest, 'transaction').id)
  const title = `Receipt for ${account.schemeName}`
  await addDocument(
    admin,
    () => ({ title, category: 'receipt', memberId: account.memberId }),
    pdfUpload(receipt.name, (await receipt.content()) as Buffer)
  )
}

export async function addDemoDocuments(admin: Context, member: Context): Promise<void> {
  for (const { paragraphs, ...details } of [...formsAndNotices, ...annualReports(admin)]) {
    await addDocument(admin, () => details, samplePaper(admin, details.title, paragraphs))
  }
  await addLatestReceipt(admin, member)
}
