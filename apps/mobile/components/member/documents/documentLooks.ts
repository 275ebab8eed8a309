import ChartColumn from 'lucide-react-native/icons/chart-column'
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen'
import Files from 'lucide-react-native/icons/files'
import Megaphone from 'lucide-react-native/icons/megaphone'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { DocumentCategory, DocumentTab, SocietyDocument } from '@coop/contracts'
import type { Icon } from '@/components/ui/display/icon'
import { formatFileSize } from '@/lib/fileSize'
import type { Formats } from '@/lib/format'

export const categoryLooks: Record<DocumentCategory, { name: string; icon: Icon }> = {
  financial_report: { name: 'Financial report', icon: ChartColumn },
  receipt: { name: 'Receipt', icon: ReceiptText },
  form: { name: 'Form', icon: ClipboardPen },
  template: { name: 'Template', icon: Files },
  notice: { name: 'Notice', icon: Megaphone },
}

export const tabNames: Record<DocumentTab, string> = {
  reports: 'My reports',
  forms: 'Forms & notices',
}

export const WHOLE_SOCIETY = 'Whole society'

export function readerOf({ memberName, membershipNo }: SocietyDocument): string {
  return memberName === null ? WHOLE_SOCIETY : `${memberName} · ${membershipNo}`
}

/** The category, and under it "5 Mar 2026 · 64 KB". */
export function documentCaption(document: SocietyDocument, format: Formats): string {
  const { category, uploadedAt, sizeBytes } = document
  const facts = `${format.dateOf(uploadedAt)} · ${formatFileSize(sizeBytes)}`
  return `${categoryLooks[category].name}\n${facts}`
}

/** Many documents differ only by their period. */
export function documentName({ title, periodLabel }: SocietyDocument): string {
  return periodLabel === null || title.endsWith(periodLabel) ? title : `${title}, ${periodLabel}`
}
