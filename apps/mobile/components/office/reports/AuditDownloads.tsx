import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { statementFormats } from '@coop/contracts'
import type { DateRange } from '@coop/domain'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { auditFile, type AuditReport } from '@/hooks/data/useReports'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'

export interface ReportTabProps {
  range: DateRange
  /** The period and the tabs, which scroll with the list. */
  header: ReactNode
}

interface AuditDownloadsProps {
  report: AuditReport
  range: DateRange
  /** Shares the line with the two buttons. */
  children?: ReactNode
}

export function AuditDownloads({ report, range, children }: AuditDownloadsProps): ReactElement {
  const { isWide } = useBreakpoint()
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {children}
      <View className="max-w-full grow flex-row flex-wrap justify-end gap-2">
        {statementFormats.map((format) => (
          <DownloadButton
            key={format}
            className={isWide ? '' : 'grow'}
            label={format.toUpperCase()}
            file={auditFile(report, range, format)}
          />
        ))}
      </View>
    </View>
  )
}
