import { join } from 'node:path'
import sharp from 'sharp'
import { colors } from '../apps/mobile/lib/theme'

// Draws the app's icons into apps/mobile/assets: npx tsx scripts/draw-icons.ts

/** Savings that grow under one roof, on a square of 100. */
function mark(scale: number, accent: string = colors.credit): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="#fff"
       stroke-width="13" stroke-linecap="round" stroke-linejoin="round">
      <path d="M9 34 50 8 91 34" stroke-width="11" />
      <path d="M25 89V75M50 89V63" />
      <path d="M75 89V51" stroke="${accent}" />
    </g>`
}

function ground(radius = 0): string {
  return `
    <linearGradient id="blue" x2="1" y2="1">
      <stop stop-color="${colors.primary}" /><stop offset="1" stop-color="${colors.heroTo}" />
    </linearGradient>
    <rect width="100" height="100" rx="${radius}" fill="url(#blue)" />`
}

// Android may cut an adaptive icon down to the circle in its middle 61%.
const ADAPTIVE_SCALE = 0.44

const pictures: Record<string, { size: number; shapes: string; opaque?: boolean }> = {
  icon: { size: 1024, shapes: ground() + mark(0.62), opaque: true },
  'android-background': { size: 432, shapes: ground(), opaque: true },
  'android-foreground': { size: 432, shapes: mark(ADAPTIVE_SCALE) },
  'android-monochrome': { size: 432, shapes: mark(ADAPTIVE_SCALE, '#fff') },
  notification: { size: 96, shapes: mark(0.9, '#fff') },
  splash: { size: 512, shapes: ground(22) + mark(0.62) },
  favicon: { size: 96, shapes: ground(22) + mark(0.72) },
}

for (const [name, { size, shapes, opaque }] of Object.entries(pictures)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 100 100">${shapes}</svg>`
  const image = sharp(Buffer.from(svg))
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(join(import.meta.dirname, '../apps/mobile/assets', `${name}.png`))
}
