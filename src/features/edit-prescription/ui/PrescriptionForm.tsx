import { zodResolver } from '@hookform/resolvers/zod'
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  prescriptionFormSchema,
  type PrescriptionFormValues,
  prescriptionFormValuesOf,
} from '@sklyanka/core'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { defaultPersonOf, PersonField } from '@/entities/person'
import { saveWithPhotosOf } from '@/entities/photo'
import { PhotoField } from '@/features/attach-photos'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { type Routes, useAppNavigation } from '@/shared/navigation'
import { newId, orIfDeleted, useHousehold, useRecord } from '@/shared/records'
import {
  AlertCard,
  Button,
  FormScreen,
  FormTextField,
  showToast,
  trySaving,
  useDiscardGuard,
  useEditForm,
} from '@/shared/ui'
import { addPrescription, changePrescription } from '../model/save-prescription'
import { ValidityFields } from './ValidityFields'

export function PrescriptionForm({ prescriptionId, personId, source }: NonNullable<Routes['PrescriptionEdit']>) {
  const t = useT()
  const household = useHousehold()
  const navigation = useAppNavigation()
  const [id] = useState(() => prescriptionId ?? newId())
  const [openedOn] = useState(useToday())
  const saved = useRecord('prescriptions', prescriptionId)
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)

  const { form, shown, before, hasChanges } = useEditForm({
    stored: saved,
    valuesOf: prescription =>
      prescriptionFormValuesOf(prescription ?? { personId: defaultPersonOf(household, personId) }, openedOn),
    resolverOf: () => zodResolver(prescriptionFormSchema(fault => t(`prescriptions.faults.${fault}`))),
  })
  const { control, formState } = form
  const photos = useController({ control, name: 'photoPaths' })
  const { field: person } = useController({ control, name: 'personId' })
  const leave = useDiscardGuard(hasChanges)

  function write(values: PrescriptionFormValues) {
    const add = (recordId: string) => addPrescription(household, recordId, values)
    const addAnew = () => saveWithPhotosOf(household, { kind: 'prescriptions', recordId: id }, values.photoPaths, add)
    return shown ? orIfDeleted<unknown>(changePrescription(household, shown, before, values), addAnew) : add(id)
  }

  const handleSave = form.handleSubmit(
    async values => {
      if (!(await trySaving(() => write(values)))) return
      showToast(t('prescriptions.saved'))
      leave(saved ? undefined : () => navigation.popTo('Prescriptions'))
    },
    // These two take no focus, so their errors may be out of sight.
    ({ title, photoPaths, validUntil }) => {
      const message = (photoPaths ?? validUntil)?.message
      if (message && !title) showToast(message, { kind: 'error' })
    },
  )

  const text = (name: 'title' | 'doctorSpecialty' | 'note') => ({
    control,
    name,
    label: t(`prescriptions.fields.${name}`),
  })
  const isWaiting = formState.isSubmitting || isAddingPhoto

  return (
    <FormScreen footer={<Button size='large' label={t('common.save')} loading={isWaiting} onPress={handleSave} />}>
      {shown && !saved && <AlertCard announce tone='amber' message={t('deleted.meanwhile')} />}
      <PhotoField
        kind='prescriptions'
        recordId={id}
        value={photos.field.value}
        onChange={photos.field.onChange}
        onBusyChange={setIsAddingPhoto}
        error={photos.fieldState.error?.message}
        startWith={source}
      />
      <FormTextField {...text('title')} placeholder={t('prescriptions.examples.title')} maxLength={MAX_NAME_LENGTH} />
      <PersonField value={person.value} onChange={chosen => person.onChange(chosen ?? '')} />
      <FormTextField
        {...text('doctorSpecialty')}
        placeholder={t('prescriptions.examples.doctorSpecialty')}
        maxLength={MAX_NAME_LENGTH}
      />
      <ValidityFields form={form} />
      <FormTextField {...text('note')} multiline maxLength={MAX_NOTE_LENGTH} />
    </FormScreen>
  )
}
