import Search from 'lucide-react-native/icons/search'
import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import type { TextInput, TextInputKeyPressEvent } from 'react-native'
import type { HeldAccount } from '@coop/contracts'
import { OfficeAccountRow } from '@/components/office/accounts/OfficeAccountRow'
import { FieldFrame, Input, NoData, RowGroup, Text, verbatim } from '@/components/ui'
import { useAccountSuggestions, withNumber } from '@/hooks/data/useOfficeAccounts'
import { colors } from '@/lib/theme'
import { Holder } from '../Holder'
import { isForwardTab } from './keys'
import { NO_SUCH_NUMBER } from './slips'

const LONGEST_SEARCH = 100
const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 }

export interface Finding {
  text: string
  /** Picked from the list. Otherwise the text must be an account's whole number. */
  picked?: HeldAccount
  /** The clerk has moved on from the account box. */
  left?: boolean
}

/** The account that a finding stands for, as soon as that is known. */
export function useFoundAccount({ text, picked }: Finding): HeldAccount | undefined {
  const { data = [] } = useAccountSuggestions(text.trim())
  return picked ?? withNumber(data, text)
}

interface AccountFinderProps {
  finding: Finding
  onChange: (finding: Finding) => void
  onDone: () => void
  /** Enter was pressed with nothing typed. */
  onEmpty: () => void
  inputRef: Ref<TextInput>
}

/**
 * Enter or Tab moves on whether or not the search has answered, so what a clerk's keys do never
 * depends on the network. It takes only the row that the arrows marked, or the number as typed.
 */
export function AccountFinder(props: AccountFinderProps): ReactElement {
  const { finding, onChange, onDone, onEmpty, inputRef } = props
  const search = finding.text.trim()
  const query = useAccountSuggestions(search)
  const account = useFoundAccount(finding)
  const answer = query.isPlaceholderData ? undefined : query.data
  const [markedId, setMarkedId] = useState<string>()
  const marked = answer?.find(({ id }) => id === markedId)

  const change = (next: Finding): void => {
    setMarkedId(undefined)
    onChange(next)
  }
  const pick = (picked: HeldAccount): void => {
    onDone()
    change({ text: picked.accountNo, picked, left: true })
  }
  const onEnter = (): void => {
    if (marked) pick(marked)
    else if (search === '') onEmpty()
    else onDone()
  }
  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    // Tab would stop on a row or a button, where keys are lost and the next Enter presses it.
    if (isForwardTab(event)) {
      event.preventDefault()
      return marked ? pick(marked) : onDone()
    }
    const step = ARROW_STEPS[event.nativeEvent.key]
    if (!step || !answer) return
    event.preventDefault()
    setMarkedId((answer[answer.findIndex((each) => each === marked) + step] ?? marked)?.id)
  }

  const missed = answer && !account ? `${NO_SUCH_NUMBER}. Choose one from the list.` : undefined
  const fault = search === '' ? 'Type an account number or a name' : missed
  const error = finding.left ? fault : undefined
  const below = (): ReactNode => {
    if (account && finding.left) return <Holder account={account} />
    if (search === '') return null
    if (query.isPaused) return <Text tone="muted">Needs internet to find the account.</Text>
    if (!query.data) return <NoData query={query} skeleton={null} />
    if (query.data.length === 0) return <Text tone="muted">No account matches.</Text>
    return (
      <RowGroup>
        {query.data.map((each) => (
          <OfficeAccountRow
            key={each.id}
            account={each}
            selected={each.id === (marked ?? account)?.id}
            onPress={() => pick(each)}
          />
        ))}
      </RowGroup>
    )
  }

  return (
    <>
      <FieldFrame label="Account" error={error}>
        <Input
          {...verbatim}
          inputRef={inputRef}
          aria-label="Account"
          placeholder="Number or name"
          value={finding.text}
          onChangeText={(text) => change({ text })}
          onKeyPress={onKeyPress}
          onSubmitEditing={onEnter}
          blurOnSubmit={false}
          maxLength={LONGEST_SEARCH}
          autoComplete="off"
          autoFocus={!finding.left}
          enterKeyHint="next"
          invalid={error !== undefined}
          leading={<Search size={18} color={colors.muted} />}
        />
      </FieldFrame>
      {below()}
    </>
  )
}
