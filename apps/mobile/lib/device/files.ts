import { Directory, File, Paths } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { messages } from '@coop/contracts'
import { INTERRUPTED, type FilePlace, type Transfer } from '../downloads'
import { messageOf } from '../errors'

// Each file has a folder to itself, so that another app is shown the file's real name.

const GRANT_READ_URI_PERMISSION = 1
// What a second tap gets while the first is still starting the viewer.
const ALREADY_OPENING = /already started/i
const NO_SPACE = /ENOSPC|no space left|enough space/i
// iOS words its errors in the phone's language, so the disk is asked too.
const NEARLY_FULL_BYTES = 5 * 2 ** 20

/** A phone keeps a download to itself until it is opened. */
export const handsOverAtOnce: boolean = false

// modules/private-downloads keeps the `downloads` folder out of iCloud.
const memberFolder = (memberId: string): Directory =>
  new Directory(Paths.document, 'downloads', memberId)
const folderOf = ({ memberId, id }: FilePlace): Directory =>
  new Directory(memberFolder(memberId), id)
const contentsOf = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : [])

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

export function removeFile(place: FilePlace): void {
  remove(folderOf(place))
}

/** Removes all but these files, and with that what a killed app left. Gives those it still has. */
export function keepOnlyFiles(memberId: string, ids: string[]): string[] {
  for (const entry of contentsOf(memberFolder(memberId))) {
    if (!ids.includes(entry.name)) remove(entry)
  }
  return ids.filter((id) => contentsOf(folderOf({ memberId, id })).length > 0)
}

export async function eraseFiles(memberId: string): Promise<void> {
  remove(memberFolder(memberId))
}

// `File.downloadFileAsync` gives up after 10 seconds of silence on Android. A task waits for 60,
// which a poor signal or a long statement needs.
function download({ url, signal, onProgress }: Transfer, to: File): Promise<unknown> {
  const task = File.createDownloadTask(url, to, {
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) =>
      totalBytes > 0 && onProgress(bytesWritten / totalBytes),
  })
  return new Promise((resolve, reject) => {
    // On Android a task that is cancelled between two pieces never ends.
    signal.addEventListener('abort', reject)
    task.downloadAsync().then(resolve, reject)
  })
}

/** The file takes its place only once it is whole. A failure leaves nothing. */
export async function fetchFile(transfer: Transfer): Promise<void> {
  const { memberId, id, fileName, sizeBytes = 0 } = transfer
  if (sizeBytes > Paths.availableDiskSpace) throw new Error(messages.noSpace)
  const partial = (): File => new File(memberFolder(memberId), `${id}.part`)
  try {
    folderOf(transfer).create({ intermediates: true })
    await download(transfer, partial())
    await partial().move(new File(folderOf(transfer), fileName))
  } catch (error) {
    const isFull = NO_SPACE.test(messageOf(error)) || Paths.availableDiskSpace < NEARLY_FULL_BYTES
    remove(partial())
    removeFile(transfer)
    throw new Error(isFull ? messages.noSpace : INTERRUPTED, { cause: error })
  }
}

/** False if the file is no longer there. */
export async function openFile(place: FilePlace, mimeType: string): Promise<boolean> {
  const [file] = contentsOf(folderOf(place))
  if (!(file instanceof File)) return false
  const share = (): Promise<void> => shareAsync(file.uri, { mimeType })
  // Android's share sheet only sends a file, so it is for when no app can show this kind.
  if (Platform.OS === 'android') {
    const intent = { data: file.contentUri, type: mimeType, flags: GRANT_READ_URI_PERMISSION }
    await startActivityAsync('android.intent.action.VIEW', intent).catch(async (error: unknown) => {
      if (!ALREADY_OPENING.test(messageOf(error))) await share()
    })
  } else await share()
  return true
}
