/** A screen whose download failed, as after an update of the server, needs a fresh page. */
export async function restart(): Promise<void> {
  location.reload()
}
