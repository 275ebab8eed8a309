import type { ReactElement } from 'react'
import { useFormState, type FieldValues } from 'react-hook-form'
import { limits } from '@coop/contracts'
import { UploadProgress } from '@/components/office/tables/UploadProgress'
import {
  ChosenFileRow,
  FieldFrame,
  FileChooser,
  RowGroup,
  useField,
  type FieldProps,
} from '@/components/ui'
import type { AttachmentsDraft, KeyedFile, Sending } from '@/hooks/data/useSubmitApplication'
import { randomId } from '@/lib/device/random'
import { fileRules, type PickedFile } from '@/lib/pickedFile'

const HINT = `Up to ${limits.attachments} photos or PDFs, each 10 MB or less`

/** Its value is an `AttachmentsDraft`. */
export function AttachmentsField<Values extends FieldValues>(
  props: FieldProps<Values> & { sending: Sending | null }
): ReactElement {
  const { control, sending } = props
  const { isSubmitting } = useFormState({ control })
  const { field, error } = useField(props)
  const { files, dropped }: AttachmentsDraft = field.value
  const add = (file: PickedFile): void =>
    field.onChange({ files: [...files, { ...file, uploadKey: randomId() }], dropped })
  const remove = (file: KeyedFile): void => {
    if (isSubmitting) return
    const kept = files.filter(({ uploadKey }) => uploadKey !== file.uploadKey)
    field.onChange({ files: kept, dropped: [...dropped, file.uploadKey] })
  }
  return (
    <FieldFrame label={props.label} hint={HINT} error={error} optional>
      {files.length > 0 && (
        <RowGroup>
          {files.map((file) => (
            <ChosenFileRow key={file.uploadKey} file={file} onRemove={() => remove(file)} />
          ))}
        </RowGroup>
      )}
      {files.length < limits.attachments && (
        <FileChooser rules={fileRules.attachment} onPick={add} disabled={isSubmitting} withPhotos />
      )}
      {sending && <UploadProgress fraction={sending.share} label={`Checking ${sending.name}…`} />}
    </FieldFrame>
  )
}
