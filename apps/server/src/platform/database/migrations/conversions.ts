import type { Tx } from '../database'

/** Changes to data that SQL cannot make alike on both engines. Each runs after its migration. */
export const conversions: Record<string, (tx: Tx) => Promise<void>> = {}
