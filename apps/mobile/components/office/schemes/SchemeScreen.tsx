import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import type { Scheme } from '@coop/contracts'
import { accountRules, formatRate, shownBalance } from '@coop/domain'
import { DeleteButton, RecordActions, RecordScreen, useRecordId } from '@/components/layout/records'
import { DetailRow, Hero, ListRow, RowGroup, SectionLabel } from '@/components/ui'
import { useDeleteScheme, useScheme } from '@/hooks/data/useSchemes'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Formats } from '@/lib/format'
import {
  accountCounts,
  accountsOfScheme,
  hasAccounts,
  methodWords,
  roundingNames,
} from './schemeWords'

/** Only the terms that are set. */
function termsOf(scheme: Scheme, format: Formats): [label: string, value: string][] {
  const { compulsory, numberPrefix, monthlyAmount, ratePercent, method, day } = scheme
  const dayLabel = method && methodWords[method].day
  const terms: [string, string | false | null][] = [
    ['Type', accountRules[scheme.type].name],
    ['Who has it', compulsory && 'Every member'],
    ['Account numbers start with', numberPrefix],
    ['Monthly amount', monthlyAmount && format.money(monthlyAmount)],
    ['Rate', ratePercent && formatRate(ratePercent)],
    ['Interest is worked out on', method && methodWords[method].name],
    [dayLabel ?? '', !!dayLabel && day !== null && String(day)],
    ['Interest is rounded to', ratePercent && roundingNames[scheme.roundTo]],
  ]
  return terms.filter((term): term is [string, string] => !!term[1])
}

function SchemeDetails({ scheme }: { scheme: Scheme }): ReactElement {
  const remove = useDeleteScheme(scheme.id)
  return (
    <>
      <Hero
        label={accountRules[scheme.type].isSavings ? 'Total held' : 'Total owed'}
        amount={shownBalance(scheme.type, scheme.balance)}
      />
      {hasAccounts(scheme) && (
        <RowGroup>
          <ListRow icon={Wallet} title={accountCounts(scheme)} href={accountsOfScheme(scheme.id)} />
        </RowGroup>
      )}
      <SectionLabel title="Terms" />
      <RowGroup>
        {termsOf(scheme, useFormat()).map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
      <RecordActions>
        {!hasAccounts(scheme) && (
          <DeleteButton
            title={`Delete ${scheme.name}?`}
            message="It has no accounts, so no member is affected."
            write={remove}
          />
        )}
      </RecordActions>
    </>
  )
}

export function SchemeScreen(): ReactElement {
  const query = useScheme(useRecordId())
  return (
    <RecordScreen title={query.data?.name ?? 'Scheme'} query={query}>
      {(scheme) => <SchemeDetails scheme={scheme} />}
    </RecordScreen>
  )
}
