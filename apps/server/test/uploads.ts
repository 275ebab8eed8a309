// Files for upload tests, in Vitest, Jest and Playwright alike.

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNQTX4NAAIkAXTPB2xiAAAAAElFTkSuQmCC'

/** A real picture, padded after its end to the size asked for. */
export function samplePhoto(sizeBytes?: number) {
  const picture = Buffer.from(PIXEL, 'base64')
  return sizeBytes ? Buffer.concat([picture], sizeBytes) : picture
}

export const samplePdf = (text = 'Sample') => Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`)

export function fileForm(name: string, bytes: Uint8Array | string, fields: object = {}) {
  const form = new FormData()
  form.append('file', new Blob([Buffer.from(bytes)]), name)
  for (const [field, value] of Object.entries(fields)) form.append(field, value)
  return form
}
