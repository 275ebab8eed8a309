import { router } from 'expo-router'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import type { Application } from '@coop/contracts'
import { AccountForm } from '@/components/office/accounts/AccountForm'
import { officeAccountHref } from '@/components/office/accounts/OfficeAccountRow'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { ListRow, RowGroup } from '@/components/ui'

/** From a request for money to what its member holds and owes, and from an approved loan to its form. */
export function ApplicantLinks({ application }: { application: Application }): ReactNode {
  const { type, status, loan, memberId: id, memberName: fullName, membershipNo } = application
  if (type !== 'loan' && type !== 'withdrawal') return null
  return (
    <>
      <RowGroup>
        {loan && (
          <ListRow
            icon={HandCoins}
            tone="credit"
            href={officeAccountHref(loan)}
            title="The loan is opened"
            subtitle={loan.accountNo}
          />
        )}
        <ListRow
          icon={Wallet}
          href={`/admin/members/${id}`}
          title="Savings and loans"
          subtitle={`What ${fullName} holds and owes`}
        />
      </RowGroup>
      {type === 'loan' && status === 'approved' && !loan && (
        <SheetButton title="Open the loan" label="Open the loan" icon={HandCoins} variant="primary">
          {(close) => (
            <AccountForm
              applicationId={application.id}
              holder={{ id, fullName, membershipNo }}
              onSaved={(opened) => {
                close()
                router.push(officeAccountHref(opened))
              }}
            />
          )}
        </SheetButton>
      )}
    </>
  )
}
