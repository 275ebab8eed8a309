import { limits } from '@coop/contracts'
import { addDays, todayIn, toMinor } from '@coop/domain'
import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'
import { copiedWords, download, pdfPages } from '../../../test/files'
import type { TestSociety } from '../../../test/society'
import { refusalOf, useServer } from '../../../test/use-server'
import { applyChanges } from '../ledger/service'
import { authenticate } from '../sessions/service'

const server = await useServer()
const society = await server.addSociety()
const asha = await society.addMember({ fullName: 'Sample Saver', membershipNo: '0073' })

const linkTo = (id: string, query = {}, { api } = asha) =>
  api.statements.link({ params: { id }, query })
const pagesOf = async (id: string, query = {}, who = asha) =>
  pdfPages(await download(server.url, linkTo(id, query, who)))
const csvOf = async (id: string, query = {}, who = asha) =>
  (await download(server.url, linkTo(id, { ...query, format: 'csv' }, who))).toString()
const cellsOf = (csv: string) => Papa.parse<string[]>(csv, { skipEmptyLines: true }).data

/** Credits of 10.00, ten a day from 1 January 2020. */
async function accountWithRows(count: number, { admin, openAccount }: TestSociety = society) {
  const { id } = await openAccount(asha.member.id)
  const context = { ...server.platform, caller: await authenticate(server.platform, admin.token) }
  const changes = Array.from({ length: count }, (_, index) => {
    const date = addDays('2020-01-01', Math.floor(index / 10))
    const entry = { date, amount: 1000, reference: `R${index}`, description: null }
    return { action: 'post', accountId: id, entry: { ...entry, kind: 'credit' } } as const
  })
  await context.db.write(admin.society.id, (tx) => applyChanges(tx, context, changes))
  return id
}

