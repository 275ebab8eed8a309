import FileText from 'lucide-react-native/icons/file-text'
import Picture from 'lucide-react-native/icons/image'
import type { ReactElement } from 'react'
import type { Attachment } from '@coop/contracts'
import type { RemoteFile } from '@/lib/downloads'
import { formatFileSize } from '@/lib/fileSize'
import { DownloadCard } from './DownloadCard'

interface AttachmentCardProps {
  attachment: Attachment
  file: RemoteFile
}

export function AttachmentCard({ attachment, file }: AttachmentCardProps): ReactElement {
  const { name, mimeType, sizeBytes } = attachment
  return (
    <DownloadCard
      file={{ ...file, sizeBytes }}
      icon={mimeType.startsWith('image/') ? Picture : FileText}
      title={name}
      subtitle={formatFileSize(sizeBytes)}
    />
  )
}
