import { extractText } from 'unpdf'

/** Enough of a PDF to be judged one, around any bytes that a test wants to follow. */
export function pdfBytes(content: string | Buffer = 'sample') {
  return Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.from(content), Buffer.from('\n%%EOF')])
}

export function formWith(bytes: Buffer | string, name: string, fields: object = {}) {
  const form = new FormData()
  form.append('file', new Blob([new Uint8Array(Buffer.from(bytes))]), name)
  for (const [field, value] of Object.entries(fields)) form.append(field, value)
  return form
}

/** Follows a signed link as a browser would: with no token. */
export async function download(serverUrl: string, link: Promise<{ url: string }>) {
  const response = await fetch(serverUrl + (await link).url)
  if (!response.ok) throw new Error(`${response.status}: ${await response.text()}`)
  return Buffer.from(await response.arrayBuffer())
}

/** The text of each page, with all spacing as single spaces. */
export async function pdfPages(bytes: Buffer) {
  const { text } = await extractText(new Uint8Array(bytes))
  return text.map((page) => page.replace(/\s+/g, ' '))
}
