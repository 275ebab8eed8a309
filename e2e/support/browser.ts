import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

// With neither CHROMIUM_PATH nor one of these on PATH, Playwright looks for its own download.
const browserOnPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)))
  .find((file) => existsSync(file))

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? browserOnPath,
  // With no graphics card, emulating one is slower than drawing without.
  args: ['--disable-gpu', '--disable-background-networking', '--disable-component-update'],
}
