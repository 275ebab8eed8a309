import type { ReactElement } from 'react'
import { ImportList } from '@/components/office/imports/ImportList'
import { TwoPane } from '@/components/layout'

export default function ImportsLayout(): ReactElement {
  return <TwoPane base="/admin/imports" list={<ImportList />} />
}
