export default function globalTeardown() {
  return (globalThis as { stopTestServer?: () => Promise<void> }).stopTestServer?.()
}
