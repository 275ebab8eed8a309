import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactElement, ReactNode } from 'react'
import type { Account, Payment } from '@coop/contracts'
import { formatMonth } from '@coop/domain'
import { BehindNote } from '@/components/member/history/BehindNote'
import { ListRow, Money, PagedList, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { paymentsKey, usePayments } from '@/hooks/data/usePayments'
import { useKeptInStep } from '@/hooks/data/useRecentHistory'
import { useScreenData, type Loadable } from '@/hooks/data/useScreenData'
import { isZero, lookOf } from './paymentLooks'

interface PaymentsTabProps {
  account: Account
  /** The query behind the balance in the header. */
  balance: Loadable
  /** Above the months, scrolling with them. */
  header?: ReactNode
  /** The address of one of the account's transactions. */
  hrefOf: (transactionId: string) => string
}

function PaymentRow({ payment, href }: { payment: Payment; href?: string }): ReactElement {
  const format = useFormat()
  const { month, due, recovered } = payment
  const { icon, tone, words } = lookOf(payment, format)
  const amount = due === null && isZero(recovered) ? null : recovered
  const note = due === null ? undefined : `of ${format.money(due)}`
  const figures = [amount && format.money(amount), note].filter(Boolean).join(' ')
  return (
    <ListRow
      {...{ icon, tone, note, href }}
      title={formatMonth(month)}
      subtitle={words}
      value={amount === null ? undefined : <Money strong amount={amount} />}
      label={[formatMonth(month), words, figures].filter(Boolean).join(', ')}
    />
  )
}

/** Answers "did my March deduction arrive?". It scrolls itself. */
export function PaymentsTab({ account, balance, header, hrefOf }: PaymentsTabProps): ReactElement {
  const payments = usePayments(account.id)
  const { revision = account.revision } = payments.firstPage ?? {}
  useKeptInStep(paymentsKey(account.id), revision, account)
  useScreenData(balance)
  const [newest] = payments.items ?? []
  return (
    <PagedList
      query={payments}
      header={
        <>
          {header}
          {revision < account.revision && (
            <BehindNote older="This list" newer="The balance above" query={payments} />
          )}
          {revision > account.revision && (
            <BehindNote older="The balance" newer="The list below" query={balance} />
          )}
        </>
      }
      keyOf={(payment) => payment.month}
      renderRow={(payment) => (
        <PaymentRow
          payment={payment}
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
            {newest.status === 'money_in'
              ? "No recovery sheet names this account, so this is each month's money in."
              : 'By salary month. Other deposits and earlier payments are under History.'}
          </Text>
        )
      }
    />
  )
}
