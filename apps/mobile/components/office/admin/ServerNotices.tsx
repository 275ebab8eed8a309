import DatabaseBackup from 'lucide-react-native/icons/database-backup'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import type { ReactElement } from 'react'
import type { BackupStatus } from '@coop/contracts'
import { ListRow, RowGroup, SectionLabel } from '@/components/ui'
import { useServerStatus } from '@/hooks/data/useServerStatus'
import { useFormat } from '@/hooks/ui/useFormat'

function BackupRow({ state, lastGoodAt }: BackupStatus): ReactElement {
  const format = useFormat()
  const last = lastGoodAt && format.dateTime(lastGoodAt)
  const words = {
    off: {
      title: 'No nightly backup',
      subtitle: 'Ask whoever runs the server to turn nightly backups on',
    },
    none: {
      title: 'No good backup yet',
      subtitle: 'If this is still here tomorrow, tell whoever runs the server',
    },
    overdue: {
      title: 'The backup is overdue',
      subtitle: `Last good backup: ${last}. Tell whoever runs the server`,
    },
    good: { title: 'Backed up', subtitle: `Last good backup: ${last}` },
  }
  const tone = state === 'good' ? 'credit' : 'warning'
  return <ListRow icon={DatabaseBackup} tone={tone} {...words[state]} />
}

export function ServerNotices(): ReactElement | null {
  const { data } = useServerStatus()
  if (!data) return null
  return (
    <>
      <SectionLabel title="Server" />
      <RowGroup>
        {data.lowSpace && (
          <ListRow
            icon={HardDrive}
            tone="warning"
            title="The server’s disk is nearly full"
            subtitle="New files may be refused. Delete old documents, or tell whoever runs the server"
          />
        )}
        <BackupRow {...data.backup} />
      </RowGroup>
    </>
  )
}
