import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { HeldAccount } from '@coop/contracts'
import {
  FieldFrame,
  PagedList,
  SearchField,
  SelectButton,
  Sheet,
  useField,
  type FieldProps,
} from '@/components/ui'
import { useAccountSearch } from '@/hooks/data/useOfficeAccounts'
import { OfficeAccountRow } from './OfficeAccountRow'

interface Choices {
  /** It is never offered. Until something is typed, its holder's other accounts are. */
  besides?: HeldAccount
}

function Results(props: Choices & { onChoose: (account: HeldAccount) => void }): ReactElement {
  const { besides, onChoose } = props
  const [q, setSearch] = useState('')
  const query = useAccountSearch({
    status: 'active',
    ...(q ? { q } : { memberId: besides?.memberId }),
  })
  return (
    <PagedList
      query={{ ...query, items: query.items?.filter(({ id }) => id !== besides?.id) }}
      keyOf={({ id }) => id}
      header={<SearchField label="Search all accounts" value={q} onChange={setSearch} />}
      empty={{
        icon: SearchX,
        title: q || !besides ? 'No account matches' : `${besides.memberName} has no other account`,
        message: 'Type an account number, or a member’s name or number.',
      }}
      renderRow={(account) => (
        <OfficeAccountRow account={account} onPress={() => onChoose(account)} />
      )}
    />
  )
}

/** A form field that holds the id of an active account. */
export function AccountPicker<Values extends FieldValues>(
  props: FieldProps<Values> & Choices
): ReactElement {
  const { label, hint, besides } = props
  const { field, error } = useField(props)
  const [picked, setPicked] = useState<HeldAccount>()
  const [open, setOpen] = useState(false)
  const choose = (account: HeldAccount): void => {
    setPicked(account)
    field.onChange(account.id)
    setOpen(false)
  }
  return (
    <FieldFrame {...{ label, hint, error }}>
      <SelectButton
        label={label}
        chosen={picked && `${picked.accountNo} · ${picked.schemeName} · ${picked.memberName}`}
        invalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet title="Choose an account" visible={open} onClose={() => setOpen(false)} scroll={false}>
        <Results besides={besides} onChoose={choose} />
      </Sheet>
    </FieldFrame>
  )
}
