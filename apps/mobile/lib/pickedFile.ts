import { limits } from '@coop/contracts'

/** A file that someone has chosen, not yet sent. */
export interface PickedFile {
  name: string
  mimeType: string
  sizeBytes: number
  /** A browser holds the file itself. A phone holds its address, and streams it when sending. */
  content: Blob | { uri: string; name: string; type: string }
}

/** A form's file: one just picked, or the name and size of one that is already saved. */
export type FormFile = PickedFile | Pick<PickedFile, 'name' | 'sizeBytes'>

export const isPicked = (file: FormFile): file is PickedFile => 'content' in file

export type FileSource = 'camera' | 'photos' | 'files'

/** What may be chosen for one purpose. The server checks again, by content. */
export interface FileRules {
  /** Completes "Choose …". */
  wanted: string
  /** The types that the chooser offers, each with the endings of its file names. */
  types: Record<string, readonly string[]>
  maxBytes: number
}

const pictures = { 'image/jpeg': ['jpg', 'jpeg'], 'image/png': ['png'], 'image/webp': ['webp'] }
const pdf = { 'application/pdf': ['pdf'] }
const photosAndPdf = { ...pictures, 'image/heic': ['heic'], 'image/heif': ['heif'], ...pdf }
const OFFICE = 'application/vnd.openxmlformats-officedocument'
const tables = {
  'text/csv': ['csv'],
  // Android's name for the same type.
  'text/comma-separated-values': ['csv'],
  [`${OFFICE}.spreadsheetml.sheet`]: ['xlsx'],
  'application/vnd.ms-excel': ['xls'],
}

export const fileRules = {
  photo: {
    wanted: 'a JPEG, PNG or WebP photo',
    types: pictures,
    maxBytes: limits.attachmentBytes,
  },
  attachment: { wanted: 'a photo or a PDF', types: photosAndPdf, maxBytes: limits.attachmentBytes },
  table: {
    wanted: 'a CSV, Excel or OpenDocument spreadsheet',
    types: {
      ...tables,
      'application/vnd.oasis.opendocument.spreadsheet': ['ods'],
      'text/tab-separated-values': ['tsv'],
      'text/plain': ['txt'],
    },
    maxBytes: limits.tableBytes,
  },
  document: {
    wanted: 'a PDF, an image, a CSV or an office file',
    types: {
      ...photosAndPdf,
      ...tables,
      [`${OFFICE}.wordprocessingml.document`]: ['docx'],
      [`${OFFICE}.presentationml.presentation`]: ['pptx'],
      'application/msword': ['doc'],
      'application/vnd.ms-powerpoint': ['ppt'],
      'application/vnd.oasis.opendocument.text': ['odt'],
      'application/vnd.oasis.opendocument.spreadsheet': ['ods'],
      'application/vnd.oasis.opendocument.presentation': ['odp'],
    },
    maxBytes: limits.documentBytes,
  },
} satisfies Record<string, FileRules>

export function endingsOf(rules: FileRules): string[] {
  return Object.values(rules.types).flatMap((endings) => endings.map((ending) => `.${ending}`))
}

/** Gives the file back, or throws an error that says why it won't do. */
export function checkFile(file: PickedFile, rules: FileRules): PickedFile {
  const { name, mimeType, sizeBytes } = file
  const isWanted =
    mimeType in rules.types || endingsOf(rules).some((end) => name.toLowerCase().endsWith(end))
  if (!isWanted) throw new Error(`${name} can't be used. Choose ${rules.wanted}.`)
  if (sizeBytes === 0) throw new Error(`${name} is empty. Choose another file.`)
  if (sizeBytes > rules.maxBytes) {
    throw new Error(`${name} is over ${rules.maxBytes / 2 ** 20} MB. Choose a smaller file.`)
  }
  return file
}

/** The `form` of an upload call. */
export function formOf({ content }: PickedFile): FormData {
  const form = new FormData()
  form.append('file', content as Blob)
  return form
}
