import regularLatin from '@fontsource/inter/files/inter-latin-400-normal.woff2'
import strongLatin from '@fontsource/inter/files/inter-latin-600-normal.woff2'
import regularExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2'
import strongExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2'
import ranges from '@fontsource/inter/unicode.json'
import { fonts } from '../theme'

// The extended letters include most currency signs. Other scripts use the device's own font.
const faces = [
  [fonts.regular, regularLatin, ranges.latin],
  [fonts.regular, regularExtended, ranges['latin-ext']],
  [fonts.strong, strongLatin, ranges.latin],
  [fonts.strong, strongExtended, ranges['latin-ext']],
] as const

/** A browser fetches only the faces that a page uses, and draws with its own font until then. */
export async function loadFonts(): Promise<void> {
  for (const [family, url, unicodeRange] of faces) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange, display: 'swap' }))
  }
}
