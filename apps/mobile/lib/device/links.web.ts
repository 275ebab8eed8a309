/** In a browser a link loads the page anew, so the address at the start is the only one. */
export function onLinkOpened(open: (href: string) => void): () => void {
  // With two slashes in front, the path would name another site.
  open(location.pathname.replace(/^\/+/, '/') + location.search)
  return () => undefined
}
