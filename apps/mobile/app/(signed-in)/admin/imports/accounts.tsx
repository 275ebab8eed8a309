import type { ReactElement } from 'react'
import { ImportScreen } from '@/components/office/imports/ImportScreen'

export default function ImportAccounts(): ReactElement {
  return <ImportScreen kind="accounts" />
}
