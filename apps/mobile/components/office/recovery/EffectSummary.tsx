import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { BlockedRow, LedgerEffect, RowNote, SheetOutcome } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { isZero } from '@/components/member/payments/paymentLooks'
import { BatchTotals } from '@/components/office/batches/BatchTotals'
import { DetailRow, FieldFrame, ListRow, Money, Notice, RowGroup } from '@/components/ui'
import { useExcessAccount } from '@/hooks/data/useSheetRowWrites'
import { EXCESS_LABEL, SavingsChoice } from './SavingsChoice'
import { ShortList } from './ShortList'

export function NoteRow({ note, actions }: { note: RowNote; actions?: ReactNode }): ReactElement {
  return (
    <ListRow
      title={`${note.accountNo} · ${note.fullName}`}
      subtitle={note.message}
      value={<Money amount={note.recoveredAmount} />}
      actions={actions}
    />
  )
}

function Blocked({ row, sheetId }: { row: BlockedRow; sheetId: string }): ReactElement {
  const { run, busy } = useExcessAccount(sheetId, row.rowId)
  return (
    <>
      <NoteRow note={row} />
      {row.needsDeposit && (
        <View className="px-3.5 pb-2.5">
          <FieldFrame label={EXCESS_LABEL}>
            <SavingsChoice
              memberId={row.memberId}
              disabled={busy}
              onChange={(id) => void run(id)}
            />
          </FieldFrame>
        </View>
      )}
    </>
  )
}

function Signed({ amount }: { amount: string }): ReactElement {
  const kind = amount.startsWith('-') ? 'debit' : 'credit'
  return <Money strong amount={amount.replace('-', '')} kind={kind} />
}

function Movements({ effect }: { effect: LedgerEffect }): ReactElement {
  const { netAmount, interestCharged } = effect
  const counts = Object.entries({
    'New credits': effect.creditsAdded,
    'Credits corrected': effect.creditsChanged,
    'Credits taken back': effect.creditsRemoved,
  }).filter(([, count]) => count > 0)
  return (
    <RowGroup>
      {counts.map(([label, count]) => (
        <DetailRow key={label} label={label} value={countOf(count, 'account')} />
      ))}
      {!isZero(interestCharged) && (
        <DetailRow
          label={`Loan interest ${interestCharged.startsWith('-') ? 'taken back' : 'charged'}`}
          value={<Money amount={interestCharged.replace('-', '')} />}
        />
      )}
      <DetailRow
        label="Change to balances"
        value={isZero(netAmount) ? 'None' : <Signed amount={netAmount} />}
      />
    </RowGroup>
  )
}

/** What a step would do to the accounts, and the rows that need a look first. */
export function EffectSummary({ effect }: { effect: SheetOutcome }): ReactElement {
  const { blocked, notPosted } = effect
  const messages = {
    blocked: `${countOf(blocked.count, 'row is', 'rows are')} blocked, so nothing can be saved yet.`,
    notPosted: `${countOf(notPosted.count, 'row')} will be shown to members but not credited.`,
  }
  return (
    <>
      <ShortList
        listing={blocked}
        renderRow={(row) => <Blocked key={row.rowId} row={row} sheetId={effect.id} />}
        heading={<Notice kind="error" message={messages.blocked} />}
      />
      <BatchTotals totals={effect.totals} />
      <Movements effect={effect} />
      <ShortList
        listing={notPosted}
        renderRow={(note) => <NoteRow key={note.rowId} note={note} />}
        heading={<Notice message={messages.notPosted} />}
      />
    </>
  )
}
