import { create } from 'zustand'
import { messages } from '@coop/contracts'
import {
  readRecords,
  writeRecords,
  type FileRecord,
  type FileRecords,
} from '@/lib/device/fileRecords'
import { fetchFile, keepOnlyFiles, openFile, removeFile } from '@/lib/device/files'
import { randomHex } from '@/lib/device/random'
import { stampOf, type RemoteFile } from '@/lib/downloads'
import { warn } from '@/lib/errors'
import { serverUrl } from '@/lib/serverUrl'
import { useSession } from './session'

interface Running {
  /** From 0 to 1, or null while the length is unknown. */
  share: number | null
  stop: AbortController
}

interface DownloadsState {
  /** Set once this session's records are being read. */
  loading: Promise<void> | null
  saved: FileRecords
  running: Record<string, Running>
}

/** The signed-in member's downloads. One goes on when its screen is left. */
export const useDownloads = create<DownloadsState>(() => ({
  loading: null,
  saved: {},
  running: {},
}))

const { getState, setState } = useDownloads
const currentMemberId = (): string => useSession.getState().session?.member.id ?? ''

useSession.subscribe(({ session }, before) => {
  if (session?.token === before.session?.token) return
  for (const { stop } of Object.values(getState().running)) stop.abort()
  setState(useDownloads.getInitialState())
})

function withEntry<Value>(
  entries: Record<string, Value>,
  key: string,
  value: Value | null
): Record<string, Value> {
  const { [key]: _replaced, ...others } = entries
  return value ? { ...others, [key]: value } : others
}

async function load(memberId: string): Promise<void> {
  const records = Object.entries(await readRecords(memberId))
  if (memberId !== currentMemberId()) return
  const ids = records.map(([, { id }]) => id)
  const present = keepOnlyFiles(memberId, ids)
  setState({ saved: Object.fromEntries(records.filter(([, { id }]) => present.includes(id))) })
}

/** Once a session: makes the records and the files agree. */
export function loadDownloads(): Promise<void> {
  const loading = getState().loading ?? load(currentMemberId()).catch(warn)
  setState({ loading })
  return loading
}

/** The copy that it replaces goes only once the new record is stored. */
async function setRecord(memberId: string, key: string, record: FileRecord | null): Promise<void> {
  const before = getState().saved[key] ?? null
  const put = (value: FileRecord | null): void =>
    setState(({ saved }) => ({ saved: withEntry(saved, key, value) }))
  put(record)
  try {
    await writeRecords(memberId, getState().saved)
  } catch (error) {
    // Removing a file must work on a full device too. Its record is dropped at the next start.
    if (record) {
      if (memberId === currentMemberId()) put(before)
      removeFile({ memberId, id: record.id })
      throw new Error(messages.noSpace, { cause: error })
    }
  }
  if (before) removeFile({ memberId, id: before.id })
}

function setRunning(key: string, entry: Running | null): void {
  setState(({ running }) => ({ running: withEntry(running, key, entry) }))
}

async function transfer(file: RemoteFile, stop: AbortController): Promise<void> {
  const { key, sizeBytes } = file
  const { signal } = stop
  const place = { memberId: currentMemberId(), id: randomHex(12) }
  await loadDownloads()
  const { url, fileName, mimeType } = await file.getLink()
  if (signal.aborted) return
  const onProgress = (exact: number): void => {
    const share = Math.floor(Math.min(1, exact) * 100) / 100
    if (!signal.aborted && share !== getState().running[key]?.share)
      setRunning(key, { share, stop })
  }
  await fetchFile({
    ...place,
    url: serverUrl + url,
    fileName,
    mimeType,
    sizeBytes,
    signal,
    onProgress,
  })
  if (signal.aborted) return removeFile(place)
  const record = { id: place.id, stamp: stampOf(file.version), mimeType, downloadedAt: Date.now() }
  await setRecord(place.memberId, key, record)
}

/** Resolves to false if it was cancelled, or was running already. */
export async function downloadFile(file: RemoteFile): Promise<boolean> {
  if (getState().running[file.key]) return false
  const stop = new AbortController()
  setRunning(file.key, { share: null, stop })
  try {
    await transfer(file, stop)
  } catch (error) {
    if (!stop.signal.aborted) throw error
  } finally {
    if (!stop.signal.aborted) setRunning(file.key, null)
  }
  return !stop.signal.aborted
}

export function cancelDownload(key: string): void {
  getState().running[key]?.stop.abort()
  setRunning(key, null)
}

export function removeDownload(key: string): Promise<void> {
  return setRecord(currentMemberId(), key, null)
}

export async function openDownload(key: string): Promise<void> {
  const record = getState().saved[key]
  const memberId = currentMemberId()
  if (!record || (await openFile({ memberId, id: record.id }, record.mimeType))) return
  await removeDownload(key)
  throw new Error('This file is no longer on your device. Download it again.')
}
