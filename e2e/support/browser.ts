import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function onPath(name: string) {
  const folders = (process.env.PATH ?? '').split(delimiter)
  return folders.map((folder) => join(folder, name)).find((file) => existsSync(file))
}

// With neither CHROMIUM_PATH nor one of these on PATH, Playwright looks for its own download.
const optionsFor = (names: string[]) => ({
  executablePath: process.env.CHROMIUM_PATH ?? names.map(onPath).find(Boolean),
  // With no graphics card, emulating one is slower than drawing without.
  args: ['--disable-gpu', '--disable-background-networking', '--disable-component-update'],
})

/** The whole browser, as people have it. */
export const launchOptions = optionsFor(BROWSER_NAMES)

/** The same engine without the browser around it, which takes far less work for each new page. */
export const testLaunchOptions = optionsFor(['chromium-headless-shell', ...BROWSER_NAMES])
