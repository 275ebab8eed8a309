import type { SheetUpload } from '@coop/contracts'
import type { TestSociety } from './society'
import { fileForm } from './uploads'

/** Each line is "membershipNo,accountNo,due,recovered". */
export const sheetText = (lines: string[]) =>
  ['membershipNo,accountNo,due,recovered', ...lines].join('\n')

/** The office's monthly round, through the HTTP API alone. */
export function sheetsOf({ admin: { api } }: TestSociety) {
  function upload(month: string, lines: string[], query: Partial<SheetUpload> = {}) {
    const form = fileForm('sheet.csv', sheetText(lines))
    return api.recovery.upload({ query: { month, ...query }, form })
  }

  function post({ id }: { id: string }, date: string, query: Partial<SheetUpload> = {}) {
    return api.recovery.post({ params: { id }, query, body: { date } })
  }

  const replace: typeof upload = (month, lines, query) =>
    upload(month, lines, { replace: true, ...query })
  const uploadAndPost = async (month: string, lines: string[], date: string) =>
    post(await upload(month, lines), date)

  return { upload, post, replace, uploadAndPost }
}
