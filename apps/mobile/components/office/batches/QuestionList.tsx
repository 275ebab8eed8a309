import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { YES, type Answers, type Question } from '@coop/contracts'
import { Button, Chips, Notice, SwitchRow, Text } from '@/components/ui'

const ROWS_AT_FIRST = 3

interface QuestionListProps {
  questions: readonly Question[]
  answers: Answers
  onChange: (answers: Answers) => void
}

/** In place of its label, on a button that waits for the answers. */
export const ANSWER_FIRST = 'Answer the questions above first'

export function areAnswered(questions: readonly Question[], answers: Answers): boolean {
  return questions.every(({ id }) => id in answers)
}

/** Until each choice is made, a preview's totals are those of only one reading. */
export function hasOneReading(questions: readonly Question[]): boolean {
  return questions.every(({ choices, answer }) => !choices || answer !== null)
}

function QuestionRows({ rows }: Pick<Question, 'rows'>): ReactElement {
  const [showsAll, setShowsAll] = useState(false)
  return (
    <View className="gap-1">
      {rows.slice(0, showsAll ? undefined : ROWS_AT_FIRST).map(({ line, message }, index) => (
        <Text key={index} variant="caption" tone="muted" selectable>
          {line > 0 ? `Line ${line}: ${message}` : message}
        </Text>
      ))}
      {!showsAll && rows.length > ROWS_AT_FIRST && (
        <Button
          label="Show more"
          variant="secondary"
          className="self-start"
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  )
}

/** What a preview asks. An answer is kept under its question's id, and so lapses if that changes. */
export function QuestionList({ questions, answers, onChange }: QuestionListProps): ReactElement {
  const answer = (id: string, value: string | undefined): void => {
    const { [id]: _old, ...others } = answers
    onChange(value === undefined ? others : { ...others, [id]: value })
  }
  return (
    <>
      {questions.map(({ id, message, rows, choices }) => (
        <Notice key={id} kind={id in answers ? 'info' : 'warning'} message={message}>
          {rows.some((row) => !message.startsWith(row.message)) && <QuestionRows rows={rows} />}
          {choices ? (
            <Chips<string | undefined>
              label="Your answer"
              options={choices}
              value={answers[id]}
              onChange={(value) => answer(id, value)}
            />
          ) : (
            <SwitchRow
              label="Yes, go ahead"
              value={answers[id] === YES}
              onChange={(isYes) => answer(id, isYes ? YES : undefined)}
            />
          )}
        </Notice>
      ))}
    </>
  )
}
