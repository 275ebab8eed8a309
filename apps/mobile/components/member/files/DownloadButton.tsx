import Download from 'lucide-react-native/icons/download'
import ExternalLink from 'lucide-react-native/icons/external-link'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button, ProgressBar } from '@/components/ui'
import type { ButtonProps } from '@/components/ui/controls/Button'
import { useDownload, type Download as DownloadState } from '@/hooks/data/useDownload'
import { useSlimPane } from '@/hooks/ui/usePane'
import type { RemoteFile } from '@/lib/downloads'

interface DownloadButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  file: RemoteFile
  /** In place of "Download". */
  label?: string
  /** Tells a screen reader which file, where there are several. */
  name?: string
}

/** The second tap of a double tap comes within this, and must not land on Cancel. */
const CANCEL_AFTER_MS = 700

function useCanCancel(running: boolean): boolean {
  const [canCancel, setCanCancel] = useState(running)
  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(running), running ? CANCEL_AFTER_MS : 0)
    return () => clearTimeout(timer)
  }, [running])
  return running && canCancel
}

function stepOf(
  { copy, progress, start, cancel, open }: DownloadState,
  label: string,
  canCancel: boolean
): ButtonProps {
  if (progress && !canCancel) return { label, busy: true, onPress: start }
  if (canCancel) return { label: 'Cancel', icon: X, onPress: cancel, variant: 'secondary' }
  if (copy?.isCurrent) return { label: 'Open', icon: ExternalLink, onPress: open }
  return { label, icon: Download, onPress: start, needsInternet: true }
}

/** Download, then progress with Cancel, then Open. An outdated copy counts as none. */
export function DownloadButton(props: DownloadButtonProps): ReactElement {
  const { file, name, label = 'Download', className = '' } = props
  const download = useDownload(file)
  const { copy, progress } = download
  const step = stepOf(download, label, useCanCancel(progress !== undefined))
  const roomy = !useSlimPane()
  return (
    <View className={`max-w-full ${roomy ? 'min-w-28' : 'min-w-24'} ${className}`}>
      <Button
        variant={props.variant ?? (copy?.isCurrent ? 'primary' : 'secondary')}
        accessibilityLabel={name && `${step.label} ${name}`}
        {...step}
        icon={roomy ? step.icon : undefined}
      />
      {progress && (
        <View className="absolute inset-x-2.5 bottom-1" style={{ pointerEvents: 'none' }}>
          <ProgressBar value={progress.share ?? 0.05} label={`Downloading ${name ?? 'the file'}`} />
        </View>
      )}
    </View>
  )
}
