import { readFile, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import subsetFont from 'subset-font'
import { globSync } from 'tinyglobby'
import { build } from 'tsdown'

const cwd = import.meta.dirname

// Node 20 cannot start a worker from TypeScript, so each *.thread.ts is built for tests too.
const files = ['src/cli.ts', ...globSync('src/**/*.thread.ts', { cwd })]

await build({
  cwd,
  config: false,
  entry: Object.fromEntries(files.map((file) => [basename(file, '.ts'), file])),
  deps: { alwaysBundle: [/^@coop\//] },
  logLevel: 'warn',
})

// The font that src/platform/pdf/fonts.ts calls Plain.
const LICENCE_NAME_IDS = [13, 14]
for (const weight of ['400Regular', '600SemiBold']) {
  const whole = import.meta.resolve(`@expo-google-fonts/arimo/${weight}/Arimo_${weight}.ttf`)
  const plain = await subsetFont(await readFile(new URL(whole)), null, {
    keepAllGlyphs: true,
    dropTables: ['GDEF', 'GPOS', 'GSUB', 'kern'],
    preserveNameIds: LICENCE_NAME_IDS,
  })
  await writeFile(join(cwd, 'dist', `Plain_${weight}.ttf`), plain)
}
