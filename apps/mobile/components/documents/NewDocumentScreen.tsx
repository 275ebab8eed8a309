import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { DocumentForm } from './DocumentForm'
import { OFFICE_DOCUMENTS, officeHrefOf } from './OfficeDocumentsLayout'

export function NewDocumentScreen(): ReactElement {
  return (
    <Screen title="New document" back={OFFICE_DOCUMENTS} narrow>
      <DocumentForm onSaved={(document) => router.replace(officeHrefOf(document))} />
    </Screen>
  )
}
