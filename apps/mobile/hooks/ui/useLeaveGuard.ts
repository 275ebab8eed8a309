import { useFocusEffect, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { createContext, use, useCallback, useEffect, useRef, type RefObject } from 'react'
import { askBeforeGoingBack, warnBeforeClosing } from '@/lib/device/leaving'
import { confirm, useOverlays, type Question } from '@/store/overlays'

type MayLeave = () => Promise<boolean>

/** Where a form leaves its question for the sheet around it to ask before closing. */
export const SheetGuardContext = createContext<RefObject<MayLeave | null> | null>(null)

const questions = {
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you typed here will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  },
  sending: {
    title: 'Leave while this is being sent?',
    message: 'It may still go through. If it does not, what you typed here will be lost.',
    confirmLabel: 'Leave',
    cancelLabel: 'Wait',
    destructive: true,
  },
  unanswered: {
    title: 'Leave without an answer?',
    message: 'This may already be saved. If you leave, check before you enter it again.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    destructive: true,
  },
} satisfies Record<string, Question>

/** Long enough for a save that leaves its form by itself to have said that it is done. */
const SAVE_ENDS_MS = 50

/** A save that worked lets the person go. One that failed keeps them, to read why. */
function settleSendingQuestion(worked: boolean): void {
  const { question } = useOverlays.getState()
  if (question?.title === questions.sending.title) question.answer(worked)
}

type Risk = keyof typeof questions | Question

const questionFor = (risk: Risk): Question => (typeof risk === 'string' ? questions[risk] : risk)

/** While something is at risk, asks before the screen, the sheet or the browser tab is left. */
export function useLeaveGuard(risk: Risk | undefined): void {
  const navigation = useNavigation()
  const sheetGuardRef = use(SheetGuardContext)
  const latestRisk = useRef(risk)
  useEffect(() => {
    latestRisk.current = risk
    if (risk !== 'sending') return undefined
    return () => {
      latestRisk.current = undefined
      void Promise.resolve().then(() => settleSendingQuestion(latestRisk.current === undefined))
    }
  }, [risk])

  const mayLeave = useCallback<MayLeave>(async () => {
    if (latestRisk.current === 'sending') await new Promise((go) => setTimeout(go, SAVE_ENDS_MS))
    return latestRisk.current === undefined || confirm(questionFor(latestRisk.current))
  }, [])

  const attempts = useRef(0)
  const guarded = risk !== undefined
  usePreventRemove(guarded, ({ data }) => {
    // The save's own step to its result takes the place of a Back that was waiting for an answer.
    const attempt = ++attempts.current
    void mayLeave().then((agreed) => {
      if (agreed && attempt === attempts.current) navigation.dispatch(data.action)
    })
  })
  useFocusEffect(
    useCallback(() => (guarded ? askBeforeGoingBack(mayLeave) : undefined), [guarded, mayLeave])
  )
  useEffect(() => {
    if (!guarded) return undefined
    if (sheetGuardRef) sheetGuardRef.current = mayLeave
    const stopWarning = warnBeforeClosing()
    return () => {
      if (sheetGuardRef) sheetGuardRef.current = null
      stopWarning()
    }
  }, [guarded, mayLeave, sheetGuardRef])
}
