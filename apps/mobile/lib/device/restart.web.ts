/** The server hands out the web app, so a fresh page is the newest version. */
export const updateAction = { label: 'Reload', onPress: (): void => location.reload() }

/** A screen whose download failed, as after an update of the server, needs a fresh page. */
export async function restart(): Promise<void> {
  location.reload()
}
