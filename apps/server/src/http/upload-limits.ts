import type { Endpoint } from '@coop/contracts'
import type { FastifyRequest } from 'fastify'
import type { Caller } from '../platform/context'
import { Refusal } from '../platform/refusal'
import { Turns } from '../platform/turns'

const READ_AT_ONCE_PER_PERSON = 3
/** Those that wait their turn are not read, so they cost only a connection. */
const OPEN_PER_PERSON = 40

const turns = new Turns(READ_AT_ONCE_PER_PERSON)

// Counted apart, so that members cannot keep the office out. The office has fewer places because
// its spreadsheets are held in memory, while a member's files go straight to the disk.
const freePlaces = { members: 100, office: 10 }

/** Runs an upload's handler within the limits for each person and for the whole server. */
export async function withinUploadLimits<Result>(
  request: FastifyRequest,
  { member }: Caller,
  { access }: Endpoint,
  handle: () => Promise<Result>
): Promise<Result> {
  if (turns.countOf(member.id) >= OPEN_PER_PERSON) {
    throw new Refusal(
      'too_many_requests',
      'You are sending too many files at once. Try again soon.'
    )
  }
  const group = access === 'admin' ? 'office' : 'members'
  return turns.take(member.id, async () => {
    if (freePlaces[group] === 0) {
      throw new Refusal('too_many_requests', 'The server is receiving many files. Try again soon.')
    }
    freePlaces[group]--
    try {
      return await handle()
    } finally {
      freePlaces[group]++
      // What is left is thrown away, so that a sender who is still writing gets to read the answer.
      request.raw.unpipe().resume()
    }
  })
}
