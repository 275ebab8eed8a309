import type { ReactElement } from 'react'
import { ImportScreen } from '@/components/office/imports/ImportScreen'

export default function ImportTransactions(): ReactElement {
  return <ImportScreen kind="transactions" />
}
