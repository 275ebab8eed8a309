import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { OfficeSheetDetail } from '@coop/contracts'
import { countOf, formatMonth } from '@coop/domain'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { Button, Notice, RowGroup, Text } from '@/components/ui'
import { payrollLink, usePrepareSheet } from '@/hooks/data/useOfficeSheets'
import { colors, tint } from '@/lib/theme'

interface StepProps {
  /** Left out once the step is done. */
  number?: number
  title: string
  text: string
  children: ReactNode
}

function Step({ number, title, text, children }: StepProps): ReactElement {
  return (
    <View className="flex-row gap-3 p-3.5">
      <View
        aria-hidden
        className="h-7 w-7 items-center justify-center rounded-full"
        style={{ backgroundColor: tint(number ? 'link' : 'credit') }}
      >
        {number ? (
          <Text strong compact tone="link">
            {number}
          </Text>
        ) : (
          <Check size={16} color={colors.credit} />
        )}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="shrink grow basis-64 gap-0.5">
          <Text strong>{title}</Text>
          <Text variant="caption" tone="muted">
            {text}
          </Text>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2">{children}</View>
      </View>
    </View>
  )
}

export const uploadHref = (month: string): string => `/admin/recovery/new?month=${month}`

interface MonthStepsProps {
  sheet: OfficeSheetDetail
  onExceptions: () => void
}

/** Leads a prepared sheet to its posting. */
export function MonthSteps({ sheet, onExceptions }: MonthStepsProps): ReactElement {
  const { id, month, rowCount, unansweredRows, unpostedBefore } = sheet
  const prepare = usePrepareSheet()
  const again = (
    <Button
      variant="secondary"
      label="Prepare again"
      needsInternet
      busy={prepare.busy}
      onPress={() => void prepare.run(month)}
    />
  )
  if (rowCount === 0) {
    const message =
      'No account has anything due this month. Give a scheme its monthly amount and prepare again, or replace this sheet with a file.'
    return (
      <Notice message={message}>
        <View className="flex-row">{again}</View>
      </Notice>
    )
  }
  const entered = rowCount - unansweredRows
  return (
    <>
      {unpostedBefore.length > 0 && (
        <Notice
          kind="warning"
          message={`Not posted yet: ${unpostedBefore.map(formatMonth).join(', ')}. This sheet counts that money as paid. If less arrives, prepare again.`}
        />
      )}
      <RowGroup>
        <Step title="Prepared" text="Members can see what will be deducted.">
          {again}
        </Step>
        <Step number={2} title="Send payroll its list" text="One line for each member, as CSV.">
          <DownloadButton
            name="payroll’s list"
            file={{ key: `payroll-${id}`, getLink: () => payrollLink(id) }}
          />
        </Step>
        <Step
          number={3}
          title="Enter payroll’s answer, and post"
          text={
            entered > 0
              ? `${countOf(entered, 'deduction is', 'deductions are')} entered so far.`
              : 'Type only what was not deducted in full, or upload payroll’s file.'
          }
        >
          <Button label="Enter exceptions" needsInternet onPress={onExceptions} />
          <Button
            variant="secondary"
            label="Upload file"
            needsInternet
            onPress={() => router.push(uploadHref(month))}
          />
        </Step>
      </RowGroup>
    </>
  )
}
