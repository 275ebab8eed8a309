/** The server hands out the web app, so a fresh page is the newest version. */
export const updateAction = { label: 'Reload', onPress: (): void => location.reload() }

/** A fresh page also brings any newer version of the app. */
export async function restart(): Promise<void> {
  location.reload()
}
