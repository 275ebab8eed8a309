import { extractText } from 'unpdf'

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
