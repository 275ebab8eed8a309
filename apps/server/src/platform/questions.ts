import { createHash } from 'node:crypto'
import {
  readAnswers,
  YES,
  type Answers,
  type BatchOptions,
  type Question,
  type RowError,
} from '@coop/contracts'
import { Refusal } from './refusal'

const SHOWN_ROWS = 50
const ID_LENGTH = 10

export interface Doubt {
  topic: string
  message: string
  /** Every line that it is about. The first few are shown, and all of them are in its id. */
  rows?: RowError[]
  /** Anything else that an answer depends on, beyond the message and the rows. */
  covers?: unknown
}

/** The questions that one planning raises, and the answers that its request brought. */
export class Questions {
  readonly asked: Question[] = []
  readonly #answers: Answers
  readonly #confirmsAll: boolean

  constructor({ confirm = false, answers }: Partial<BatchOptions>) {
    this.#answers = readAnswers(answers)
    this.#confirmsAll = confirm
  }

  /** Asks for a yes. Planning goes on as if it were given, and nothing is saved until it is. */
  confirm(doubt: Doubt): void {
    const question = this.#ask(doubt, null)
    if (this.#confirmsAll || this.#answers[question.id] === YES) question.answer = YES
  }

  /**
   * Gives the chosen value, or null until there is one. A value has no comma or colon.
   * `confirmed` is the value that `confirm=true` stands for, where one does.
   */
  choose<const Value extends string>(
    doubt: Doubt,
    choices: readonly { value: Value; label: string }[],
    confirmed?: NoInfer<Value>
  ): Value | null {
    const question = this.#ask(doubt, [...choices])
    const given = this.#answers[question.id] ?? (this.#confirmsAll ? confirmed : undefined)
    const chosen = choices.find(({ value }) => value === given)?.value ?? null
    question.answer = chosen
    return chosen
  }

  get areAnswered(): boolean {
    return this.asked.every((question) => question.answer !== null)
  }

  refuseIfUnanswered(): void {
    const open = this.asked.find((question) => question.answer === null)
    if (!open) return
    const details = { questions: this.asked, ...(open.rows.length > 0 && { rows: open.rows }) }
    throw new Refusal('confirmation_required', open.message, details)
  }

  #ask({ topic, message, rows = [], covers }: Doubt, choices: Question['choices']): Question {
    const digest = createHash('sha256').update(JSON.stringify([message, rows, covers, choices]))
    const id = `${topic}.${digest.digest('base64url').slice(0, ID_LENGTH)}`
    const question = { id, topic, message, rows: rows.slice(0, SHOWN_ROWS), choices, answer: null }
    this.asked.push(question)
    return question
  }
}
