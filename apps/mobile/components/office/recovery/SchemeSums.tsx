import type { ReactNode } from 'react'
import type { SheetScheme } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { isZero, joined } from '@/components/member/payments/paymentLooks'
import { ListRow, Money, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'

/** A sheet's totals by scheme. While payroll has not answered, they are only what is due. */
export function SchemeSums(props: { schemes: SheetScheme[]; isAnswered: boolean }): ReactNode {
  const { schemes, isAnswered } = props
  const { money } = useFormat()
  if (schemes.length === 0) return null
  return (
    <>
      <SectionLabel title="By scheme" />
      <RowGroup>
        {schemes.map(({ schemeId, schemeName, rowCount, dueAmount, recoveredAmount, interest }) => (
          <ListRow
            key={schemeId ?? 'none'}
            title={schemeName ?? 'No scheme account'}
            subtitle={joined(
              countOf(rowCount, 'deduction'),
              !isZero(interest) && `${money(interest)} interest`
            )}
            value={<Money strong amount={isAnswered ? recoveredAmount : dueAmount} />}
            note={isAnswered ? `of ${money(dueAmount)}` : 'due'}
          />
        ))}
      </RowGroup>
    </>
  )
}
