import type { ReactElement } from 'react'
import { messages } from '@coop/contracts'
import { accountRules, forecast, shownBalance, toDecimal, type Decimal } from '@coop/domain'
import { Button, DetailRow, Money, Notice, RowGroup, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useOutlook } from '@/hooks/data/usePosting'
import { mayGoBelowZero, placeOf, shortfallOf, type Change } from './shortfall'

function Figure({
  label,
  amount,
  strong,
}: {
  label: string
  amount?: Decimal
  strong?: boolean
}): ReactElement {
  const tone = amount?.startsWith('-') ? 'debit' : 'ink'
  const value = amount ? <Money {...{ amount, strong, tone }} /> : <Text tone="muted">–</Text>
  return <DetailRow label={label} value={value} />
}

interface ForecastCardProps {
  change: Change
  /** False while the amount is still to be typed. */
  complete: boolean
  /** The server has already said why it refuses. */
  refused?: boolean
}

/** What a change will do to the balance, before it is saved. */
export function ForecastCard({ change, complete, refused }: ForecastCardProps): ReactElement {
  const { account, date, row, old } = change
  const format = useFormat()
  const { data: outlook, isError, refetch } = useOutlook(placeOf(change))
  if (isError) {
    return (
      <Notice kind="warning" message={`The balance: ${messages.loadFailed}`}>
        <Button
          variant="secondary"
          label="Try again"
          needsInternet
          onPress={() => void refetch()}
        />
      </Notice>
    )
  }
  const result = outlook && complete ? forecast(outlook, row && { ...row, date }) : undefined
  const shortfall = outlook && complete && !refused && shortfallOf(change, outlook, format)
  const [now, next] = accountRules[account.type].isSavings
    ? ['Balance now', 'New balance']
    : ['Owed now', 'Owed after this']
  const shown = (balance?: Decimal): Decimal | undefined =>
    balance && shownBalance(account.type, balance)
  return (
    <>
      <RowGroup>
        <Figure label={now} amount={shown(old ? account.balance : outlook?.balance)} />
        {row && outlook?.lowestLater && (
          <Figure
            label={`After this, on ${format.date(date)}`}
            amount={shown(result && toDecimal(result.after))}
          />
        )}
        <Figure strong label={next} amount={shown(result && toDecimal(result.balance))} />
      </RowGroup>
      {shortfall && (
        <Notice kind={mayGoBelowZero(account) ? 'warning' : 'error'} message={shortfall} />
      )}
    </>
  )
}
