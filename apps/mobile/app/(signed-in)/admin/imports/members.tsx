import type { ReactElement } from 'react'
import { ImportScreen } from '@/components/office/imports/ImportScreen'

export default function ImportMembers(): ReactElement {
  return <ImportScreen kind="members" />
}
