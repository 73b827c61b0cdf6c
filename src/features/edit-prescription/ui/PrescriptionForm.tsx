import { zodResolver } from '@hookform/resolvers/zod'
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  prescriptionFormSchema,
  type PrescriptionFormValues,
  prescriptionFormValuesOf,
} from '@sklyanka/core'
import { useState } from 'react'
import { useController, useForm } from 'react-hook-form'
import { PersonField } from '@/entities/person'
import { PhotoField } from '@/features/attach-photos'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { type Routes, useAppNavigation } from '@/shared/navigation'
import { newId, useHousehold, useRecord } from '@/shared/records'
import { AlertCard, Button, FormScreen, FormTextField, showToast, trySaving, useDiscardGuard } from '@/shared/ui'
import { saveOrCopyPrescription } from '../model/changes'
import { ValidityFields } from './ValidityFields'

export function PrescriptionForm({ prescriptionId, personId, source }: NonNullable<Routes['PrescriptionEdit']>) {
  const t = useT()
  const household = useHousehold()
  const navigation = useAppNavigation()
  const [id] = useState(() => prescriptionId ?? newId())
  const [openedOn] = useState(useToday())
  const saved = useRecord('prescriptions', prescriptionId)
  const [lastSaved, setLastSaved] = useState(saved)
  if (saved && saved !== lastSaved) setLastSaved(saved)
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)

  // Another phone may change the prescription while its form is open: untouched fields follow.
  const form = useForm<PrescriptionFormValues>({
    values: prescriptionFormValuesOf(lastSaved ?? { personId }, openedOn),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(prescriptionFormSchema(fault => t(`prescriptions.faults.${fault}`))),
  })
  const { control, formState } = form
  const photos = useController({ control, name: 'photoPaths' })
  const { field: person } = useController({ control, name: 'personId' })
  const leave = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0)

  const handleSave = form.handleSubmit(
    async values => {
      if (!(await trySaving(() => saveOrCopyPrescription(household, id, values)))) return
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
      {lastSaved && !saved && <AlertCard announce tone='amber' message={t('prescriptions.deletedMeanwhile')} />}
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
