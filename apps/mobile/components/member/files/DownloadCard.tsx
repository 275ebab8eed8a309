import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Button, confirm, ListRow, RowGroup, Stretch, Text } from '@/components/ui'
import type { Icon } from '@/components/ui/display/icon'
import { useDownload, type Download } from '@/hooks/data/useDownload'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'
import type { RemoteFile } from '@/lib/downloads'
import { DownloadButton } from './DownloadButton'

interface DownloadCardProps {
  file: RemoteFile
  title: string
  subtitle: string
  icon?: Icon
}

async function askToRemove({ remove }: Download): Promise<void> {
  const agreed = await confirm({
    title: 'Remove the saved copy?',
    message: 'You will need internet to download it again.',
    confirmLabel: 'Remove',
    destructive: true,
  })
  if (agreed) remove()
}

function SavedCopy({ download, name }: { download: Download; name: string }): ReactNode {
  const format = useFormat()
  const { copy, open } = download
  if (!copy) return null
  const saved = `Saved ${format.when(copy.downloadedAt)}`
  const action = copy.isCurrent
    ? { label: 'Remove', onPress: () => void askToRemove(download) }
    : { label: 'Open older copy', onPress: open }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-3.5">
      <Stretch from={144}>
        <Text
          variant="caption"
          tone={copy.isCurrent ? 'muted' : 'warning'}
          aria-live="polite"
          className="py-2"
        >
          {copy.isCurrent ? `${saved}. Opens offline.` : `${saved}. It may be out of date.`}
        </Text>
      </Stretch>
      <Button
        variant="quiet"
        className="ml-auto"
        accessibilityLabel={`${action.label}: ${name}`}
        {...action}
      />
    </View>
  )
}

/** A file with its button, and what the device holds of it. */
export function DownloadCard(props: DownloadCardProps): ReactElement {
  const { file, title, subtitle, icon } = props
  const download = useDownload(file)
  return (
    <RowGroup>
      <ListRow
        {...{ title, subtitle }}
        icon={useSlimPane() ? undefined : icon}
        actions={<DownloadButton file={file} name={title} />}
      />
      {file.version !== undefined && download.copy && (
        <SavedCopy download={download} name={title} />
      )}
    </RowGroup>
  )
}
