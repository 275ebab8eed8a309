import type { ReactElement } from 'react'
import type { SheetOutcome, SheetPosting } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { Button, ListRow, Money, Notice } from '@/components/ui'
import { NoteRow } from './EffectSummary'
import { ShortList } from './ShortList'

interface ChoicesProps {
  seen: SheetOutcome
  posting: SheetPosting
  onChange: (changes: Partial<SheetPosting>) => void
}

function Offer(props: { label: string; onPress: () => void }): ReactElement {
  return <Button {...props} variant="secondary" needsInternet className="self-start" />
}

/** Credits that may be in the accounts already: each can be matched, and not credited again. */
export function Matching({ seen, posting, onChange }: ChoicesProps): ReactElement {
  const { alreadyThere, matched } = seen
  const chosen = Array.isArray(posting.match) ? posting.match : []
  const doubt = `${countOf(alreadyThere.count, 'deduction seems', 'deductions seem')} to be in the accounts already. If it is the same money, match it, and it is not credited again.`
  return (
    <>
      <ShortList
        listing={alreadyThere}
        heading={
          <Notice kind="warning" message={doubt}>
            <Offer
              label={alreadyThere.count > 1 ? 'Match them all' : 'Match it'}
              onPress={() => onChange({ match: true })}
            />
          </Notice>
        }
        renderRow={(note) => (
          <NoteRow
            key={note.rowId}
            note={note}
            actions={
              alreadyThere.count > 1 && (
                <Button
                  label="Match"
                  accessibilityLabel={`Match ${note.accountNo}`}
                  variant="quiet"
                  onPress={() => onChange({ match: [...chosen, note.rowId] })}
                />
              )
            }
          />
        )}
      />
      {matched.count > 0 && (
        <Notice
          kind="success"
          message={`${countOf(matched.count, 'deduction')} will be matched, and not credited again.`}
        >
          <Offer label="Do not match" onPress={() => onChange({ match: undefined })} />
        </Notice>
      )}
    </>
  )
}

export function LoansLeftOut({ seen, posting, onChange }: ChoicesProps): ReactElement {
  if (posting.addLoans) {
    const message = 'The loans that were left out will be added, and charged their interest.'
    return (
      <Notice kind="success" message={message}>
        <Offer label="Leave them out" onPress={() => onChange({ addLoans: false })} />
      </Notice>
    )
  }
  const message = `${countOf(seen.loansLeftOut.count, 'loan is', 'loans are')} not on this sheet, and will be charged no interest for the month.`
  return (
    <ShortList
      listing={seen.loansLeftOut}
      heading={
        <Notice kind="warning" message={message}>
          <Offer label="Add with nothing recovered" onPress={() => onChange({ addLoans: true })} />
        </Notice>
      }
      renderRow={({ accountId, accountNo, fullName, dueAmount }) => (
        <ListRow
          key={accountId}
          title={`${accountNo} · ${fullName}`}
          value={<Money amount={dueAmount} />}
          note="due"
        />
      )}
    />
  )
}
