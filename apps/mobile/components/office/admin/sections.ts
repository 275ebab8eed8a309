import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import FileUp from 'lucide-react-native/icons/file-up'
import Landmark from 'lucide-react-native/icons/landmark'
import Layers from 'lucide-react-native/icons/layers'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Mail from 'lucide-react-native/icons/mail'
import Newspaper from 'lucide-react-native/icons/newspaper'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import Percent from 'lucide-react-native/icons/percent'
import Send from 'lucide-react-native/icons/send'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import Wallet from 'lucide-react-native/icons/wallet'
import type { Icon } from '@/components/ui'

export interface AdminLink {
  href: string
  icon: Icon
  title: string
  subtitle: string
}

const link = (path: string, icon: Icon, title: string, subtitle: string): AdminLink => ({
  href: `/admin/${path}`,
  icon,
  title,
  subtitle,
})

export const adminSections: Record<string, AdminLink[]> = {
  'Members and accounts': [
    link('members', Users, 'Members', 'Add, edit and give access'),
    link('accounts', Wallet, 'Accounts', 'Open, close and correct'),
    link('schemes', Layers, 'Schemes', 'Amounts and rates'),
    link('imports', FileUp, 'Import', 'From spreadsheets'),
  ],
  'Payments and interest': [
    link('recovery', CalendarCheck, 'Recovery sheets', 'Close a month'),
    link('interest', Percent, 'Interest', 'Pay interest and dividends'),
  ],
  'For members': [
    link('applications', Send, 'Applications', 'Review and decide'),
    link('news', Newspaper, 'News', 'Tell the members'),
    link('documents', FileText, 'Documents', 'Reports and forms'),
    link('board', Landmark, 'Board', 'Directors and terms'),
  ],
  'For the auditor': [
    link('reports', FileSpreadsheet, 'Reports', 'Totals and files'),
    link('batches', ListChecks, 'Posted in bulk', 'Imports, sheets, runs'),
    link('corrections', PencilLine, 'Corrections', 'Every edit and deletion'),
  ],
  Society: [
    link('settings', Settings, 'Settings', 'Name, money, dates'),
    link('mail', Mail, 'Mail', 'Codes sent by e-mail'),
  ],
}
