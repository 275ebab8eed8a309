import { z } from 'zod'

// In order: the manifest, `files/KEY` for each stored file, then `tables/TABLE/N.json`, each a
// batch of rows. A table comes after those that it refers to.

export const MANIFEST = 'manifest.json'
export const FORMAT = 1

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  madeAt: z.string(),
  /** The server's key, which the stored files are still encrypted with. */
  key: z.hex(),
  /** The schema that the rows fit. */
  migrations: z.array(z.string()),
})
export type Manifest = z.infer<typeof manifestSchema>

export const FILE_ENTRY = /^files\/(\w+)$/
export const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/
