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
  /** Sends the file to the server, which holds it. It is sent only this once. */
  choose: (file: PickedFile) => void
  /** For the same file once it is corrected: it keeps what was chosen for its columns. */
  chooseAgain: (file: PickedFile) => void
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

export function useTableFile(kind: TableKind): TableFile {
  const [sent, setSent] = useState(0)
  const [mapping, setMapping] = useState<Mapping>({})
  const [matched, setMatched] = useState<MatchedFile | null>(null)
  const holding = useMutation({
    mutationFn: (file: PickedFile) =>
      api.spreadsheets.hold({ form: formOf(file), onProgress: setSent }),
  })
  const id = holding.data?.id ?? ''
  const columns = useQuery({
    queryKey: ['spreadsheets', id, kind, mapping],
    queryFn: ({ signal }) => {
      const query = { kind, mapping: JSON.stringify(mapping) }
      return api.spreadsheets.columns({ params: { id }, query, signal, timeoutMs: READ_TIMEOUT_MS })
    },
    enabled: id !== '' && matched === null,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === id ? last : undefined),
    staleTime: Infinity,
    gcTime: 0,
  })

  const clear = (): void => {
    holding.reset()
    setSent(0)
    setMapping({})
    setMatched(null)
  }
  return {
    ...{ sent, columns, mapping, setMapping, matched, clear },
    picked: holding.variables,
    sendError: holding.error,
    choose(file) {
      clear()
      holding.mutate(file)
    },
    chooseAgain(file) {
      setSent(0)
      setMatched(null)
      setMapping({ columns: mapping.columns, balanceDate: mapping.balanceDate })
      holding.mutate(file)
    },
    accept(balanceDate) {
      setMapping({ ...mapping, balanceDate })
      setMatched({ fileId: id, mapping: JSON.stringify({ ...mapping, balanceDate }) })
    },
    matchAgain: () => setMatched(null),
  }
}
