import { warn } from '../errors'
import { eraseRecords } from './fileRecords'
import { eraseFiles } from './files'
import { dismissNotices } from './notifications'
import { erasePickedCopies } from './pickers'

/** Each thing that is kept on the device for a member, beside the session and the cache. */
const erasers: ((memberId: string) => Promise<void>)[] = [
  eraseFiles,
  eraseRecords,
  erasePickedCopies,
  dismissNotices,
]

/** Runs at a chosen sign-out and when a member is disabled, but not when a session merely ends. */
export async function wipeMemberData(memberId: string): Promise<void> {
  await Promise.all(erasers.map((erase) => erase(memberId).catch(warn)))
}
