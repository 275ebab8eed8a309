import Layers from 'lucide-react-native/icons/layers'
import type { ReactElement } from 'react'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, EmptyState, QueryState, RowGroup } from '@/components/ui'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useOpenFirst } from '@/hooks/ui/usePane'
import { SchemeRow } from './SchemeRow'
import { SCHEMES } from './schemeWords'

function SchemeList(): ReactElement {
  const query = useSchemes()
  const first = query.data?.[0]
  useOpenFirst(first && `${SCHEMES}/${first.id}`, !query.isFetching)
  return (
    <Screen
      title="Schemes"
      back="/admin"
      actions={<AddButton label="Add" name="Add scheme" href={`${SCHEMES}/new`} />}
    >
      <QueryState query={query}>
        {(schemes) =>
          schemes.length === 0 ? (
            <EmptyState
              icon={Layers}
              title="No schemes yet"
              message="Add one for each kind of account that the society keeps, such as Thrift Deposit or Share Capital."
            />
          ) : (
            <RowGroup>
              {schemes.map((scheme) => (
                <SchemeRow key={scheme.id} scheme={scheme} href={`${SCHEMES}/${scheme.id}`} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </Screen>
  )
}

export function SchemesLayout(): ReactElement {
  return <TwoPane base={SCHEMES} list={<SchemeList />} />
}
