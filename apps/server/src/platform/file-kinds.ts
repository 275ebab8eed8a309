import { parse } from 'node:path'
import { mimeTypes, type FileExtension, type FileKinds } from '@coop/contracts'
import { safeFileName } from '@coop/domain'
import { fileTypeFromBuffer } from 'file-type'
import { fieldRefusal } from './refusal'

export interface UploadedFile {
  /** As the sender gave it, so it proves nothing. */
  name: string
  bytes: Buffer
}

/** A file that is still arriving. Its pieces can be read once. */
export interface IncomingFile {
  name: string
  /** What is known of its size before it is read. */
  leastBytes: number
  mostBytes: number
  pieces: AsyncIterable<Buffer> | Buffer[]
}

export interface CheckedFile extends UploadedFile {
  extension: FileExtension
  mimeType: string
}

const OLD_OFFICE_EXTENSIONS = ['doc', 'xls', 'ppt']
const UTF16_MARKS = ['fffe', 'feff']

export async function bytesOf(pieces: IncomingFile['pieces']): Promise<Buffer> {
  const all: Buffer[] = []
  for await (const piece of pieces) all.push(piece)
  return Buffer.concat(all)
}

/** The name settles only what the content cannot: text that is CSV, and which old Office kind. */
async function extensionOf({ name, bytes }: UploadedFile): Promise<string | undefined> {
  const claimed = parse(name).ext.slice(1).toLowerCase()
  // A UTF-16 mark is also how an MP1 sound begins.
  if (claimed === 'csv' && UTF16_MARKS.includes(bytes.toString('hex', 0, 2))) return claimed
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined)
  if (detected?.ext === 'cfb') return OLD_OFFICE_EXTENSIONS.find((known) => known === claimed)
  if (detected) return detected.ext
  return claimed === 'csv' && !bytes.includes(0) ? claimed : undefined
}

/** Judges a file by its content, and gives it a safe name with the extension that is true. */
export async function checkFile(file: UploadedFile, kinds: FileKinds): Promise<CheckedFile> {
  if (file.bytes.length === 0) throw fieldRefusal('file_refused', 'file', 'This file is empty')
  const actual = await extensionOf(file)
  const extension = kinds.extensions.find((allowed) => allowed === actual)
  if (!extension) throw fieldRefusal('file_refused', 'file', kinds.refusal)
  const name = safeFileName(parse(file.name).name, extension)
  return { name, bytes: file.bytes, extension, mimeType: mimeTypes[extension] }
}
