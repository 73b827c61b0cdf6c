import { zodResolver } from '@hookform/resolvers/zod'
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  prescriptionFormSchema,
  type PrescriptionFormValues,
  prescriptionFormValuesOf,
  renewedFrom,
} from '@sklyanka/core'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { defaultPersonOf, PersonField } from '@/entities/person'
import { saveWithPhotosOf } from '@/entities/photo'
import { PhotoField } from '@/entities/photo-attachment'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { type Routes, useAppNavigation } from '@/shared/navigation'
import { newId, orIfDeleted, useHousehold, useRecord } from '@/shared/records'
import {
  AlertCard,
  Button,
  confirm,
  FormScreen,
  FormTextField,
  showToast,
  trySaving,
  useDiscardGuard,
  useEditForm,
} from '@/shared/ui'
import { addPrescription, changePrescription } from '../model/save-prescription'
import { MedicinesField } from './MedicinesField'
import { ValidityFields } from './ValidityFields'

export function PrescriptionForm({
  prescriptionId,
  renewedId,
  personId,
  source,
}: NonNullable<Routes['PrescriptionEdit']>) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const navigation = useAppNavigation()
  const [id] = useState(() => prescriptionId ?? newId())
  const today = useToday()
  const [openedOn] = useState(today)
  const saved = useRecord('prescriptions', prescriptionId)
  const [renewed] = useState(() => household.getRecord('prescriptions', renewedId))
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)
  const blank = renewed ? renewedFrom(renewed, openedOn) : { personId: defaultPersonOf(household, personId) }

  const { form, shown, before, hasChanges } = useEditForm({
    stored: saved,
    valuesOf: prescription => prescriptionFormValuesOf(prescription ?? blank, openedOn),
    resolverOf: () => zodResolver(prescriptionFormSchema(fault => t(`prescriptions.faults.${fault}`))),
  })
  const { control, formState } = form
  const photos = useController({ control, name: 'photoPaths' })
  const { field: person } = useController({ control, name: 'personId' })
  const { field: medicines } = useController({ control, name: 'medicines' })
  const leave = useDiscardGuard(hasChanges)

  function write(values: PrescriptionFormValues) {
    const add = (recordId: string) => addPrescription(household, recordId, values)
    const addAnew = () => saveWithPhotosOf(household, { kind: 'prescriptions', recordId: id }, values.photoPaths, add)
    return shown ? orIfDeleted<unknown>(changePrescription(household, shown, before, values), addAnew) : add(id)
  }

  const agreesToIssueDate = ({ issuedOn }: PrescriptionFormValues) =>
    issuedOn <= today ||
    issuedOn === shown?.issuedOn ||
    confirm({
      title: t('prescriptions.future.title'),
      message: t('prescriptions.future.message', { day: format.day(issuedOn) }),
      confirmLabel: t('common.save'),
      cancelLabel: t('prescriptions.future.correct'),
    })

  const handleSave = form.handleSubmit(
    async values => {
      if (!(await agreesToIssueDate(values)) || !(await trySaving(() => write(values)))) return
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
      <MedicinesField value={medicines.value} onChange={medicines.onChange} />
      <FormTextField {...text('note')} multiline maxLength={MAX_NOTE_LENGTH} />
    </FormScreen>
  )
}
