import { unescape } from 'node:querystring'
import type { MultipartFile } from '@fastify/multipart'
import { limits, tooLargeMessage } from '@coop/contracts'
import type { FastifyRequest } from 'fastify'
import type { z } from 'zod'
import type { UploadedFile } from '../platform/file-kinds'
import { fieldRefusal, Refusal } from '../platform/refusal'

export interface Upload {
  file: UploadedFile
  /** The form's other fields, for `readFields`. */
  fields: Record<string, string>
}

const MAX_FIELDS = 20

const tooLarge = (maxBytes: number): Refusal =>
  fieldRefusal('too_large', 'file', tooLargeMessage(maxBytes))

const noFile = (): Refusal =>
  fieldRefusal('malformed', 'file', 'Send one file, as the multipart field "file"')

/** Fails at the first byte too many, without waiting for the rest. */
function readPart(part: MultipartFile, maxBytes: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    if (part.file.truncated) reject(tooLarge(maxBytes))
    part.file.once('limit', () => reject(tooLarge(maxBytes)))
    part.toBuffer().then(resolve, reject)
  })
}

async function readParts(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const fields = new Map<string, string>()
  let file: UploadedFile | undefined
  const bounds = { fileSize: maxBytes, files: 1, fields: MAX_FIELDS }
  for await (const part of request.parts({
    limits: { ...bounds, fieldSize: limits.jsonBodyBytes },
  })) {
    if (part.type === 'field') fields.set(part.fieldname, String(part.value))
    else {
      const bytes = await readPart(part, maxBytes)
      // React Native percent-encodes the name.
      if (part.fieldname === 'file') file = { name: unescape(part.filename ?? ''), bytes }
    }
  }
  if (!file) throw noFile()
  for (const [name, value] of Object.entries(request.query as Record<string, unknown>)) {
    if (!fields.has(name) || fields.get(name) === String(value)) continue
    throw fieldRefusal('malformed', name, `Give ${name} in the address, not as a form field`)
  }
  return { file, fields: Object.fromEntries(fields) }
}

/** The multipart field `file`. One that is declared too large is refused before it is read. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw noFile()
  if (Number(request.headers['content-length']) > maxBytes + limits.jsonBodyBytes) {
    throw tooLarge(maxBytes)
  }
  return readParts(request, maxBytes).catch((error: unknown) => {
    // What is left is thrown away, so that a sender who is still writing gets to read the answer.
    request.raw.unpipe().resume()
    throw error instanceof Refusal ? error : noFile()
  })
}

/** Checks a form's text fields as a JSON body would be checked. */
export function readFields<Fields>({ fields }: Upload, schema: z.ZodType<Fields>): Fields {
  const parsed = schema.safeParse(fields)
  if (parsed.success) return parsed.data
  const faults: Record<string, string> = {}
  for (const { path, message } of parsed.error.issues) faults[path.join('.')] ??= message
  throw new Refusal('malformed', Object.values(faults)[0] ?? '', { fields: faults })
}
