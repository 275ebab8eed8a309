import type { FileKinds } from '@coop/contracts'
import { checkFile, type UploadedFile } from '../../platform/file-kinds'
import { fieldRefusal } from '../../platform/refusal'

const SIDE_PIXELS = 224
const MAX_MEGAPIXELS = 64

const photoKinds: FileKinds = {
  extensions: ['jpg', 'png', 'webp'],
  refusal: 'Choose a JPEG, PNG or WebP photo',
}

/** A small upright square as a `data:` address, without the place and time that a camera adds. */
export async function portraitOf(upload: UploadedFile): Promise<string> {
  const { bytes } = await checkFile(upload, photoKinds)
  // Few requests need the image library, so the server starts without it.
  const { default: sharp } = await import('sharp')
  const portrait = await sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' })
    .autoOrient()
    .resize(SIDE_PIXELS, SIDE_PIXELS, { position: 'attention' })
    .webp({ quality: 72 })
    .toBuffer()
    .catch(() => {
      const message = `This photo is damaged, or has over ${MAX_MEGAPIXELS} megapixels`
      throw fieldRefusal('file_refused', 'file', message)
    })
  return `data:image/webp;base64,${portrait.toString('base64')}`
}
