import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker'
import { checkFile, type FileRules, type FileSource, type PickedFile } from '../pickedFile'

export const photoSources: readonly FileSource[] = ['camera', 'photos']

interface Choice {
  uri: string
  name: string
  mimeType?: string
}

const photoOptions: ImagePickerOptions = {
  mediaTypes: ['images'],
  // Far less to send on a poor signal, and writing stays legible.
  quality: 0.7,
  // JPEG in place of HEIC, which many office computers cannot open.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
}

async function choosePhoto(source: FileSource): Promise<Choice | undefined> {
  // The system's photo chooser hands over just the chosen photo, so it needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Error("The camera isn't allowed. Allow it in Settings, or choose a file instead.")
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
  const photo = (await launch(photoOptions)).assets?.[0]
  if (!photo) return undefined
  const name = (source === 'photos' && photo.fileName) || 'Photo.jpg'
  // Android turns HEIC into JPEG, and still reports the old name and type. The copy's ending is true.
  if (!/\.jpe?g$/i.test(photo.uri)) return { uri: photo.uri, name, mimeType: photo.mimeType }
  return { uri: photo.uri, name: name.replace(/(\.\w+)?$/, '.jpg'), mimeType: 'image/jpeg' }
}

async function chooseDocument(rules: FileRules): Promise<Choice | undefined> {
  return (await getDocumentAsync({ type: Object.keys(rules.types) })).assets?.[0]
}

/** Null if nothing was chosen. Rejects, with a message to show, if the choice won't do. */
export async function pickFile(
  rules: FileRules,
  source: FileSource = 'files'
): Promise<PickedFile | null> {
  const choice = await (source === 'files' ? chooseDocument(rules) : choosePhoto(source))
  if (!choice) return null
  const { uri, name, mimeType = 'application/octet-stream' } = choice
  // Android reports a photo's size from before it was compressed, so the copy is measured.
  const sizeBytes = new File(uri).size
  return checkFile({ name, mimeType, sizeBytes, content: { uri, name, type: mimeType } }, rules)
}

/** Each picker copies what is chosen into a cache folder under its own name. */
export async function erasePickedCopies(): Promise<void> {
  for (const picker of ['ImagePicker', 'DocumentPicker']) {
    const folder = new Directory(Paths.cache, picker)
    if (folder.exists) folder.delete()
  }
}
