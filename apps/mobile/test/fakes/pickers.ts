import { File } from 'node:buffer'
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { Paths } from './fileSystem'

// In place of expo-image-picker and expo-document-picker, and of the FormData that sends their files.

export const camera = { allowed: true, timesAsked: 0 }

let next: { uri: string; name: string; fileName: string; mimeType: string } | undefined

interface Choice {
  name: string
  mimeType: string
  bytes: Uint8Array | string
  /** The name of the picker's copy, which Android gives the ending of what it converted to. */
  copyName?: string
}

/** What the person chooses from the next picker that opens. Without it, they cancel. */
export function willPick(file: Choice) {
  const folder = join(Paths.cache.path, 'DocumentPicker')
  mkdirSync(folder, { recursive: true })
  const path = join(mkdtempSync(join(folder, 'copy-')), file.copyName ?? 'content')
  writeFileSync(path, file.bytes)
  const { name, mimeType } = file
  next = { uri: pathToFileURL(path).href, name, fileName: name, mimeType }
}

export function resetPickers() {
  next = undefined
  Object.assign(camera, { allowed: true, timesAsked: 0 })
}

async function pick() {
  const asset = next
  next = undefined
  return asset ? { canceled: false, assets: [asset] } : { canceled: true, assets: null }
}

export const getDocumentAsync = pick
export const launchImageLibraryAsync = pick
export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' }

export async function requestCameraPermissionsAsync() {
  camera.timesAsked++
  return { granted: camera.allowed }
}

export async function launchCameraAsync() {
  if (!camera.allowed || camera.timesAsked === 0) throw new Error('Missing camera permission')
  return pick()
}

type Part = string | Blob | { uri: string; name: string; type: string }

/** Like React Native's, it sends a `{ uri }` part from the disk, under a percent-encoded name. */
export class PhoneFormData {
  readonly [Symbol.toStringTag] = 'FormData'
  private readonly parts: [string, string | File][] = []

  append(field: string, part: Part, name = 'blob') {
    if (typeof part === 'string') this.parts.push([field, part])
    else if (!('uri' in part)) this.parts.push([field, new File([part as never], name)])
    else {
      const bytes = readFileSync(fileURLToPath(part.uri))
      this.parts.push([field, new File([bytes], encodeURIComponent(part.name), part)])
    }
  }

  entries() {
    return this.parts.values()
  }

  [Symbol.iterator]() {
    return this.entries()
  }
}
