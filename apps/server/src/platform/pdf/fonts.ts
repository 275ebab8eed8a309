import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { create, type Font } from 'fontkit'
import { serverPackageDir } from '../paths'

const { resolve } = createRequire(import.meta.url)

/** As Unicode and Noto name them. Oriya is the script of Odia. */
export const indianScripts = [
  ...['Devanagari', 'Bengali', 'Gujarati', 'Gurmukhi', 'Kannada'],
  ...['Malayalam', 'Oriya', 'Tamil', 'Telugu'],
] as const

/**
 * Arimo's figures are all one width, so amounts line up. `Plain` is a copy of it that build.js makes
 * without shaping tables, which pdfkit sets several times as fast.
 */
export type Face = 'Plain' | 'Arimo' | (typeof indianScripts)[number]

function findFile(face: Face, weight: string): string {
  if (face === 'Plain') return join(serverPackageDir, 'dist', `Plain_${weight}.ttf`)
  const [name, family] =
    face === 'Arimo' ? ['arimo', face] : [`noto-sans-${face.toLowerCase()}`, `NotoSans${face}`]
  return resolve(`@expo-google-fonts/${name}/${weight}/${family}_${weight}.ttf`)
}

// A file is asked for with every piece of text.
const files: Record<string, string> = {}

export function fontFile(face: Face, strong = false): string {
  const weight = strong ? '600SemiBold' : '400Regular'
  return (files[face + weight] ??= findFile(face, weight))
}

const opened: Partial<Record<Face, Font>> = {}

export function hasLetter(face: Face, letter: string): boolean {
  opened[face] ??= create(readFileSync(fontFile(face))) as Font
  return opened[face].hasGlyphForCodePoint(letter.codePointAt(0) ?? 0)
}
