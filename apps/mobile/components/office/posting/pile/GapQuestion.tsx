import { useRef, useState, type ReactElement } from 'react'
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native'
import { Button, Card, confirm, FieldFrame, Input, Notice, Text, verbatim } from '@/components/ui'
import { GAP, readWords, type Reading } from './gaps'
import { isForwardTab } from './keys'

/** The second half of a double click must not answer the next question unseen. */
const DOUBLE_CLICK_MS = 500

interface ReadingProps {
  disabled: boolean
  label: string
  reading: Reading
  onChoose: (reading: Reading) => void
}

function ReadingCard({ reading, onChoose, ...button }: ReadingProps): ReactElement {
  const { pairs, rest } = reading
  const lines = pairs.map(
    ([number, amount]) =>
      `${number ? `Account ${number}` : 'No account'}: ${amount ? `amount ${amount}` : 'no amount'}`
  )
  const [next, ...later] = rest
  if (later.length > 0) lines.push(`Still to check: ${rest.filter(Boolean).join(', ')}`)
  else if (next) lines.push(`Account ${next}: you type its amount next`)
  return (
    <Card className="gap-2">
      <Button {...button} onPress={() => onChoose(reading)} />
      <Text>{lines.join('\n') || 'Nothing to post'}</Text>
    </Card>
  )
}

interface GapQuestionProps {
  /** What was typed from the slip with the gap on, a word for each Enter. */
  words: string[]
  onWords: (words: string[]) => void
  onAnswer: (reading: Reading) => void
}

/** Takes the form's place, and keeps the keys of a clerk who has not looked up yet. */
export function GapQuestion({ words, onWords, onAnswer }: GapQuestionProps): ReactElement {
  const [text, setText] = useState('')
  const [justAnswered, setJustAnswered] = useState(false)
  const input = useRef<TextInput>(null)
  const typed = text.trim() ? [...words, text.trim()] : words
  const endWord = (): void => {
    // A key that is held down makes one gap.
    onWords(text.trim() || words.at(-1) === GAP ? typed : [...words, GAP])
    setText('')
  }
  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    if (!isForwardTab(event)) return
    event.preventDefault()
    endWord()
  }
  const answer = (reading: Reading): void => {
    setText('')
    setJustAnswered(true)
    setTimeout(() => setJustAnswered(false), DOUBLE_CLICK_MS)
    input.current?.focus()
    onAnswer(reading)
  }
  const remove = async (): Promise<void> => {
    const question = { title: 'Remove these slips?', confirmLabel: 'Remove', destructive: true }
    const message = `You typed: ${typed.filter(Boolean).join(', ')}`
    if (!typed.some(Boolean) || (await confirm({ ...question, message })))
      answer({ pairs: [], rest: [] })
  }
  const [missing, where] = words[0] ? ['amount', ` for ${words[0]}`] : ['account', '']
  const label = 'Anything more that you type waits too'
  return (
    <>
      <Notice
        kind="error"
        message={`Not posted: Enter or Tab was pressed with no ${missing}${where}. Choose what you meant. The slips under that button are then posted.`}
      />
      {/* The box is last in the Tab order, so Shift+Tab reaches the answers and Tab never does. */}
      <View className="flex-col-reverse gap-4">
        <View className="gap-4">
          <ReadingCard
            label="I pressed the key twice"
            reading={readWords(typed, 'pressedTwice')}
            onChoose={answer}
            disabled={justAnswered}
          />
          <ReadingCard
            label={`I left out the ${missing}`}
            reading={readWords(typed, 'leftOut')}
            onChoose={answer}
            disabled={justAnswered}
          />
          <Button label="Remove these slips" variant="quiet" onPress={() => void remove()} />
        </View>
        <FieldFrame label={label}>
          <Input
            {...verbatim}
            inputRef={input}
            aria-label={label}
            value={text}
            onChangeText={setText}
            onKeyPress={onKeyPress}
            onSubmitEditing={endWord}
            blurOnSubmit={false}
            autoComplete="off"
            autoFocus
          />
        </FieldFrame>
      </View>
    </>
  )
}
