import { useController } from 'react-hook-form'
import { PhotoField } from '@/entities/photo-attachment'
import type { ItemEditor } from '../model/useItemForm'

interface PackPhotoFieldProps extends ItemEditor {
  onBusyChange: (isBusy: boolean) => void
}

export function PackPhotoField({ id, form, onBusyChange }: PackPhotoFieldProps) {
  const { field } = useController({ control: form.control, name: 'photoIds' })
  return (
    <PhotoField
      kind='cabinet'
      recordId={id}
      value={field.value}
      onChange={field.onChange}
      onBusyChange={onBusyChange}
    />
  )
}
