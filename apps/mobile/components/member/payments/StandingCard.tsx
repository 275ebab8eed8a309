import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Account, Payment } from '@coop/contracts'
import { addMonths, formatMonth, monthName, monthOf } from '@coop/domain'
import { Card, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextRoom } from '@/hooks/ui/usePane'
import type { Formats } from '@/lib/format'
import { colors } from '@/lib/theme'
import { isPositive, isZero, lookOf } from './paymentLooks'

const MONTHS_AT_A_GLANCE = 12
const ROOM_FOR_NAMES = 480

function headlineOf({ behind, loanProgress }: Account, format: Formats): string | undefined {
  if (loanProgress?.endsIn === null) return 'Paid off'
  if (behind === null) return undefined
  if (isZero(behind)) return 'Up to date'
  return `${format.money(behind.replace('-', ''))} ${behind.startsWith('-') ? 'ahead' : 'behind'}`
}

function explanationOf(account: Account, payments: Payment[], format: Formats): string {
  const { behind, oldestShortMonth, nextDeduction: next } = account
  const isRecent = (month: string): boolean => month > addMonths(monthOf(format.today()), -11)
  const nameOf = (month: string): string => (isRecent(month) ? monthName : formatMonth)(month)
  const sentences: string[] = []
  if (oldestShortMonth) {
    const hasOthers = payments.some(
      ({ month, short, status }) =>
        month !== oldestShortMonth && status !== 'due' && isPositive(short)
    )
    const oldest = nameOf(oldestShortMonth)
    sentences.push(hasOthers ? `Payments have been short since ${oldest}.` : `${oldest} was short.`)
  }
  if (next) {
    const arrears = isPositive(next.arrears)
      ? `, including ${format.money(next.arrears)} of arrears`
      : ''
    const verb = next.isPrepared ? 'is' : 'will be'
    sentences.push(
      `${nameOf(next.month)}’s deduction ${verb} ${format.money(next.amount)}${arrears}.`
    )
    if (behind?.startsWith('-')) sentences.push('Paying ahead does not lower it.')
  }
  return sentences.join(' ')
}

/** The list below says the same in words, so a screen reader skips this. */
function YearStrip({ payments }: { payments: Payment[] }): ReactNode {
  const format = useFormat()
  const letters = useTextRoom() >= ROOM_FOR_NAMES ? 3 : 1
  const newest = payments[0]?.month
  if (!newest) return null
  const months = Array.from({ length: MONTHS_AT_A_GLANCE }, (_, index) =>
    addMonths(newest, index + 1 - MONTHS_AT_A_GLANCE)
  )
  return (
    <View aria-hidden className="-mx-1 mt-1 flex-row">
      {months.map((month) => {
        const payment = payments.find((each) => each.month === month)
        const look = payment && lookOf(payment, format)
        return (
          <View key={month} className="flex-1 items-center gap-1">
            <View className="h-[18px] justify-center">
              {look ? (
                <look.icon size={18} color={colors[look.tone]} />
              ) : (
                <View className="h-1 w-1 rounded-full bg-outline" />
              )}
            </View>
            <Text variant="caption" tone="muted" compact>
              {monthName(month).slice(0, letters)}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

function Headline({ words, isBehind }: { words: string; isBehind: boolean }): ReactElement {
  const Glyph = isBehind ? TriangleAlert : CircleCheck
  return (
    <View className="flex-row items-center gap-2.5">
      <Glyph size={22} color={isBehind ? colors.warning : colors.credit} />
      <Text role="heading" aria-level={2} variant="title" className="shrink">
        {words}
      </Text>
    </View>
  )
}

/** "Am I up to date, and what is next?", then the last twelve months. */
export function StandingCard(props: { account: Account; payments?: Payment[] }): ReactNode {
  const { account, payments = [] } = props
  const format = useFormat()
  const headline = headlineOf(account, format)
  const explanation = explanationOf(account, payments, format)
  const isMonthly = payments.some(({ status }) => status !== 'money_in')
  if (!headline && !isMonthly) return null
  return (
    <Card className="gap-1.5">
      {headline && <Headline words={headline} isBehind={isPositive(account.behind)} />}
      {explanation !== '' && <Text tone="muted">{explanation}</Text>}
      {isMonthly && <YearStrip payments={payments} />}
    </Card>
  )
}
