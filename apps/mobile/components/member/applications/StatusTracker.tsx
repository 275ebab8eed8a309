import Clock from 'lucide-react-native/icons/clock'
import Pencil from 'lucide-react-native/icons/pencil'
import Reply from 'lucide-react-native/icons/reply'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Application, ApplicationStep } from '@coop/contracts'
import type { ApplicationStatus } from '@coop/domain'
import { Card, IconTile, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { applicationTypeNames, statusLook, type StatusLook } from './applicationLooks'

interface Step extends StatusLook {
  caption: string
  words?: string | null
}

const actionLooks = {
  reply: { label: 'Replied', icon: Reply, tone: 'link' },
  edit: { label: 'Edited', icon: Pencil, tone: 'link' },
  remark: { label: 'Remark changed', icon: Pencil, tone: 'link' },
} as const

function wordsOf({ action, remark, reply, earlierText }: ApplicationStep): string | null {
  if (earlierText) {
    const { type, subject, details } = earlierText
    return `Before this it read:\n${applicationTypeNames[type]} · ${subject}\n${details}`
  }
  return remark ?? reply ?? (action === 'remark' ? 'The remark was removed.' : null)
}

const stepsAhead: Partial<Record<ApplicationStatus, string[]>> = {
  submitted: ['Review by the office', 'Decision'],
  under_review: ['Decision'],
  info_requested: ['Reply to the office', 'Decision'],
}

function TrackerStep({ step, isLast }: { step: Step; isLast: boolean }): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={step.icon} tone={step.tone} size={32} />
        {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-line" />}
      </View>
      <View className={`flex-1 gap-0.5 ${isLast ? 'pb-0' : 'pb-4'}`}>
        <Text strong tone={step.tone === 'muted' ? 'muted' : 'ink'}>
          {step.label}
        </Text>
        <Text variant="caption" tone="muted">
          {step.caption}
        </Text>
        {!!step.words && <Text selectable>{step.words}</Text>}
      </View>
    </View>
  )
}

/** What has happened to an application, and what is still to come. */
export function StatusTracker({ application }: { application: Application }): ReactElement {
  const format = useFormat()
  const past = application.history.map((step): Step => {
    const { action, status, changedAt, changedBy } = step
    return {
      ...(action === 'status' ? statusLook({ ...application, status }) : actionLooks[action]),
      words: wordsOf(step),
      caption: `${format.dateTime(changedAt)} · ${changedBy}`,
    }
  })
  const ahead = (stepsAhead[application.status] ?? []).map((label): Step => {
    return { label, icon: Clock, tone: 'muted', caption: 'To come' }
  })
  return (
    <Card>
      {[...past, ...ahead].map((step, index, steps) => (
        <TrackerStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  )
}