describe('a PDF statement', () => {
  it('H2: has the holder, the period, its opening, rows, totals and closing', async () => {
    const { id, accountNo } = await society.openAccount(asha.member.id)
    await society.post(id, '2026-04-01', '5000')
    await society.post(id, '2026-04-30', '500')
    await society.post(id, '2026-05-31', '500', { description: 'May salary', reference: 'S-5' })
    await society.post(id, '2026-06-10', '-200')

    const [may = ''] = await pagesOf(id, { from: '2026-05-01', to: '2026-05-31' })
    for (const text of [
      "Riverside Teachers' Co-operative",
      'Member Sample Saver Membership no. 0073',
      `Account no. ${accountNo} Scheme Thrift Deposit`,
      '1 May 2026 – 31 May 2026',
      '1 May 2026 Opening balance ₹5,500.00 31 May 2026 May salary S-5 ₹500.00 ₹6,000.00 Total',
      '1 transaction ₹0.00 ₹500.00 31 May 2026 Closing balance ₹6,000.00',
      'Page 1 of 1',
    ]) {
      expect(may).toContain(text)
    }
    expect(may).toMatch(/Issued \d+ \w{3} \d{4}, \d\d:\d\d \(Asia\/Kolkata\)/)

    const [july] = await pagesOf(id, { from: '2026-07-01', to: '2026-07-31' })
    expect(july).toContain('Opening balance ₹5,800.00 Total No transactions')
    expect(july).toContain('Closing balance ₹5,800.00')
  })

  it('H5, F8: prints money the society’s way, and what people typed as text', async () => {
    const { id } = await society.openAccount(asha.member.id, { type: 'extra' })
    await society.post(id, '2026-03-01', '12345678.5', { description: '=1+1' })
    await society.post(id, '2026-03-02', '-999999999999.99', { description: '<b>x</b> \\ (Tj' })
    const [page] = await pagesOf(id)
    expect(page).toContain('=1+1 ₹1,23,45,678.50 ₹1,23,45,678.50')
    expect(page).toContain('<b>x</b> \\ (Tj ₹9,99,99,99,99,999.99 −₹9,99,98,76,54,321.49')
    expect(page).not.toContain('□')
  })

  it('prints Indian scripts as text to copy, and marks and explains what no font has', async () => {
    const words = 'त्रिपाठी সৌমিত্র ત્રિવેદી ਸਿੰਘ ಮೂರ್ತಿ ജോസഫ് ସୌମ୍ୟ கோவிந்த் శాస్త్రి'
    const known = await society.addMember({ fullName: `Zoë Иван ${words}` })
    const { id } = await society.openAccount(known.member.id)
    const bytes = await download(server.url, linkTo(id, {}, known))
    const [page] = await pdfPages(bytes)
    expect(page).toContain('Zoë Иван')
    expect(page).not.toContain('□')
    expect(copiedWords(bytes).join(' ')).toBe(words)
    expect(new Set(String(bytes).match(/NotoSans[A-Za-z]+/g)).size).toBe(9)

    const other = await society.addMember({ fullName: 'Sample 山田' })
    const [marked] = await pagesOf((await society.openAccount(other.member.id)).id, {}, other)
    expect(marked).toContain('Sample □□')
    expect(marked).toContain('□ stands for a character that cannot be printed')
  })

  it('prints a letter that carries two marks', async () => {
    const holder = await society.addMember({ fullName: 'Sample Ọ̀ṣun' })
    const [page] = await pagesOf((await society.openAccount(holder.member.id)).id, {}, holder)
    expect(page?.replaceAll(' ', '')).toContain('SampleỌ̀ṣun')
    expect(page).not.toContain('□')
  })

  it('refuses a period that has not begun, and ends a running one today', async () => {
    const { id } = await society.openAccount(asha.member.id)
    const today = todayIn('Asia/Kolkata', server.platform.clock.now())
    for (const format of ['pdf', 'csv']) {
      const refusal = await refusalOf(linkTo(id, { from: addDays(today, 1), format }))
      expect([refusal.status, refusal.message]).toEqual([422, 'This period has not begun yet'])
    }
    const { fileName } = await linkTo(id, { from: today, to: '2999-03-31' })
    expect(fileName).toContain(`${today} to ${today}`)
  })

  it('carries the address and registration number from Settings', async () => {
    const { admin, openAccount } = await server.addSociety()
    const { id } = await openAccount(admin.member.id)
    const body = { address: '1 School Road,\nRiverside', registrationNo: 'CS/12 of 1974' }
    await admin.api.societies.update({ body })
    const [page] = await pagesOf(id, {}, admin)
    expect(page).toContain('1 School Road, Riverside Registration no. CS/12 of 1974')
    await admin.api.societies.update({ body: { registrationNo: '' } })
    expect((await pagesOf(id, {}, admin))[0]).not.toContain('Registration')
  })

  it('names a currency whose sign the font lacks by its code', async () => {
    const bengali = await server.addSociety({ currency: 'BDT', locale: 'bn-BD' })
    const { id } = await bengali.openAccount(bengali.admin.member.id)
    await bengali.post(id, '2026-03-01', '1200')
    expect((await pagesOf(id, {}, bengali.admin))[0]).toContain('Closing balance BDT 1,200.00')
  })

  it('repeats the headings and carries the balance over each page, losing no row', async () => {
    const pages = await pagesOf(await accountWithRows(150))
    expect(pages.length).toBeGreaterThan(3)
    pages.forEach((page, index) => {
      expect(page).toContain('Date Details Reference Debit Credit Balance')
      expect(page).toContain('Sample Saver')
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`)
      const [, last, carried] = /(\S+) Carried forward (\S+)/.exec(page) ?? []
      expect(carried).toBe(last)
      expect(pages[index + 1] ?? 'the end').toContain(carried ? `forward ${carried}` : 'the end')
    })
    const references = pages.join(' ').match(/\bR\d+/g)
    expect(references).toEqual(Array.from({ length: 150 }, (_, index) => `R${index}`))
  })
})

describe('a CSV statement', () => {
  it('F8: keeps text as text and amounts as numbers', async () => {
    const { id } = await society.openAccount(asha.member.id, { type: 'extra' })
    await society.post(id, '2026-03-01', '-1250.5', { description: '=1+1', reference: '0073' })
    await society.post(id, '2026-03-02', '50', { description: 'बचत, "a"; @b', reference: '-5' })
    expect(await csvOf(id)).toBe(
      '\ufeffDate,Description,Reference,Debit,Credit,Balance,Category\r\n' +
        `2026-03-01,'=1+1,"0073\t",1250.50,,-1250.50,withdrawal\r\n` +
        `2026-03-02,"बचत, ""a""; @b",'-5,,50.00,-1200.50,payment\r\n`
    )
    expect(cellsOf(await csvOf(id, { from: '2026-04-01' }))).toHaveLength(1)
  })

  it('follows a society that writes a decimal comma', async () => {
    const german = await server.addSociety({ currency: 'EUR', locale: 'de-DE' })
    const { id } = await german.openAccount(german.admin.member.id)
    await german.post(id, '2026-03-01', '1234.5')
    expect(await csvOf(id, {}, german.admin)).toContain('2026-03-01;;;;1234,50;1234,50')
    expect((await pagesOf(id, {}, german.admin))[0]).toContain('Closing balance 1.234,50 €')
  })
})

it('stops a PDF at its limit, and gives a CSV of one moment while someone posts', async () => {
  const count = limits.pdfStatementRows + 1
  const id = await accountWithRows(count)
  const refusal = await refusalOf(linkTo(id))
  expect([refusal.status, refusal.message]).toEqual([422, expect.stringContaining('20,000')])
  await expect(linkTo(id, { to: '2025-06-22' })).resolves.toHaveProperty('url')

  const unread = await fetch(server.url + (await linkTo(id, { format: 'csv' })).url)
  await society.post(id, '2020-01-01', '7')
  const rows = cellsOf(await unread.text()).slice(1)
  expect([count, count + 1]).toContain(rows.length)
  let balance = 0
  const wrong = rows.filter((row) => (balance += toMinor(row[4]!)) !== toMinor(row[5]!))
  expect(wrong).toEqual([])
})

it('gives a receipt that shows a transaction, and that it was corrected', async () => {
  const { id, accountNo } = await society.openAccount(asha.member.id)
  await society.post(id, '2026-03-01', '1000')
  const row = await society.post(id, '2026-03-05', '-200', { reference: 'CHQ 12' })
  const params = { id: row.id }
  await society.admin.api.ledger.edit({ params, body: { amount: '250', version: 1 } })
  const [page] = await pdfPages(
    await download(server.url, asha.api.statements.receiptLink({ params }))
  )
  expect(page).toContain('Amount debited ₹250.00 Balance before ₹1,000.00 Balance after ₹750.00')
  expect(page).toContain('Date 5 Mar 2026 Reference CHQ 12')
  expect(page).toContain('Last corrected')
  expect(page).toContain(`Receipt No. ${accountNo}/2`)
  expect(page).toContain('In words Rupees Two Hundred Fifty Only')
  expect(page).not.toContain(row.id)

  const director = await society.addMember({ role: 'board' })
  expect((await refusalOf(director.api.statements.receiptLink({ params }))).status).toBe(404)
  expect((await refusalOf(linkTo(id, {}, director))).status).toBe(404)
  expect((await refusalOf(linkTo(id, { from: '2026-03-20', to: '2026-03-10' }))).status).toBe(400)
})
