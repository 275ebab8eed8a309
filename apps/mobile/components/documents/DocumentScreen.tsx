import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { QueryState } from '@/components/ui'
import { useDocument } from '@/hooks/useDocuments'
import { DocumentDetails } from './DocumentDetails'

export function DocumentScreen(): ReactElement {
  const query = useDocument(useLocalSearchParams<{ id: string }>().id)
  return (
    <Screen title={query.data?.title ?? 'Document'} back="/documents" narrow>
      <QueryState query={query}>{(document) => <DocumentDetails document={document} />}</QueryState>
    </Screen>
  )
}
