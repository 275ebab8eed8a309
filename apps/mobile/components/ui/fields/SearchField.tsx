import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { colors } from '@/lib/theme'
import { IconButton } from '../controls/IconButton'
import { Input } from './Input'

const TYPING_PAUSE_MS = 250
const LONGEST_SEARCH = 100

interface SearchFieldProps {
  label: string
  value: string
  /** Called with the trimmed text once typing pauses, so it can drive a query directly. */
  onChange: (text: string) => void
  autoFocus?: boolean
  className?: string
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChange, autoFocus, className } = props
  const [draft, setDraft] = useState({ text: value, over: value })
  if (draft.over !== value) {
    setDraft({ text: draft.text.trim() === value ? draft.text : value, over: value })
  }
  const search = (text: string): void => {
    setDraft({ text, over: value })
    if (text.trim() !== value) onChange(text.trim())
  }
  const onPause = useEffectEvent(search)
  useEffect(() => {
    const timer = setTimeout(() => onPause(draft.text), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [draft.text])

  return (
    <View className={className}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={draft.text}
        onChangeText={(text) => setDraft({ text, over: value })}
        onSubmitEditing={() => search(draft.text)}
        maxLength={LONGEST_SEARCH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Search size={18} color={colors.muted} />}
        trailing={
          draft.text !== '' && (
            <IconButton icon={X} label="Clear search" tone="muted" onPress={() => search('')} />
          )
        }
      />
    </View>
  )
}
