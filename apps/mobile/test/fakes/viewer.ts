import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { IntentLauncherParams } from 'expo-intent-launcher'

// In place of expo-sharing and expo-intent-launcher: the other app, which reads what it is given.

export const viewer = {
  installed: true,
  opened: [] as { by: 'share' | 'view'; name: string; mimeType?: string; bytes: Buffer }[],
}

beforeEach(() => void Object.assign(viewer, { installed: true, opened: [] }))

function read(by: 'share' | 'view', uri: string, mimeType?: string) {
  const path = fileURLToPath(uri)
  viewer.opened.push({ by, name: basename(path), mimeType, bytes: readFileSync(path) })
}

export async function shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
  read('share', uri, mimeType)
}

export async function startActivityAsync(
  action: string,
  { data, type, flags }: IntentLauncherParams
) {
  if (!viewer.installed || action !== 'android.intent.action.VIEW') {
    throw new Error('No Activity found to handle Intent')
  }
  if (!data?.startsWith('content:') || flags !== 1) throw new Error('Permission Denial')
  read('view', data.replace('content:', 'file:'), type)
}
