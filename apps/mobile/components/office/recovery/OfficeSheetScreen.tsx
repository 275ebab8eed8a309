import { router, useLocalSearchParams } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Check from 'lucide-react-native/icons/check'
import Replace from 'lucide-react-native/icons/file-up'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { OfficeSheetDetail } from '@coop/contracts'
import { addMonths, countOf, formatMonth, monthName, type CalendarDate } from '@coop/domain'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { Screen } from '@/components/layout'
import { Button, IconButton, ListRow, Notice, QueryState, RowGroup, Sheet } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { nextSheetLink, useOfficeSheet } from '@/hooks/data/useOfficeSheets'
import { isGone } from '@/lib/errors'
import { AllRows } from '@/components/member/recovery/SheetRows'
import { SheetTotalsCard } from '@/components/member/recovery/SheetTotalsCard'
import { PostingForm, RemovalForm } from './StepForms'

type Step = { name: 'post' | 'delete' } | { name: 'redate'; from: CalendarDate }

interface PartProps {
  sheet: OfficeSheetDetail
  onStep: (step: Step | null) => void
}

function Waiting({ sheet, onStep }: PartProps): ReactNode {
  if (!sheet.waiting) return null
  const message = sheet.postedOn
    ? 'Some rows have got an account since this sheet was posted.'
    : 'No money has moved yet. Members see these rows as not yet credited.'
  return (
    <Notice kind="warning" message={message}>
      <Button
        label="Post to accounts"
        needsInternet
        onPress={() => onStep({ name: 'post' })}
        className="self-start"
      />
    </Notice>
  )
}

function Postings({ sheet, onStep }: PartProps): ReactNode {
  const format = useFormat()
  if (sheet.postings.length === 0) return null
  return (
    <RowGroup>
      {sheet.postings.map(({ date, credits, amount }) => (
        <ListRow
          key={date}
          icon={Check}
          tone="credit"
          title={`Posted ${format.date(date)}`}
          subtitle={`${countOf(credits, 'credit')} · ${format.money(amount)}`}
          actions={
            <IconButton
              icon={CalendarClock}
              label={`Change the posting date of ${format.date(date)}`}
              needsInternet
              onPress={() => onStep({ name: 'redate', from: date })}
            />
          }
        />
      ))}
    </RowGroup>
  )
}

function Actions({ sheet, onStep }: PartProps): ReactElement {
  const { id, month } = sheet
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <DownloadButton
        label={`Template for ${monthName(addMonths(month, 1))}`}
        className="grow"
        file={{ key: `next-sheet-${id}`, getLink: () => nextSheetLink(id) }}
      />
      <View className="max-w-full grow flex-row flex-wrap gap-2">
        <Button
          label="Replace"
          icon={Replace}
          variant="secondary"
          needsInternet
          onPress={() => router.push(`/admin/recovery/new?month=${month}`)}
          className="grow"
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="caution"
          needsInternet
          onPress={() => onStep({ name: 'delete' })}
          className="grow"
        />
      </View>
    </View>
  )
}

function StepSheet({ sheet, step, onStep }: PartProps & { step: Step }): ReactElement {
  const month = formatMonth(sheet.month)
  const titles = { post: `Post ${month}`, redate: 'Change date', delete: `Delete ${month}?` }
  const close = (): void => onStep(null)
  const leave = (): void => {
    close()
    router.dismissTo('/admin/recovery')
  }
  // Its reply was lost, or a colleague was quicker.
  if (step.name === 'post' && !sheet.waiting) {
    return (
      <Sheet title={titles.post} visible onClose={close}>
        <Notice kind="success" message="This sheet has been posted. Nothing is left to credit." />
        <Button label="Done" onPress={close} />
      </Sheet>
    )
  }
  return (
    <Sheet title={titles[step.name]} visible onClose={close}>
      {step.name === 'delete' ? (
        <RemovalForm sheet={sheet} onDone={leave} />
      ) : (
        <PostingForm sheet={sheet} from={'from' in step ? step.from : undefined} onDone={close} />
      )}
    </Sheet>
  )
}

function OfficeSheetView({ sheet }: { sheet: OfficeSheetDetail }): ReactElement {
  const [step, onStep] = useState<Step | null>(null)
  const part = { sheet, onStep }
  const header = (
    <>
      <SheetTotalsCard
        totals={sheet}
        label="Recovered"
        badge={sheet.postedOn ? 'Posted' : 'Not posted'}
      />
      <Waiting {...part} />
      <Postings {...part} />
      <Actions {...part} />
    </>
  )
  return (
    <>
      <AllRows sheetId={sheet.id} header={header} />
      {step && <StepSheet {...part} step={step} />}
    </>
  )
}

export function OfficeSheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useOfficeSheet(id)
  const format = useFormat()
  const { data } = query
  return (
    <Screen
      title={data ? formatMonth(data.month) : 'Recovery sheet'}
      subtitle={data && `Uploaded ${format.dateOf(data.uploadedAt)} by ${data.uploadedBy}`}
      back="/admin/recovery"
      scroll={!data || isGone(query.error)}
    >
      <QueryState query={query}>{(sheet) => <OfficeSheetView sheet={sheet} />}</QueryState>
    </Screen>
  )
}
