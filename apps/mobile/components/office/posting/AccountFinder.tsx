import Search from 'lucide-react-native/icons/search'
import { use, useRef, useState, type ReactElement, type ReactNode } from 'react'
import type { TextInput, TextInputKeyPressEvent } from 'react-native'
import type { HeldAccount } from '@coop/contracts'
import { OfficeAccountRow } from '@/components/office/accounts/OfficeAccountRow'
import { FieldFrame, Input, NoData, RowGroup, Text, useField, verbatim } from '@/components/ui'
import { FormContext } from '@/components/ui/fields/Form'
import { useAccountLookUp, useAccountSuggestions } from '@/hooks/data/useOfficeAccounts'
import { colors } from '@/lib/theme'
import type { EntryFormState } from './entryValues'
import { Holder } from './Holder'

const LONGEST_SEARCH = 100
const MISSED = 'Choose an account from the list, or type its number again'
const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 }

interface AccountFinderProps {
  form: EntryFormState
  account: HeldAccount | undefined
  onChange: (account: HeldAccount | undefined) => void
}

/** Enter takes the account with the typed number, the only match, or the one marked by the arrows. */
export function AccountFinder({ form, account, onChange }: AccountFinderProps): ReactElement {
  const input = useRef<TextInput>(null)
  const typed = useRef('')
  const { field, error } = useField({ control: form.control, name: 'accountId' })
  const fields = use(FormContext)?.fields
  const [text, setText] = useState('')
  const [marked, setMarked] = useState(-1)
  // The text on which Enter found no account. The amount may be typed onto its end, and so spell
  // someone else's number.
  const [missed, setMissed] = useState<string>()
  const search = account ? '' : text.trim()
  const query = useAccountSuggestions(search)
  const lookUp = useAccountLookUp()
  const current = search !== '' && !query.isPlaceholderData ? (query.data ?? []) : []

  // The form's own setFocus waits a turn, and a quick typist's first digit would come before it.
  const focusAmount = (): void => fields?.get('amount')?.()
  const put = (next: string, chosen?: HeldAccount): void => {
    typed.current = next
    setText(next)
    setMarked(-1)
    if (chosen || !next.startsWith(missed ?? '')) setMissed(undefined)
    if (chosen || account) field.onChange(chosen?.id ?? '')
    onChange(chosen)
  }
  const choose = (chosen: HeldAccount): void => {
    put(chosen.accountNo, chosen)
    focusAmount()
  }
  const onEnter = async (): Promise<void> => {
    const runsOn = missed !== undefined && text !== missed
    const chosen = account ?? current[current.length === 1 && !runsOn ? 0 : marked]
    if (chosen) return choose(chosen)
    if (search === '' || runsOn) return
    const amount = form.getValues('amount')
    // At once, so that an amount typed ahead of the answer lands in its own field.
    focusAmount()
    const exact = await lookUp(search)
    if (typed.current !== text) return
    if (exact) return put(exact.accountNo, exact)
    setMissed(text)
    // Only the first digits of an amount may have been typed by now.
    form.setValue('amount', amount)
    input.current?.focus()
  }
  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const step = ARROW_STEPS[event.nativeEvent.key]
    if (!step) return
    event.preventDefault()
    setMarked(Math.max(0, Math.min(current.length - 1, marked + step)))
  }

  const fault = missed === undefined ? error : MISSED
  const suggestions = (): ReactNode => {
    if (!query.data || query.isPaused) return <NoData query={query} skeleton={null} />
    if (query.data.length === 0) return <Text tone="muted">No account matches.</Text>
    return (
      <RowGroup>
        {query.data.map((each, index) => (
          <OfficeAccountRow
            key={each.id}
            account={each}
            selected={index === marked}
            onPress={() => choose(each)}
          />
        ))}
      </RowGroup>
    )
  }

  return (
    <>
      <FieldFrame label="Account" error={fault}>
        <Input
          {...verbatim}
          inputRef={(node) => {
            input.current = node
            field.ref(node)
          }}
          aria-label="Account"
          placeholder="Number or name"
          value={text}
          onChangeText={(next) => put(next)}
          onKeyPress={onKeyPress}
          onSubmitEditing={() => void onEnter()}
          blurOnSubmit={false}
          maxLength={LONGEST_SEARCH}
          autoComplete="off"
          autoFocus
          enterKeyHint="next"
          invalid={fault !== undefined}
          leading={<Search size={18} color={colors.muted} />}
        />
      </FieldFrame>
      {account && <Holder account={account} />}
      {search !== '' && suggestions()}
    </>
  )
}
