import type { ApiError } from '@coop/client'
import type { SheetUpload } from '@coop/contracts'
import type { TestSociety } from './society'
import { fileForm } from './uploads'

type Query = Partial<Omit<SheetUpload, 'mapping'>>

/** Each line is "membershipNo,accountNo,due,recovered". */
export const sheetText = (lines: string[]) =>
  ['membershipNo,accountNo,due,recovered', ...lines].join('\n')

/** The office's monthly round, through the HTTP API alone. */
export function sheetsOf({ admin: { api } }: TestSociety) {
  function upload(month: string, lines: string[], query: Query = {}) {
    const form = fileForm('sheet.csv', sheetText(lines))
    const send = (more: Query) => api.recovery.upload({ query: { month, ...query, ...more }, form })
    // Tests often deduct the same in every month, and mean it.
    return send({}).catch((error: ApiError) => {
      const same = error.questions.find(({ topic }) => topic === 'saved_before')
      if (!same) throw error
      return send({ answers: [query.answers, `${same.id}:yes`].filter(Boolean).join() })
    })
  }

  function post({ id }: { id: string }, date: string, query: Query = {}) {
    return api.recovery.post({ params: { id }, query, body: { date } })
  }

  const replace: typeof upload = (month, lines, query) =>
    upload(month, lines, { replace: true, ...query })
  const uploadAndPost = async (month: string, lines: string[], date: string) =>
    post(await upload(month, lines), date)

  return { upload, post, replace, uploadAndPost }
}
