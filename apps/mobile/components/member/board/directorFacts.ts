import { openURL } from 'expo-linking'
import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import type { Director } from '@coop/contracts'
import { toast, type Icon } from '@/components/ui'
import type { Formats } from '@/lib/format'

export function termText({ termFrom, termTo }: Director, format: Formats): string {
  const from = format.date(termFrom)
  if (!termTo) return `Since ${from}`
  // A narrow row breaks before the second date, and not inside it.
  return `${from} to ${format.date(termTo).replaceAll(' ', '\u00a0')}`
}

interface Contact {
  action: string
  icon: Icon
  /** The number or the address. */
  text: string
  open: () => void
}

function contact(action: string, icon: Icon, text: string, url: string): Contact {
  // Many tablets cannot make a call, and some have no mail app.
  const tell = (): void => toast(`No app on this device can do that. Use ${text}.`, 'error')
  return { action, icon, text, open: () => void openURL(url).catch(tell) }
}

export function contactsOf({ phone, email }: Director): Contact[] {
  // The 0 of "+44 (0) 20…" is dialled only without the country's code.
  const digits = phone?.replace(/^(\+.*?)\(0\)/, '$1').replace(/[^\d+]/g, '')
  return [
    ...(phone ? [contact('Call', Phone, phone, `tel:${digits}`)] : []),
    ...(email ? [contact('Mail', Mail, email, `mailto:${email}`)] : []),
  ]
}
