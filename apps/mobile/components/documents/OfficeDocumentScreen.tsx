import { router, useLocalSearchParams } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { SocietyDocument } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { Button, confirm, QueryState, Sheet } from '@/components/ui'
import { useDeleteDocument, useDocument } from '@/hooks/useDocuments'
import { DocumentDetails } from './DocumentDetails'
import { DocumentForm } from './DocumentForm'
import { OFFICE_DOCUMENTS } from './OfficeDocumentsLayout'

function DocumentActions({ document }: { document: SocietyDocument }): ReactElement {
  const [editing, setEditing] = useState(false)
  const removal = useDeleteDocument(document.id)
  const stopEditing = (): void => setEditing(false)
  const askToDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete ${document.title}?`,
      message: "Members will no longer see it, and its file is removed. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    })
    if (agreed && (await removal.run())) router.dismissTo(OFFICE_DOCUMENTS)
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon={Pencil}
        label="Edit"
        needsInternet
        onPress={() => setEditing(true)}
      />
      <Button
        variant="caution"
        icon={Trash}
        label="Delete"
        busy={removal.busy}
        needsInternet
        onPress={() => void askToDelete()}
      />
      <Sheet title="Edit document" visible={editing} onClose={stopEditing}>
        <DocumentForm document={document} onSaved={stopEditing} />
      </Sheet>
    </View>
  )
}

export function OfficeDocumentScreen(): ReactElement {
  const query = useDocument(useLocalSearchParams<{ id: string }>().id)
  return (
    <Screen title={query.data?.title ?? 'Document'} back={OFFICE_DOCUMENTS} narrow>
      <QueryState query={query}>
        {(document) => (
          <>
            <DocumentDetails document={document} />
            <DocumentActions key={document.id} document={document} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
