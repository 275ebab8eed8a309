import { readFile } from 'node:fs/promises'
import type { App } from './app'

export async function download(app: App, button: string) {
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button(button).first().click(),
  ])
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) }
}
