import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { ReactElement } from 'react'
import type { Transaction } from '@coop/contracts'
import { DownloadCard } from '@/components/member/files/DownloadCard'
import { useReceiptFile } from '@/hooks/data/useStatements'

export function ReceiptButton({ transaction }: { transaction: Transaction }): ReactElement {
  const file = useReceiptFile(transaction)
  return <DownloadCard file={file} title="Receipt" subtitle="PDF" icon={ReceiptText} />
}
