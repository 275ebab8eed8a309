import {
  checkFile,
  endingsOf,
  type FileRules,
  type FileSource,
  type PickedFile,
} from '../pickedFile'

/** A browser's one chooser offers the camera and photos by itself, where there are any. */
export const photoSources: readonly FileSource[] = []

function choose(rules: FileRules): Promise<File | undefined> {
  const input = document.createElement('input')
  input.type = 'file'
  input.hidden = true
  input.accept = [...Object.keys(rules.types), ...endingsOf(rules)].join(',')
  // Safari drops the change event of an input that is not in the page.
  document.body.append(input)
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0])
    input.click()
  }).finally(() => input.remove())
}

export async function pickFile(rules: FileRules): Promise<PickedFile | null> {
  const file = await choose(rules)
  if (!file) return null
  return checkFile(
    { name: file.name, mimeType: file.type, sizeBytes: file.size, content: file },
    rules
  )
}

/** A browser reads the chosen file where it is, and keeps no copy. */
export async function erasePickedCopies(): Promise<void> {}
