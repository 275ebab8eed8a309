import FileIcon from 'lucide-react-native/icons/file'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { formatFileSize } from '@/lib/fileSize'
import type { FileRules, FormFile } from '@/lib/pickedFile'
import { RowGroup } from '../display/Card'
import { FieldFrame, useField, type FieldProps } from './Field'
import { FileChooser } from './FileChooser'
import { IconButton } from '../controls/IconButton'
import { ListRow } from '../lists/ListRow'

interface FileRowProps {
  file: FormFile
  onRemove: () => void
}

export function ChosenFileRow({ file, onRemove }: FileRowProps): ReactElement {
  return (
    <ListRow
      icon={FileIcon}
      title={file.name}
      subtitle={formatFileSize(file.sizeBytes)}
      actions={<IconButton icon={X} label={`Remove ${file.name}`} onPress={onRemove} />}
    />
  )
}

interface FileFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  rules: FileRules
  withPhotos?: boolean
}

/** One file. Its value is a `FormFile` or null. */
export function FileField<Values extends FieldValues>(props: FileFieldProps<Values>): ReactElement {
  const { label, hint, optional, rules, withPhotos } = props
  const { field, error } = useField(props)
  const file: FormFile | null = field.value
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error}>
      {file ? (
        <RowGroup>
          <ChosenFileRow file={file} onRemove={() => field.onChange(null)} />
        </RowGroup>
      ) : (
        <FileChooser rules={rules} withPhotos={withPhotos} onPick={field.onChange} />
      )}
    </FieldFrame>
  )
}
