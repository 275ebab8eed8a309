import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import FileUp from 'lucide-react-native/icons/file-up'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import Send from 'lucide-react-native/icons/send'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import type { ReactElement } from 'react'
import type { Overview } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { ListRow, RowGroup, SectionLabel } from '@/components/ui'
import { useMaturing } from '@/hooks/data/useDeposits'

export function Waiting({ overview }: { overview: Overview }): ReactElement {
  const { applicationsToDecide, sheetsToPost, pendingMembers, mail, schemes } = overview
  const maturing = useMaturing().firstPage?.count ?? 0
  const rows = [
    schemes.length === 0 && {
      href: '/admin/imports',
      icon: FileUp,
      title: 'No accounts yet',
      subtitle: 'Import your spreadsheets, or add a member and open an account',
    },
    applicationsToDecide > 0 && {
      href: '/admin/applications',
      icon: Send,
      title: `${countOf(applicationsToDecide, 'application')} to decide`,
    },
    sheetsToPost > 0 && {
      href: '/admin/recovery',
      icon: CalendarCheck,
      title: `${countOf(sheetsToPost, 'recovery sheet')} to post`,
    },
    maturing > 0 && {
      href: '/admin/maturing',
      icon: CalendarClock,
      title: `${countOf(maturing, 'deposit')} maturing soon`,
    },
    pendingMembers > 0 && {
      href: '/admin/members?status=pending',
      icon: UserRoundPlus,
      title: `${countOf(pendingMembers, 'member')} yet to register`,
    },
    mail !== 'working' && {
      href: '/admin/mail',
      icon: MailWarning,
      title: mail === 'failing' ? 'Some mail could not be sent' : 'Mail is not set up',
    },
  ].filter((row) => row !== false)
  return (
    <>
      <SectionLabel title="Waiting" />
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.href} tone="warning" {...row} />
        ))}
        {rows.length === 0 && (
          <ListRow icon={CircleCheck} tone="credit" title="Nothing is waiting" />
        )}
      </RowGroup>
    </>
  )
}
