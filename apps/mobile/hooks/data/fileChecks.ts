import { ApiError } from '@coop/client'
import { writeAnswers, YES, type Answers } from '@coop/contracts'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { MatchedFile } from './useTableFile'

/** A preview, or the server's word on why the file won't do as it is. */
export type Checked<Preview> =
  { preview: Preview; refusal?: never } | { preview?: never; refusal: ApiError }

/** The server has judged the file itself, so asking again would not help. */
const isAboutFile = (error: unknown): error is ApiError =>
  error instanceof ApiError && [400, 404, 409, 413, 422].includes(error.status)

function checked<Preview>(reply: Promise<Preview>): Promise<Checked<Preview>> {
  return reply.then(
    (preview) => ({ preview }),
    (error: unknown) => (isAboutFile(error) ? { refusal: error } : Promise.reject(error))
  )
}

/** A yes changes nothing in a preview, so only a choice makes it be worked out again. */
function choicesIn(answers: Answers): string | undefined {
  const choices = Object.entries(answers).filter(([, value]) => value !== YES)
  return writeAnswers(Object.fromEntries(choices))
}

/** Previews a file once for each set of choices, and keeps the last preview while it does. */
export function useFilePreview<File extends MatchedFile, Preview>(
  key: string[],
  file: File,
  { answers, enabled }: { answers: Answers; enabled: boolean },
  send: (request: {
    query: File & { dryRun: boolean; answers?: string }
    signal: AbortSignal
  }) => Promise<Preview>
): UseQueryResult<Checked<Preview>> {
  const query = { ...file, dryRun: true, answers: choicesIn(answers) }
  return useQuery({
    queryKey: [...key, query],
    queryFn: ({ signal }) => checked(send({ query, signal })),
    enabled,
    placeholderData: keepPreviousData,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  })
}
