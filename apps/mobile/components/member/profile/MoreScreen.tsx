import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import FileText from 'lucide-react-native/icons/file-text'
import LogOut from 'lucide-react-native/icons/log-out'
import Send from 'lucide-react-native/icons/send'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserRound from 'lucide-react-native/icons/user-round'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { Button, confirm, ListRow, RowGroup, SectionLabel } from '@/components/ui'
import { signOut } from '@/hooks/data/useAuth'
import { useIdentity } from '@/hooks/data/useIdentity'
import { IdentityCard } from './IdentityCard'

const societyRows = [
  {
    href: '/recovery',
    icon: CalendarCheck,
    title: 'Recovery sheets',
    subtitle: 'Due and recovered, by month',
  },
  {
    href: '/documents',
    icon: FileText,
    title: 'Documents',
    subtitle: 'Reports, receipts and forms',
  },
  {
    href: '/applications',
    icon: Send,
    title: 'Applications',
    subtitle: 'Apply, and follow the answer',
  },
  { href: '/board', icon: Users, title: 'Board', subtitle: 'Call or write to a director' },
]

async function askToSignOut(): Promise<void> {
  const agreed = await confirm({
    title: 'Sign out?',
    message:
      'This device will forget its copies of your figures and downloads. You will need internet to sign in again.',
    confirmLabel: 'Sign out',
    destructive: true,
  })
  if (agreed) await signOut()
}

export function MoreScreen(): ReactElement {
  const { member } = useIdentity()
  return (
    <Screen title="More" narrow>
      <IdentityCard />
      <SectionLabel title="Your society" />
      <RowGroup>
        {societyRows.map((row) => (
          <ListRow key={row.href} {...row} />
        ))}
        {member.role === 'admin' && (
          <ListRow
            href="/admin"
            icon={ShieldCheck}
            title="Admin"
            subtitle="Members, accounts and posting"
          />
        )}
      </RowGroup>
      <SectionLabel title="You" />
      <RowGroup>
        <ListRow
          href="/profile"
          icon={UserRound}
          title="Profile"
          subtitle="Your details and password"
        />
      </RowGroup>
      <Button
        variant="caution"
        icon={LogOut}
        label="Sign out"
        onPress={() => void askToSignOut()}
      />
    </Screen>
  )
}
