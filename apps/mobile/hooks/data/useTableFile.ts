import type { ColumnMatch, Mapping, TableKind } from '@coop/contracts'
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { formOf, type PickedFile } from '@/lib/pickedFile'
import { api } from './api'

/** The query by which an import or a sheet's upload names the held file and its columns. */
export interface MatchedFile {
  fileId: string
  mapping: string
}

/** A chosen file on its way through the Match columns step. */
export interface TableFile {
  picked: PickedFile | undefined
  /**
   * Sends the file to the server, which holds it, so it is sent only this once. A corrected file
   * with the same headings keeps what was chosen for its columns.
   */
  choose: (file: PickedFile) => void
  clear: () => void
  /** How much of it has gone up, from 0 to 1. */
  sent: number
  sendError: Error | null
  columns: UseQueryResult<ColumnMatch>
  /** What the office has changed. */
  mapping: Mapping
  setMapping: (mapping: Mapping) => void
  /** Set once the office has accepted the columns. */
  matched: MatchedFile | null
  accept: (balanceDate?: string) => void
  matchAgain: () => void
}

// The top of the largest workbook takes this long on a small server.
const READ_TIMEOUT_MS = 300_000

function fetchColumns(
  id: string,
  kind: TableKind,
  mapping: Mapping,
  signal?: AbortSignal
): Promise<ColumnMatch> {
  const query = { kind, mapping: JSON.stringify(mapping) }
  return api.spreadsheets.columns({ params: { id }, query, signal, timeoutMs: READ_TIMEOUT_MS })
}

const headingsOf = (match: ColumnMatch | undefined): string =>
  JSON.stringify(match?.columns.map(({ letter, heading }) => [letter, heading]))

interface Choice {
  file: PickedFile
  /** What was chosen for the file that this one replaces, and the headings that it had. */
  earlier?: { mapping: Mapping; headings: string }
}

export function useTableFile(kind: TableKind): TableFile {
  const [sent, setSent] = useState(0)
  const [changed, setMapping] = useState<Mapping>()
  const [matched, setMatched] = useState<MatchedFile | null>(null)
  const holding = useMutation({
    async mutationFn({ file, earlier }: Choice): Promise<{ id: string; mapping: Mapping }> {
      const { id } = await api.spreadsheets.hold({ form: formOf(file), onProgress: setSent })
      const now = earlier && (await fetchColumns(id, kind, earlier.mapping).catch(() => undefined))
      return { id, mapping: now && headingsOf(now) === earlier.headings ? earlier.mapping : {} }
    },
  })
  const id = holding.data?.id ?? ''
  const mapping = changed ?? holding.data?.mapping ?? {}
  const columns = useQuery({
    queryKey: ['spreadsheets', id, kind, mapping],
    queryFn: ({ signal }) => fetchColumns(id, kind, mapping, signal),
    enabled: id !== '' && matched === null,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === id ? last : undefined),
    staleTime: Infinity,
    gcTime: 0,
  })

  const clear = (): void => {
    holding.reset()
    setSent(0)
    setMapping(undefined)
    setMatched(null)
  }
  return {
    ...{ sent, columns, mapping, setMapping, matched, clear },
    picked: holding.variables?.file,
    sendError: holding.error,
    choose(file) {
      // The date belongs to one file, however alike the next one is.
      const kept = { ...mapping, balanceDate: undefined }
      clear()
      holding.mutate({
        file,
        earlier: columns.data && { mapping: kept, headings: headingsOf(columns.data) },
      })
    },
    accept(balanceDate) {
      setMapping({ ...mapping, balanceDate })
      setMatched({ fileId: id, mapping: JSON.stringify({ ...mapping, balanceDate }) })
    },
    matchAgain: () => setMatched(null),
  }
}
