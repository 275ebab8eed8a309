import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Button, confirm, RowGroup, SectionLabel, Text } from '@/components/ui'
import { UNANSWERED } from '../EntryFields'
import { SlipRow } from './SlipRow'
import { nameOf, type Doubt, type Slip } from './slips'
import type { Pile } from './usePile'

const agreements: Record<Doubt, string> = { belowZero: 'Go below zero', repeat: 'Post it again' }

interface HeldProps {
  pile: Pile
  /** Puts a slip back in the form. */
  onChange: (slip: Slip) => void
}

function HeldSlip({ slip, pile, onChange }: HeldProps & { slip: Slip }): ReactElement {
  const stop = slip.outcome.state === 'stopped' ? slip.outcome : undefined
  const remove = async (): Promise<void> => {
    const title = 'Remove it from this list?'
    const message = 'It may already be posted. Look at the account before you type it again.'
    if (stop || (await confirm({ title, message, confirmLabel: 'Remove' }))) pile.remove(slip)
  }
  const action = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: `${label}: ${nameOf(slip)}`,
  })
  return (
    <View>
      <SlipRow
        slip={slip}
        badge={
          stop ? { label: 'Not posted', tone: 'debit' } : { label: 'No answer', tone: 'warning' }
        }
      />
      <View className="gap-2 px-3.5 pb-3">
        <Text tone={stop && !stop.doubt ? 'debit' : 'warning'}>{stop?.message ?? UNANSWERED}</Text>
        <View className="flex-row flex-wrap gap-2">
          <Button
            {...action(stop?.doubt ? agreements[stop.doubt] : 'Send again')}
            variant="secondary"
            needsInternet
            onPress={() => pile.retry(slip)}
          />
          {stop && (
            <Button {...action('Change')} variant="secondary" onPress={() => onChange(slip)} />
          )}
          <Button {...action('Remove')} variant="quiet" onPress={() => void remove()} />
        </View>
      </View>
    </View>
  )
}

export function isHeld({ outcome }: Slip): boolean {
  return outcome.state === 'stopped' || outcome.state === 'unanswered'
}

/** The slips that did not go through, each with its reason and what can be done about it. */
export function HeldSlips(props: HeldProps): ReactNode {
  const held = props.pile.slips.filter(isHeld)
  if (held.length === 0) return null
  // A doubt needs an answer of its own.
  const plain = held.filter(({ outcome }) => outcome.state !== 'stopped' || !outcome.doubt)
  const sendAll = { label: 'Send all again', onPress: () => plain.forEach(props.pile.retry) }
  return (
    <>
      <SectionLabel
        title={`To check: ${held.length}`}
        action={plain.length > 1 ? sendAll : undefined}
      />
      <RowGroup>
        {held.map((slip) => (
          <HeldSlip key={slip.id} slip={slip} {...props} />
        ))}
      </RowGroup>
    </>
  )
}
