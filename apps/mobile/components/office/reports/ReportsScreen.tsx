import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { balancesReportSchema, transactionsReportSchema } from '@coop/contracts'
import {
  addDays,
  financialYearName,
  monthOf,
  rangeOf,
  yearPeriod,
  type CalendarDate,
} from '@coop/domain'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { Screen } from '@/components/layout'
import { Button, Card, Chips, DateInput, FieldFrame, Stretch, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIdentity } from '@/hooks/data/useIdentity'
import { balancesFile, transactionsFile } from '@/hooks/data/useOffice'
import type { RemoteFile } from '@/lib/downloads'

interface Year {
  name: string
  from: CalendarDate
  to: CalendarDate
}

/** This financial year up to today, and the whole of the last. */
function useYears(): [Year, Year] {
  const { yearStarts } = useIdentity().society
  const endingOn = (to: CalendarDate): Year => {
    const { from = to } = rangeOf(yearPeriod(to, yearStarts))
    return { name: financialYearName(monthOf(from)), from, to }
  }
  const current = endingOn(useFormat().today())
  return [current, endingOn(addDays(current.from, -1))]
}

interface DateBoxProps {
  label: string
  value: string
  onChange: (date: string) => void
  error: string | undefined
}

function DateBox({ error, ...input }: DateBoxProps): ReactElement {
  return (
    <Stretch from={160}>
      <FieldFrame label={input.label} error={error}>
        <DateInput {...input} max={useFormat().today()} invalid={error !== undefined} />
      </FieldFrame>
    </Stretch>
  )
}

interface ReportProps {
  title: string
  about: string
  /** Left out while the dates are at fault. */
  file: RemoteFile | undefined
  children: ReactNode
}

function Report({ title, about, file, children }: ReportProps): ReactElement {
  const label = `Download ${title.toLowerCase()}`
  return (
    <Card className="gap-3">
      <Text role="heading" aria-level={2} variant="large" strong>
        {title}
      </Text>
      <Text tone="muted">{about}</Text>
      {children}
      {file ? (
        <DownloadButton variant="primary" label={label} file={file} />
      ) : (
        <Button disabled label={label} onPress={() => undefined} />
      )}
    </Card>
  )
}

function Balances(): ReactElement {
  const [current, last] = useYears()
  const [date, setDate] = useState(current.to)
  const { error } = balancesReportSchema.safeParse({ date })
  const options = [
    { value: current.to, label: 'Today' },
    { value: last.to, label: `End of ${last.name}` },
  ]
  return (
    <Report
      title="Balances"
      about="Every account with its balance at the end of a date."
      file={error ? undefined : balancesFile(date)}
    >
      <Chips label="Usual dates" options={options} value={date} onChange={setDate} />
      <View className="flex-row">
        <DateBox label="As of" value={date} onChange={setDate} error={error?.issues[0]?.message} />
      </View>
    </Report>
  )
}

function Transactions(): ReactElement {
  const years = useYears()
  const [{ from, to }, setRange] = useState<Omit<Year, 'name'>>(years[0])
  const { error } = transactionsReportSchema.safeParse({ from, to })
  const errorAt = (name: string): string | undefined =>
    error?.issues.find(({ path }) => path[0] === name)?.message
  return (
    <Report
      title="Transactions"
      about="Every transaction in a period, account by account, with running balances and who posted it."
      file={error ? undefined : transactionsFile({ from, to })}
    >
      <Chips
        label="Financial years"
        options={years.map((year) => ({ value: year, label: year.name }))}
        value={years.find((year) => year.from === from && year.to === to)}
        onChange={(year) => year && setRange(year)}
      />
      <View className="flex-row flex-wrap gap-3">
        <DateBox
          label="From"
          value={from}
          onChange={(date) => setRange({ from: date, to })}
          error={errorAt('from')}
        />
        <DateBox
          label="To"
          value={to}
          onChange={(date) => setRange({ from, to: date })}
          error={errorAt('to')}
        />
      </View>
    </Report>
  )
}

export function ReportsScreen(): ReactElement {
  return (
    <Screen title="Reports" subtitle="CSV files that open in any spreadsheet" back="/admin" narrow>
      <Balances />
      <Transactions />
    </Screen>
  )
}
