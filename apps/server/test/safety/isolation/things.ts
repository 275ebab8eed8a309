import { addMonths } from '@coop/domain'
import type { Person, TestSociety } from '../../society'
import { fileForm, samplePdf, samplePhoto } from '../../uploads'

/** In everything of the owner's that other members must not see. */
export const PRIVATE = 'Privatum'
/** In everything that the society shares among its members. */
export const SHARED = 'Communis'

export const DATE = '2026-01-15'

let serial = 0
export const unique = (prefix: string) => `${prefix}${++serial}`
export const unusedMonth = () => addMonths('1980-01', ++serial)

export const csvForm = (...lines: string[]) => fileForm('rows.csv', lines.join('\n'))
export const pdfForm = () => fileForm('file.pdf', samplePdf())
export const photoForm = () => fileForm('photo.png', samplePhoto())

export function documentForm(title: string, memberId = '') {
  const form = pdfForm()
  for (const field of Object.entries({ title, category: 'receipt', memberId })) form.set(...field)
  return form
}

export function sheetForm(owner: Person, accountNo: string) {
  const row = `${owner.member.membershipNo},${accountNo},70,70`
  return csvForm('membershipNo,accountNo,due,recovered', row)
}

async function makeLedger(society: TestSociety, owner: Person) {
  const { ledger, recovery } = society.admin.api
  const open = () =>
    society.openAccount(owner.member.id, { accountNo: unique(PRIVATE), schemeName: PRIVATE })
  const [account, emptyAccount] = [await open(), await open()]
  const transaction = await society.post(account.id, DATE, '100', { description: PRIVATE })
  const mistake = await society.post(account.id, DATE, '1', { description: PRIVATE })
  await ledger.remove({ params: mistake, query: { version: 1 } })
  const correction = (await ledger.accountCorrections({ params: account })).items[0]!
  const upload = (accountNo: string) =>
    recovery.upload({
      form: sheetForm(owner, accountNo),
      query: { month: unusedMonth(), confirm: true },
    })
  const [postedSheet, sheet] = [
    await upload(account.accountNo),
    await upload((await open()).accountNo),
  ]
  await recovery.post({ params: { id: postedSheet.id! }, body: { date: DATE } })
  const sheetRow = (await recovery.rows({ params: { id: sheet.id! } })).items[0]!
  return { sheetRow, account, emptyAccount, transaction, correction, sheet, postedSheet }
}

async function makePortal({ admin }: TestSociety, owner: Person) {
  const { news, board, documents } = admin.api
  const item = await news.create({ body: { type: 'news', title: SHARED, body: SHARED } })
  await news.attach({ params: item, form: pdfForm() })
  const director = await board.create({ body: { name: SHARED, position: 'Chair', termFrom: DATE } })
  await board.setPhoto({ params: director, form: photoForm() })
  await documents.upload({ form: documentForm(SHARED) })
  const document = await documents.upload({ form: documentForm(PRIVATE, owner.member.id) })
  const body = { type: 'loan', subject: PRIVATE, details: PRIVATE } as const
  const application = await owner.api.applications.create({ body })
  const attachment = await owner.api.applications.attach({ params: application, form: pdfForm() })
  const decided = await owner.api.applications.create({ body })
  await admin.api.applications.decide({ params: decided, body: { status: 'approved' } })
  return { news: item, director, document, application, attachment, decided }
}

async function makeInterest(society: TestSociety, owner: Person) {
  const terms = { schemeName: unique(PRIVATE), termMonths: 1, ratePercent: '5' }
  const deposit = await society.openAccount(owner.member.id, terms)
  const months = { fromMonth: '2025-12', toMonth: '2025-12', date: DATE }
  const body = {
    ...terms,
    ...months,
    schemeId: deposit.schemeId,
    category: 'interest',
    method: 'daily',
  } as const
  return { deposit, run: await society.admin.api.interest.run({ body }) }
}

/** One of everything that an address can name. */
export async function makeThings(society: TestSociety, owner: Person) {
  const members = csvForm('membershipNo,fullName', `${unique('I')},${PRIVATE}`)
  return {
    owner,
    scheme: await society.admin.api.schemes.create({
      body: { name: unique(PRIVATE), type: 'extra' },
    }),
    pending: await society.addPendingMember({ fullName: PRIVATE }),
    spreadsheet: await society.admin.api.spreadsheets.hold({ form: members }),
    imported: await society.admin.api.imports.members({ form: members }),
    ...(await makeLedger(society, owner)),
    ...(await makeInterest(society, owner)),
    ...(await makePortal(society, owner)),
  }
}

export type Things = Awaited<ReturnType<typeof makeThings>>
