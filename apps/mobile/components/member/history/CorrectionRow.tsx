import FileX from 'lucide-react-native/icons/file-x'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Correction, Entry } from '@coop/contracts'
import { accountRules, formatMonth } from '@coop/domain'
import { IconTile, RowFrame, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useRoomForIcon, useSlimPane } from '@/hooks/ui/usePane'
import type { Formats } from '@/lib/format'
import { kindNames } from './entryLooks'

const actionLooks = {
  edit: { name: 'Edited', icon: Pencil, tone: 'warning' },
  delete: { name: 'Deleted', icon: Trash, tone: 'debit' },
  undo_import: { name: 'Import undone', icon: FileX, tone: 'debit' },
  undo_batch: { name: 'Posting undone', icon: FileX, tone: 'debit' },
  unlock: { name: 'Lock moved back', icon: LockOpen, tone: 'warning' },
} as const

const titleOf = ({ description, reference, kind }: Entry): string =>
  description ?? reference ?? kindNames[kind]

const quoted = (text: string | null): string => (text === null ? 'none' : `“${text}”`)

export function fieldsOf(entry: Entry, format: Formats, show = quoted): Record<string, string> {
  return {
    Date: format.date(entry.date),
    Kind: kindNames[entry.kind],
    Amount: format.money(entry.amount),
    Category: accountRules.deposit.categoryNames[entry.category],
    'Salary month': entry.forMonth ? formatMonth(entry.forMonth) : show(null),
    Description: show(entry.description),
    Reference: show(entry.reference),
  }
}

/** The row as it was, then each field that an edit changed. */
function linesOf({ before, after }: Correction, format: Formats): string[] {
  if (!before) return []
  const old = fieldsOf(before, format)
  const row = `${old.Kind} of ${old.Amount} on ${old.Date}`
  if (!after) return [row]
  const changes = Object.entries(fieldsOf(after, format))
    .filter(([name, value]) => value !== old[name])
    .map(([name, value]) => `${name} changed from ${old[name]} to ${value}`)
  return [row, ...changes]
}

interface CorrectionRowProps {
  correction: Correction
  href?: string
  /** Names the member and the account, in a list that mixes several. */
  showAccount?: boolean
}

export function CorrectionRow({ correction, href, showAccount }: CorrectionRowProps): ReactElement {
  const { action, before, reason, accountNo, correctedBy, correctedAt } = correction
  const format = useFormat()
  const { name, icon, tone } = actionLooks[action]
  const [row, ...changes] = linesOf(correction, format)
  const isSlim = useSlimPane()
  const byline = [correctedBy, format.dateTime(correctedAt)]
  const account = [correction.memberName, accountNo].filter(Boolean).join(' · ')
  return (
    <RowFrame href={href} className="flex-row gap-3 px-3.5 py-3">
      {useRoomForIcon() && !isSlim && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-1">
        <Text strong>{before ? `${name}: ${titleOf(before)}` : name}</Text>
        {showAccount && account !== '' && <Text>{account}</Text>}
        {row !== undefined && <Text tone="muted">{row}</Text>}
        {changes.map((change) => (
          <Text key={change}>{change}</Text>
        ))}
        {reason !== null && <Text>{before ? `Reason: ${reason}` : reason}</Text>}
        <Text variant="caption" tone="muted">
          {byline.join(' · ')}
        </Text>
      </View>
    </RowFrame>
  )
}
