import { useEffect, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import {
  newRunSchema,
  runCategories,
  type InterestRun,
  type NewRun,
  type Scheme,
} from '@coop/contracts'
import {
  addMonths,
  interestMethods,
  lastDayOf,
  monthOf,
  rangeOf,
  roundings,
  yearPeriod,
} from '@coop/domain'
import { methodWords, roundingNames } from '@/components/office/schemes/schemeWords'
import {
  ChoiceField,
  CountField,
  DateField,
  Form,
  MonthField,
  Notice,
  RateField,
  SelectField,
} from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIsLocked } from '@/hooks/ui/useIsLocked'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { explainMethod, runCategoryNames } from './runWords'
import { lastRunOf, suggestedRun } from './suggestedRun'

const categoryOptions = runCategories.map((value) => ({ value, label: runCategoryNames[value] }))
const methodOptions = interestMethods.map((value) => ({ value, label: methodWords[value].name }))
const roundingOptions = roundings.map((value) => ({ value, label: roundingNames[value] }))

const MONTHS_OFFERED = 72

interface RunFormProps {
  /** Savings schemes that have accounts. */
  schemes: [Scheme, ...Scheme[]]
  runs: InterestRun[]
  /** What was typed before the preview, when the office comes back to change it. */
  earlier: NewRun | undefined
  onPreview: (run: NewRun) => Promise<unknown>
}

export function RunForm({ schemes, runs, earlier, onPreview }: RunFormProps): ReactElement {
  const format = useFormat()
  const { yearStarts } = useIdentity().society
  const isLocked = useIsLocked()
  const today = format.today()
  const thisYear = monthOf(rangeOf(yearPeriod(today, yearStarts)).from ?? today)
  const lastOver = addMonths(monthOf(today), today === lastDayOf(monthOf(today)) ? 0 : -1)
  // The period's last day is the usual posting date, unless the books are locked by then.
  const dateFor = (month: string): string =>
    month && !isLocked(lastDayOf(month)) ? lastDayOf(month) : today
  const lastYear = { fromMonth: addMonths(thisYear, -12), toMonth: addMonths(thisYear, -1) }
  const suggest = (scheme: Scheme): NewRun => {
    const run = suggestedRun(scheme, lastRunOf(scheme.id, runs), { lastYear, lastOver })
    return { ...run, date: dateFor(run.toMonth) }
  }
  const largest = schemes.reduce((most, next) =>
    next.activeAccounts > most.activeAccounts ? next : most
  )
  const usual = schemes.filter(({ id, method }) => method ?? lastRunOf(id, runs)).map(suggest)
  const likeliest = usual.find(({ toMonth }) => toMonth) ?? usual[0] ?? suggest(largest)
  const form = useZodForm(newRunSchema, earlier ?? likeliest)
  const { control } = form
  const [schemeId, method, day, ratePercent] = useWatch({
    control,
    name: ['schemeId', 'method', 'day', 'ratePercent'],
  })
  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const scheme = name === 'schemeId' && schemes.find(({ id }) => id === values.schemeId)
        if (scheme) form.reset(suggest(scheme))
        if (name === 'toMonth' && values.toMonth) form.setValue('date', dateFor(values.toMonth))
      },
    })
  )
  const months = { control, from: addMonths(lastOver, -MONTHS_OFFERED), to: lastOver }
  const last = lastRunOf(schemeId, runs)
  const dayLabel = method && methodWords[method].day
  const payees = schemes.map(({ id, name }) => ({
    value: id,
    label: id === schemeId ? 'The same accounts' : `Each member’s ${name}`,
  }))
  return (
    <Form form={form} submitLabel="Preview" askBeforeLeaving={false} onSubmit={onPreview}>
      <SelectField
        control={control}
        name="schemeId"
        label="Scheme"
        hint={last && `Last paid: ${last.batch.title}.`}
        options={schemes.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ChoiceField
        control={control}
        name="category"
        label="What to pay"
        options={categoryOptions}
      />
      <MonthField {...months} name="fromMonth" label="First month" />
      <MonthField {...months} name="toMonth" label="Last month" />
      <RateField
        control={control}
        name="ratePercent"
        label="Rate"
        hint="An account that has its own rate keeps it."
      />
      <SelectField control={control} name="method" label="Worked out on" options={methodOptions} />
      {dayLabel && <CountField control={control} name="day" label={dayLabel} unit="of the month" />}
      {method && (
        <Notice
          message={explainMethod(
            { method, day: typeof day === 'number' ? day : null, ratePercent },
            format
          )}
        />
      )}
      <ChoiceField
        control={control}
        name="roundTo"
        label="Round each figure to"
        options={roundingOptions}
      />
      {payees.length > 1 && (
        <SelectField control={control} name="payToSchemeId" label="Pay into" options={payees} />
      )}
      <DateField control={control} name="date" label="Posting date" max={today} />
    </Form>
  )
}
