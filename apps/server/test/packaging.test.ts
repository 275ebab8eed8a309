import { expect, test } from 'vitest'
import packed from '../../../package.json'
import server from '../package.json'

// npm installs only the root package's dependencies. The @coop packages are bundled into dist.
test("the root package.json lists the server's dependencies, at the same versions", () => {
  const needed = Object.entries(server.dependencies).filter(([name]) => !name.startsWith('@coop/'))
  expect(packed.dependencies).toEqual(Object.fromEntries(needed))
  expect(packed.version).toBe(server.version)
})
