import type { ReactElement } from 'react'
import type { LedgerEffect, RowNote } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { isZero } from '@/components/member/payments/paymentLooks'
import { DetailRow, ListRow, Money, Notice, RowGroup } from '@/components/ui'
import { ShortList } from './ShortList'

function noteRow(note: RowNote, index: number): ReactElement {
  return (
    <ListRow
      key={index}
      title={`${note.accountNo} · ${note.fullName}`}
      subtitle={note.message}
      value={<Money amount={note.recoveredAmount} />}
    />
  )
}

function Movements({ effect }: { effect: LedgerEffect }): ReactElement {
  const { netAmount } = effect
  const counts = Object.entries({
    'New credits': effect.creditsAdded,
    'Credits corrected': effect.creditsChanged,
    'Credits taken back': effect.creditsRemoved,
  }).filter(([, count]) => count > 0)
  const kind = netAmount.startsWith('-') ? 'debit' : 'credit'
  const net = <Money strong amount={netAmount.replace('-', '')} kind={kind} />
  return (
    <RowGroup>
      {counts.map(([label, count]) => (
        <DetailRow key={label} label={label} value={countOf(count, 'account')} />
      ))}
      <DetailRow label="Change to balances" value={isZero(netAmount) ? 'None' : net} />
    </RowGroup>
  )
}

/** What a step would do to the accounts, and the rows that need a look first. */
export function EffectSummary({ effect }: { effect: LedgerEffect }): ReactElement {
  const { blocked, alreadyThere, notPosted } = effect
  const messages = {
    blocked: `${countOf(blocked.count, 'row is', 'rows are')} blocked, so nothing can be saved yet.`,
    alreadyThere: `${countOf(alreadyThere.count, 'credit seems', 'credits seem')} to be in the accounts already. Going on could count the same money twice.`,
    notPosted: `${countOf(notPosted.count, 'row')} will be shown to members but not credited. That is right for a loan. For a scheme, open the account and post again.`,
  }
  return (
    <>
      <Movements effect={effect} />
      <ShortList
        listing={blocked}
        renderRow={noteRow}
        heading={<Notice kind="error" message={messages.blocked} />}
      />
      <ShortList
        listing={alreadyThere}
        renderRow={noteRow}
        heading={<Notice kind="warning" message={messages.alreadyThere} />}
      />
      <ShortList
        listing={notPosted}
        renderRow={noteRow}
        heading={<Notice message={messages.notPosted} />}
      />
    </>
  )
}
