import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { countOf } from '@coop/domain'
import { Screen } from '@/components/layout'
import { Columns, useTwoColumns } from '@/components/office/admin/Columns'
import { confirm } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { blankEntry, entryFormSchema } from '../entryValues'
import type { Finding } from './AccountFinder'
import { HeldSlips, isHeld } from './HeldSlips'
import { JustPosted } from './JustPosted'
import { SlipForm } from './SlipForm'
import type { Slip } from './slips'
import { usePile } from './usePile'

function riskOf(slips: Slip[], isTyping: boolean): Parameters<typeof useLeaveGuard>[0] {
  const held = slips.filter(isHeld).length
  if (held > 0) {
    return {
      title: `Leave ${countOf(held, 'slip')} unchecked?`,
      message: 'Slips under “To check” may not be in the books. That list is lost if you leave.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      destructive: true,
    }
  }
  if (isTyping) return 'unsaved'
  return slips.some(({ outcome }) => outcome.state === 'waiting') ? 'sending' : undefined
}

/** "3 posted · 1 sending · 2 to check". */
function tallyOf(slips: Slip[]): string | undefined {
  const counts = {
    posted: slips.filter(({ outcome }) => outcome.state === 'posted').length,
    sending: slips.filter(({ outcome }) => outcome.state === 'waiting').length,
    'to check': slips.filter(isHeld).length,
  }
  const parts = Object.entries(counts).flatMap(([name, count]) => (count ? `${count} ${name}` : []))
  return parts.join(' · ') || undefined
}

export function PostScreen(): ReactElement {
  const form = useZodForm(entryFormSchema, blankEntry(useFormat().today()))
  const [finding, setFinding] = useState<Finding>({ text: '' })
  const [unread, setUnread] = useState<string[]>([])
  const pile = usePile()
  const isTyping = useWatch({ control: form.control, name: 'amount' }) !== '' || unread.length > 0
  useLeaveGuard(riskOf(pile.slips, isTyping))

  const change = async (slip: Slip): Promise<void> => {
    const question = { title: 'Replace what is in the form?', confirmLabel: 'Replace' }
    if (isTyping && !(await confirm(question))) return
    pile.remove(slip)
    setUnread([])
    // The month was chosen for an account that may now be changed.
    form.reset({ ...slip.values, forMonth: null }, { keepFieldsRef: true })
    setFinding({ text: slip.number, picked: slip.account, left: true })
    form.setFocus('amount')
  }

  const held = <HeldSlips pile={pile} onChange={(slip) => void change(slip)} />
  // Under the form, in one column, they would be out of sight.
  const beside = useTwoColumns()
  return (
    <Screen title="Post transactions" subtitle={tallyOf(pile.slips)} back="/admin">
      <Columns
        left={
          <>
            {!beside && held}
            <SlipForm
              {...{ form, finding, unread }}
              onFinding={setFinding}
              onUnread={setUnread}
              onSlip={pile.add}
            />
          </>
        }
        right={
          <>
            {beside && held}
            <JustPosted slips={pile.slips} />
          </>
        }
      />
    </Screen>
  )
}
