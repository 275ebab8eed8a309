import { router, useLocalSearchParams } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Check from 'lucide-react-native/icons/check'
import Replace from 'lucide-react-native/icons/file-up'
import Trash from 'lucide-react-native/icons/trash'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { OfficeSheetDetail } from '@coop/contracts'
import { addMonths, countOf, formatMonth, monthName } from '@coop/domain'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { Screen } from '@/components/layout'
import {
  Button,
  IconButton,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  SectionLabel,
} from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { nextSheetLink, useOfficeSheet } from '@/hooks/data/useOfficeSheets'
import { useRowsAhead } from '@/hooks/data/useRecovery'
import { useIsLocked } from '@/hooks/ui/useIsLocked'
import { isGone } from '@/lib/errors'
import { AllRows } from '@/components/member/recovery/SheetRows'
import { SheetTotalsCard } from '@/components/member/recovery/SheetTotalsCard'
import { MonthSteps, uploadHref } from './MonthSteps'
import { SchemeSums } from './SchemeSums'
import { StepSheet, type SheetPartProps, type Step } from './StepSheet'

const isPrepared = ({ postedOn, rowCount, unansweredRows }: OfficeSheetDetail): boolean =>
  !postedOn && (unansweredRows > 0 || rowCount === 0)

function NextStep({ sheet, onStep }: SheetPartProps): ReactNode {
  if (isPrepared(sheet)) {
    return <MonthSteps sheet={sheet} onExceptions={() => onStep({ name: 'exceptions' })} />
  }
  if (!sheet.waiting) return null
  const message = sheet.postedOn
    ? 'Some rows have got an account since this sheet was posted.'
    : 'No money has moved yet. Members see these rows as not yet credited.'
  return (
    <Notice kind="warning" message={message}>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Post to accounts" needsInternet onPress={() => onStep({ name: 'post' })} />
        {!sheet.postedOn && (
          <Button
            variant="secondary"
            label="Change exceptions"
            needsInternet
            onPress={() => onStep({ name: 'exceptions' })}
          />
        )}
      </View>
    </Notice>
  )
}

function Postings({ sheet, onStep }: SheetPartProps): ReactNode {
  const format = useFormat()
  const isLocked = useIsLocked()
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
            !isLocked(date) && (
              <IconButton
                icon={CalendarClock}
                label={`Change the posting date of ${format.date(date)}`}
                needsInternet
                onPress={() => onStep({ name: 'redate', from: date })}
              />
            )
          }
        />
      ))}
    </RowGroup>
  )
}

function Actions({
  sheet,
  onStep,
  isLocked,
}: SheetPartProps & { isLocked: boolean }): ReactElement {
  const { id, month, postedOn, unansweredRows } = sheet
  const shared = { needsInternet: true, className: 'grow' }
  const changes = (
    <>
      {unansweredRows === 0 && (
        <Button
          {...shared}
          label="Replace"
          icon={Replace}
          variant="secondary"
          onPress={() => router.push(uploadHref(month))}
        />
      )}
      {postedOn && (
        <Button
          {...shared}
          label="Undo posting"
          icon={Undo}
          variant="caution"
          onPress={() => onStep({ name: 'undo' })}
        />
      )}
      <Button
        {...shared}
        label="Delete sheet"
        icon={Trash}
        variant="caution"
        onPress={() => onStep({ name: 'delete' })}
      />
    </>
  )
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {unansweredRows === 0 && (
        <DownloadButton
          label={`Template for ${monthName(addMonths(month, 1))}`}
          className="grow"
          file={{ key: `next-sheet-${id}`, getLink: () => nextSheetLink(id) }}
        />
      )}
      {!isLocked && changes}
    </View>
  )
}

function OfficeSheetView({ sheet }: { sheet: OfficeSheetDetail }): ReactElement {
  const [step, onStep] = useState<Step | null>(null)
  const part = { sheet, onStep }
  const isLocked = useIsLocked()(sheet.postedOn)
  const header = (
    <>
      <SheetTotalsCard
        totals={sheet}
        source="from salaries"
        badge={sheet.postedOn ? 'Posted' : 'Not posted'}
      />
      <NextStep {...part} />
      <Postings {...part} />
      {isLocked && (
        <Notice message="The books are locked for this sheet. To put a credit right, open it and reverse it on a later date." />
      )}
      <SchemeSums schemes={sheet.schemes} isAnswered={sheet.unansweredRows === 0} />
      <Actions {...part} isLocked={isLocked} />
      <SectionLabel
        title="Deductions"
        action={
          isLocked ? undefined : { label: 'Add a row', onPress: () => onStep({ name: 'add' }) }
        }
      />
    </>
  )
  return (
    <>
      <AllRows
        sheetId={sheet.id}
        header={header}
        onOpen={isLocked ? undefined : (row) => onStep({ name: 'row', row })}
      />
      {step && <StepSheet {...part} step={step} />}
    </>
  )
}

export function OfficeSheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useOfficeSheet(id)
  useRowsAhead(id)
  const format = useFormat()
  const { data } = query
  return (
    <Screen
      title={data ? formatMonth(data.month) : 'Recovery sheet'}
      subtitle={data && `Entered ${format.dateOf(data.uploadedAt)} by ${data.uploadedBy}`}
      back="/admin/recovery"
      scroll={!data || isGone(query.error)}
    >
      <QueryState query={query}>{(sheet) => <OfficeSheetView sheet={sheet} />}</QueryState>
    </Screen>
  )
}
