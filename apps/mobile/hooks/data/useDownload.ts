import { useEffect } from 'react'
import { handsOverAtOnce } from '@/lib/device/files'
import { stampOf, type RemoteFile } from '@/lib/downloads'
import { messageOf } from '@/lib/errors'
import {
  cancelDownload,
  downloadFile,
  loadDownloads,
  openDownload,
  removeDownload,
  useDownloads,
} from '@/store/downloads'
import { toast } from '@/store/overlays'

export interface Download {
  /** The copy on the device, if there is one. */
  copy: { downloadedAt: number; isCurrent: boolean } | undefined
  /** While it runs. `share` is null until the length is known. */
  progress: { share: number | null } | undefined
  start: () => void
  cancel: () => void
  open: () => void
  remove: () => void
}

const tell = (error: unknown): void => toast(messageOf(error), 'error')

async function start(file: RemoteFile): Promise<void> {
  const done = await downloadFile(file)
  // A report that is made afresh each time never shows Open, so this is its one chance.
  if (done && file.version === undefined && !handsOverAtOnce) await openDownload(file.key)
}

/** Failures are shown in a toast. */
export function useDownload(file: RemoteFile): Download {
  const { key, version } = file
  const record = useDownloads((state) => state.saved[key])
  const progress = useDownloads((state) => state.running[key])
  useEffect(() => void loadDownloads(), [])
  const isCurrent = version !== undefined && record?.stamp === stampOf(version)
  return {
    copy: record && { downloadedAt: record.downloadedAt, isCurrent },
    progress,
    start: () => void start(file).catch(tell),
    cancel: () => cancelDownload(key),
    open: () => void openDownload(key).catch(tell),
    remove: () => void removeDownload(key).catch(tell),
  }
}
