import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import type { Account, Payment } from '@coop/contracts'
import { formatMonth } from '@coop/domain'
import { BehindNote } from '@/components/member/history/BehindNote'
import { ListRow, Money, PagedList, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'
import { paymentsKey, usePayments } from '@/hooks/data/usePayments'
import { useKeptInStep } from '@/hooks/data/useRecentHistory'
import { useScreenData, type Loadable } from '@/hooks/data/useScreenData'
import type { Formats } from '@/lib/format'
import { asideOf, isZero, lookOf } from './paymentLooks'
import { StandingCard } from './StandingCard'

/** About how tall the header, the tabs, the standing and the bar are, and a month's row. */
const HEIGHTS = { above: 340, row: 61 }

interface PaymentsTabProps {
  account: Account
  /** The query behind the balance in the header. */
  balance: Loadable
  /** Above the months, scrolling with them. */
  header?: ReactNode
  /** The address of one of the account's transactions. */
  hrefOf: (transactionId: string) => string
}

interface PaymentRowProps {
  payment: Payment
  next: Account['nextDeduction']
  href?: string
}

/** A month still to come shows what will be deducted, and any other what arrived. */
function figuresOf({ payment, next }: PaymentRowProps, format: Formats): [string | null, string?] {
  const { month, due, recovered, status } = payment
  if (status === 'due') return [due]
  if (status === 'no_sheet' && month === next?.month) return [next.amount, 'expected']
  if (due === null) return [isZero(recovered) ? null : recovered]
  return [recovered, `of ${format.money(due)}`]
}

function PaymentRow(props: PaymentRowProps): ReactElement {
  const format = useFormat()
  const { payment, href } = props
  const { month } = payment
  const { icon, tone, words } = lookOf(payment, format)
  const aside = asideOf(payment, format)
  const [amount, note] = figuresOf(props, format)
  const figures = [amount && format.money(amount), note].filter(Boolean).join(' ')
  return (
    <ListRow
      {...{ tone, note, href }}
      icon={useSlimPane() ? undefined : icon}
      title={formatMonth(month)}
      subtitle={words}
      subtitleTone={tone === 'warning' || tone === 'debit' ? tone : 'muted'}
      status={aside ? { label: aside, tone: 'muted' } : undefined}
      value={amount === null ? undefined : <Money strong amount={amount} />}
      label={[formatMonth(month), words, aside, figures].filter(Boolean).join(', ')}
    />
  )
}

/** Answers "am I up to date?" and "did my March deduction arrive?". It scrolls itself. */
export function PaymentsTab({ account, balance, header, hrefOf }: PaymentsTabProps): ReactElement {
  const payments = usePayments(account.id)
  const { revision = account.revision } = payments.firstPage ?? {}
  useKeptInStep(paymentsKey(account.id), revision, account)
  useScreenData(balance)
  const { height } = useWindowDimensions()
  const [newest] = payments.items ?? []
  return (
    <PagedList
      query={payments}
      firstRows={Math.max(1, Math.ceil((height - HEIGHTS.above) / HEIGHTS.row))}
      header={
        <>
          {header}
          {revision < account.revision && (
            <BehindNote older="This list" newer="The balance" query={payments} />
          )}
          {revision > account.revision && (
            <BehindNote older="The balance" newer="The list below" query={balance} />
          )}
          <StandingCard account={account} payments={payments.items} />
        </>
      }
      keyOf={(payment) => payment.month}
      renderRow={(payment) => (
        <PaymentRow
          payment={payment}
          next={account.nextDeduction}
          href={payment.transactionId ? hrefOf(payment.transactionId) : undefined}
        />
      )}
      empty={{
        icon: CalendarCheck,
        title: 'No payments yet',
        message: "Each month's deduction or deposit will show here once the office has entered it.",
      }}
      footer={
        newest &&
        !payments.hasMore && (
          <Text variant="caption" tone="muted" className="text-center">
            {payments.items?.every(({ status }) => status === 'money_in')
              ? 'These are the months in which money was paid in.'
              : 'A deduction is listed under its salary month. History has every entry by date.'}
          </Text>
        )
      }
    />
  )
}
