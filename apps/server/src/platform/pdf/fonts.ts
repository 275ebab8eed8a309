import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { create, type Font } from 'fontkit'

const { resolve } = createRequire(import.meta.url)

const fontFiles = {
  inter: 'inter/400Regular/Inter_400Regular',
  interStrong: 'inter/600SemiBold/Inter_600SemiBold',
  devanagari: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular',
  devanagariStrong: 'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold',
}
export type FontName = keyof typeof fontFiles

// Reading a font's tables takes longer than setting a short statement, so they are kept.
const opened = new Map<FontName, Font>()

export function openFont(name: FontName): Font {
  let font = opened.get(name)
  if (!font) {
    font = create(readFileSync(resolve(`@expo-google-fonts/${fontFiles[name]}.ttf`))) as Font
    opened.set(name, font)
  }
  return font
}

/** pdfkit's own view of a font in a document, which it does not publish. Units are 1/1000 em. */
export interface EmbeddedFont {
  id: string
  ref(): unknown
  /** Shapes the text, and adds its glyphs to the document's subset. Gives their codes in hex. */
  encode(
    text: string,
    features?: string[]
  ): [string[], { xAdvance: number; xOffset: number; yOffset: number; advanceWidth: number }[]]
}

export function embedFont(document: PDFKit.PDFDocument, name: FontName): EmbeddedFont {
  document.font(openFont(name) as unknown as Buffer)
  return (document as unknown as { _font: EmbeddedFont })._font
}
