import { inflateSync } from 'node:zlib'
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

/** What a PDF reader copies in place of each shaped word. pdf.js passes these over. */
export function copiedWords(bytes: Buffer) {
  const pages = [
    ...bytes.toString('latin1').matchAll(/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs),
  ]
    .map(([, stream = '']) => inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'))
    .join('')
  const escapes: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' }
  return [...pages.matchAll(/\/ActualText \(\xfe\xff((?:\\.|[^)])*)\)/gs)].map(([, text = '']) => {
    const units = text.replace(/\\(.)/gs, (_, mark: string) => escapes[mark] ?? mark)
    return Buffer.from(units, 'latin1').swap16().toString('utf16le')
  })
}
