import CircleCheck from 'lucide-react-native/icons/circle-check'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { ALL_TIME, formatPeriod, rangeOf, type Period } from '@coop/domain'
import { TwoPane } from '@/components/layout'
import { RecordList } from '@/components/layout/records'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { CorrectionRow } from '@/components/member/history/CorrectionRow'
import { CustomRange } from '@/components/member/history/PeriodChoices'
import { SearchField, SelectButton, Sheet, Stretch } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { correctionsFile, useSocietyCorrections } from '@/hooks/data/useOffice'

export const CORRECTIONS = '/admin/corrections'

const noneYet = {
  icon: CircleCheck,
  title: 'No corrections',
  message: 'Every edit, deletion and undo is recorded here, and so is moving the lock back.',
}
const noMatch = {
  icon: SearchX,
  title: 'No correction matches',
  message: 'Try other dates, or type a name, an account number, an amount or a word of the reason.',
}

function Dates(props: { period: Period; onChange: (period: Period) => void }): ReactElement {
  const { dateOrder } = useIdentity().society
  const [open, setOpen] = useState(false)
  return (
    <>
      <SelectButton
        label="Corrected in"
        chosen={formatPeriod(props.period, dateOrder)}
        onPress={() => setOpen(true)}
      />
      <Sheet title="Date of the correction" visible={open} onClose={() => setOpen(false)}>
        <CustomRange
          period={props.period}
          onChange={(period) => {
            props.onChange(period)
            setOpen(false)
          }}
        />
      </Sheet>
    </>
  )
}

function CorrectionList(): ReactElement {
  const [q, setSearch] = useState('')
  const [period, setPeriod] = useState<Period>(ALL_TIME)
  const { from, to } = rangeOf(period)
  const query = useSocietyCorrections({ q, from, to })
  return (
    <RecordList
      title="Corrections"
      back="/admin"
      query={query}
      view={[from, to].join()}
      filter={
        <>
          <SearchField label="Search corrections" value={q} onChange={setSearch} />
          <View className="flex-row flex-wrap gap-2">
            <Stretch from={140}>
              <Dates period={period} onChange={setPeriod} />
            </Stretch>
            {!!query.items?.length && (
              <DownloadButton
                name="these corrections"
                file={correctionsFile({ q, from, to })}
                className="justify-center"
              />
            )}
          </View>
        </>
      }
      empty={q || from || to ? noMatch : noneYet}
      renderRow={(correction, href) => (
        <CorrectionRow showAccount correction={correction} href={href} />
      )}
    />
  )
}

export function CorrectionsLayout(): ReactElement {
  return <TwoPane base={CORRECTIONS} list={<CorrectionList />} />
}
