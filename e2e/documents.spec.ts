import { pdfPages } from '../apps/server/test/files'
import { fileForm, samplePdf, samplePhoto } from '../apps/server/test/uploads'
import { download } from './support/download'
import { expect, test } from './support/fixtures'

test('check 6, Offline document', async ({ app, society }) => {
  const asha = await society.addMember()
  const upload = (title: string, category: string) =>
    society.admin.api.documents.upload({
      form: fileForm('scan.png', samplePhoto(), { title, category, memberId: asha.member.id }),
    })
  await upload('March receipt', 'receipt')
  await upload('Loan form', 'form')
  await app.signIn(asha, '/documents')

  await app.page.route('**/file?*', (route) => route.abort(), { times: 1 })
  await app.button('Download March receipt').click()
  await expect(app.text(/download didn't finish/)).toBeVisible()
  expect(await download(app, 'Download March receipt')).toEqual({
    name: 'March receipt.png',
    bytes: samplePhoto(),
  })
  await app.expectAccessible()

  await app.goOffline()
  await expect(app.text(/Last updated/)).toBeVisible()
  await app.tab('Forms & notices').click()
  await expect(app.button(/^Download Loan form. Needs internet/)).toBeDisabled()
  await expect(app.text('Needs internet to send or download').first()).toBeVisible()
  if (app.isWide()) await expect(app.heading('Loan form')).toBeVisible()
  await app.tab('My reports').click()
  await app.row(/^March receipt/).click()
  await expect(app.text(/Opens offline/)).toBeVisible()
  const [viewer] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.button('Open PNG file').click(),
  ])
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 1)
})

test('documents that differ only by period differ in the lists and as files @phone', async ({
  app,
  society,
}) => {
  const periods = ['2023-24', '2024-25']
  for (const periodLabel of periods) {
    const fields = { title: 'Annual report', category: 'financial_report', periodLabel }
    await society.admin.api.documents.upload({ form: fileForm('a.pdf', samplePdf(), fields) })
  }
  await app.signIn(society.admin, '/admin/documents')
  for (const period of periods) await expect(app.row(`Annual report, ${period}`)).toBeVisible()
  await app.page.goto('/documents')
  for (const period of periods) {
    await expect(app.text(`Annual report, ${period}`)).toBeVisible()
    expect((await download(app, `Download Annual report, ${period}`)).name).toContain(period)
  }
})

test('the office uploads, edits and deletes a document @tablet', async ({ app, society }) => {
  const asha = await society.addMember({ fullName: 'Sample Saver' })
  const ashasTitles = async () => (await asha.api.documents.list()).items.map((item) => item.title)
  await app.signIn(society.admin, '/admin/documents')
  await app.button('Add document').click()
  await app.button('Upload').click()
  for (const error of ['Choose a file', 'Title is required', 'Choose who can see it']) {
    await expect(app.text(error)).toBeVisible()
  }

  await app.chooseFile('fake.pdf', Buffer.from('not a PDF'))
  await app.fill({ Title: 'Share certificate' })
  await app.page.getByRole('radio', { name: 'One member' }).click()
  await app.button('Upload').click()
  await expect(app.text('Choose a member')).toBeVisible()
  await app
    .row(/^Member/)
    .last()
    .click()
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sample Saver' }).click()
  await app.button('Upload').click()
  await expect(app.text(/^Choose a PDF, an image/)).toBeVisible()
  await app.expectAccessible()

  await app.button('Remove fake.pdf').click()
  await app.chooseFile('real.pdf', samplePdf('first'))
  await app.button('Upload').click()
  await expect(app.heading('Share certificate')).toBeVisible()
  expect((await download(app, 'Download PDF file')).bytes).toEqual(samplePdf('first'))

  await app.button('Edit').click()
  await app.fill({ Title: 'Certificate' })
  await app.button('Remove real.pdf').click()
  await app.chooseFile('newer.pdf', samplePdf('second'))
  await app.button('Save').click()
  await expect(app.text(/may be out of date/)).toBeVisible()
  expect((await download(app, 'Download PDF file')).bytes).toEqual(samplePdf('second'))
  expect(await ashasTitles()).toEqual(['Certificate'])
  await app.expectAccessible()

  await app.button('Delete').click()
  await app.answer('Delete')
  await expect(app.text('No documents yet')).toBeVisible()
  expect(await ashasTitles()).toEqual([])
})

test('a member gets a statement and a receipt @phone', async ({ app, society }) => {
  const asha = await society.addMember()
  const { id } = await society.openAccount(asha.member.id)
  await society.post(id, '2026-03-01', '12345678.5', { description: 'Arrears' })
  await app.signIn(asha, `/accounts/${id}`)
  await app.button('Statement').click()
  const [statement] = await pdfPages((await download(app, 'Download PDF')).bytes)
  expect(statement).toContain('Closing balance ₹1,23,45,678.50')
  await app.expectAccessible()

  await app.answer('Close')
  await app.row(/Arrears/).click()
  const [receipt] = await pdfPages((await download(app, 'Download Receipt')).bytes)
  expect(receipt).toContain('Amount credited ₹1,23,45,678.50')
})
