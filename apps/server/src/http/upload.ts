import { unescape } from 'node:querystring'
import type { Multipart, MultipartFile } from '@fastify/multipart'
import { limits, tooLargeMessage } from '@coop/contracts'
import type { FastifyRequest } from 'fastify'
import type { z } from 'zod'
import { bytesOf, type IncomingFile, type UploadedFile } from '../platform/file-kinds'
import { fieldRefusal, Refusal } from '../platform/refusal'

export interface Upload<File = UploadedFile> {
  file: File
  /** The form's other fields, for `readFields`. They are complete once the file has been read. */
  fields: Record<string, string>
}

type Fields = Upload['fields']

const MAX_FIELDS = 20

const tooLarge = (maxBytes: number): Refusal =>
  fieldRefusal('too_large', 'file', tooLargeMessage(maxBytes))

const noFile = (): Refusal =>
  fieldRefusal('malformed', 'file', 'Send one file, as the multipart field "file"')

function refuseBrokenForm(error: unknown): never {
  throw error instanceof Refusal ? error : noFile()
}

/** Reads text fields into `fields`, up to the file or to the form's end. */
async function nextFile(
  request: FastifyRequest,
  parts: AsyncIterator<Multipart, undefined>,
  fields: Fields
): Promise<MultipartFile | undefined> {
  const query = request.query as Record<string, unknown>
  for (;;) {
    const { value: part } = await parts.next()
    if (part?.type !== 'field') return part
    const [name, value] = [part.fieldname, String(part.value)]
    if (name in query && String(query[name]) !== value) {
      throw fieldRefusal('malformed', name, `Give ${name} in the address, not as a form field`)
    }
    fields[name] = value
    if (Object.values(fields).join('').length > limits.jsonBodyBytes) {
      const most = limits.jsonBodyBytes / 1000
      throw new Refusal('too_large', `A form's text can be at most ${most} kB`)
    }
  }
}

/**
 * The multipart field `file`, to be read as it arrives. One that is declared too large is refused
 * unread, and any other at the first byte too many.
 */
export async function openUpload(
  request: FastifyRequest,
  maxBytes: number
): Promise<Upload<IncomingFile>> {
  // The sender may have given up while the request waited its turn.
  if (!request.isMultipart() || request.raw.destroyed) throw noFile()
  const formBytes = Number(request.headers['content-length'] ?? 0)
  const leastBytes = Math.max(0, formBytes - limits.jsonBodyBytes)
  if (leastBytes > maxBytes) throw tooLarge(maxBytes)

  const parts = request.parts({
    limits: { fileSize: maxBytes, files: 1, fields: MAX_FIELDS, fieldSize: limits.jsonBodyBytes },
  })
  const fields: Fields = {}
  const part = await nextFile(request, parts, fields).catch(refuseBrokenForm)
  if (part?.fieldname !== 'file') throw noFile()
  const stream = part.file
  if (stream.truncated) throw tooLarge(maxBytes)
  stream.once('limit', () => stream.destroy(tooLarge(maxBytes)))

  async function* pieces(): AsyncGenerator<Buffer> {
    try {
      yield* stream
      await nextFile(request, parts, fields)
    } catch (error) {
      refuseBrokenForm(error)
    }
  }
  // React Native percent-encodes the name.
  const name = unescape(part.filename ?? '')
  return { file: { name, leastBytes, mostBytes: formBytes || maxBytes, pieces: pieces() }, fields }
}

/** The whole file in memory, for one that is read rather than stored. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const { file, fields } = await openUpload(request, maxBytes)
  return { file: { name: file.name, bytes: await bytesOf(file.pieces) }, fields }
}

/** Checks a form's text fields as a JSON body would be checked. */
export function readFields<Read>({ fields }: Upload<unknown>, schema: z.ZodType<Read>): Read {
  const parsed = schema.safeParse(fields)
  if (parsed.success) return parsed.data
  const faults: Record<string, string> = {}
  for (const { path, message } of parsed.error.issues) faults[path.join('.')] ??= message
  throw new Refusal('malformed', Object.values(faults)[0] ?? '', { fields: faults })
}
