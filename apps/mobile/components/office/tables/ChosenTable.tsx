import Columns from 'lucide-react-native/icons/columns-3'
import type { ReactNode } from 'react'
import { ChosenFileRow, ListRow, RowGroup } from '@/components/ui'
import type { TableFile } from '@/hooks/data/useTableFile'

/** The chosen file, and once its columns are matched, the way back to them. */
export function ChosenTable({ file }: { file: TableFile }): ReactNode {
  if (!file.picked) return null
  return (
    <RowGroup>
      <ChosenFileRow file={file.picked} onRemove={file.clear} />
      {file.matched && <ListRow icon={Columns} title="Match columns" onPress={file.matchAgain} />}
    </RowGroup>
  )
}
