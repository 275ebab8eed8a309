import Camera from 'lucide-react-native/icons/camera'
import Picture from 'lucide-react-native/icons/image'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { photoSources, pickFile } from '@/lib/device/pickers'
import { messageOf } from '@/lib/errors'
import type { FileRules, FileSource, PickedFile } from '@/lib/pickedFile'
import { Button } from '../controls/Button'
import { FieldFrame } from './Field'

interface FileChooserProps {
  rules: FileRules
  onPick: (file: PickedFile) => void
  label?: string
  /** On a phone, also offers the camera and the photo library. */
  withPhotos?: boolean
  disabled?: boolean
  /** Where choosing a file sends it at once. */
  needsInternet?: boolean
  variant?: 'primary' | 'secondary'
}

const sourceLooks = {
  camera: { label: 'Take photo', icon: Camera },
  photos: { label: 'Choose photo', icon: Picture },
  files: { label: 'Choose file', icon: Paperclip },
}

/** The buttons that choose a file, and under them the reason when a choice won't do. */
export function FileChooser(props: FileChooserProps): ReactElement {
  const { rules, onPick, label, withPhotos, disabled, needsInternet, variant = 'secondary' } = props
  const [problem, setProblem] = useState<string>()
  const sources: FileSource[] = [...(withPhotos ? photoSources : []), 'files']
  const pick = async (source: FileSource): Promise<void> => {
    setProblem(undefined)
    try {
      const file = await pickFile(rules, source)
      if (file) onPick(file)
    } catch (error) {
      setProblem(messageOf(error))
    }
  }
  return (
    <FieldFrame error={problem}>
      <View className="flex-row flex-wrap gap-2">
        {sources.map((source) => (
          <Button
            key={source}
            variant={variant}
            needsInternet={needsInternet}
            icon={sourceLooks[source].icon}
            label={(source === 'files' && label) || sourceLooks[source].label}
            disabled={disabled}
            onPress={() => void pick(source)}
          />
        ))}
      </View>
    </FieldFrame>
  )
}
