import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { countOf } from '@coop/domain'
import { Screen } from '@/components/layout'
import { Columns } from '@/components/office/admin/Columns'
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
  const states = new Set(slips.map(({ outcome }) => outcome.state))
  if (states.has('unanswered')) return 'unanswered'
  if (states.has('stopped') || isTyping) return 'unsaved'
  return states.has('waiting') ? 'sending' : undefined
}

export function PostScreen(): ReactElement {
  const form = useZodForm(entryFormSchema, blankEntry(useFormat().today()))
  const [finding, setFinding] = useState<Finding>({ text: '' })
  const pile = usePile()
  const isTyping = useWatch({ control: form.control, name: 'amount' }) !== ''
  useLeaveGuard(riskOf(pile.slips, isTyping))

  const change = async (slip: Slip): Promise<void> => {
    const question = { title: 'Replace the slip that is in the form?', confirmLabel: 'Replace' }
    if (isTyping && !(await confirm(question))) return
    pile.remove(slip)
    // The month was chosen for an account that may now be changed.
    form.reset({ ...slip.values, forMonth: null }, { keepFieldsRef: true })
    setFinding({ text: slip.number, picked: slip.account, left: true })
    form.setFocus('amount')
  }

  const held = pile.slips.filter(isHeld).length
  return (
    <Screen
      title="Post transactions"
      subtitle={held > 0 ? `${countOf(held, 'slip')} to check` : undefined}
      back="/admin"
    >
      <Columns
        left={<SlipForm form={form} finding={finding} onFinding={setFinding} onSlip={pile.add} />}
        right={
          <>
            <HeldSlips pile={pile} onChange={(slip) => void change(slip)} />
            <JustPosted slips={pile.slips} />
          </>
        }
      />
    </Screen>
  )
}
