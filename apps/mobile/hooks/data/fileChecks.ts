import { ApiError } from '@coop/client'
import { writeAnswers, YES, type Answers } from '@coop/contracts'

/** A preview, or the server's word on why the file won't do as it is. */
export type Checked<Preview> =
  { preview: Preview; refusal?: never } | { preview?: never; refusal: ApiError }

/** The server has judged the file itself, so asking again would not help. */
const isAboutFile = (error: unknown): error is ApiError =>
  error instanceof ApiError && [400, 404, 409, 413, 422].includes(error.status)

export function checked<Preview>(reply: Promise<Preview>): Promise<Checked<Preview>> {
  return reply.then(
    (preview) => ({ preview }),
    (error: unknown) => (isAboutFile(error) ? { refusal: error } : Promise.reject(error))
  )
}

/** A yes changes nothing in a preview, so only a choice makes it be worked out again. */
export function choicesIn(answers: Answers): string | undefined {
  const choices = Object.entries(answers).filter(([, value]) => value !== YES)
  return writeAnswers(Object.fromEntries(choices))
}
