import { photoFileName, type Prescription, type PrescriptionFormValues, prescriptionFromForm } from '@sklyanka/core'
import { holdPhotos, keepPhotoBytes, photosOnPhone, readPhotoBytes } from '@/entities/photo'
import { t } from '@/shared/i18n'
import { DeletedRecordError, type Household, newId, type RecordDraft } from '@/shared/records'
import { confirm, showToast, trySaving } from '@/shared/ui'
import { savePrescription } from './save-prescription'

async function saveAsNew(household: Household, draft: RecordDraft<'prescriptions'>) {
  const recordId = newId()
  const copies = draft.photoPaths.map(id => ({ kind: 'prescriptions', recordId, id }) as const)
  const release = holdPhotos(household, copies)
  try {
    const onPhone = await photosOnPhone(household)
    for (const copy of copies) {
      const photo = { ...copy, recordId: draft.id }
      if (onPhone.has(photoFileName(photo)))
        await keepPhotoBytes(household, copy, await readPhotoBytes(household, photo))
    }
    return await household.saveRecord('prescriptions', { ...draft, id: recordId })
  } finally {
    release()
  }
}

/** If another phone deleted it while the form was open, what was entered is kept as a new prescription. */
export const saveOrCopyPrescription = (household: Household, id: string, values: PrescriptionFormValues) =>
  savePrescription(household, id, values).catch((error: unknown) =>
    error instanceof DeletedRecordError
      ? saveAsNew(household, { id, ...prescriptionFromForm(values) })
      : Promise.reject(error),
  )

export async function askAndDeletePrescription(household: Household, { id, title }: Prescription) {
  const agreed = await confirm({
    title: t('prescriptions.delete.question'),
    message: t('prescriptions.delete.consequence', { title }),
    destructive: true,
  })
  const isDeleted = agreed && (await trySaving(() => household.deleteRecord('prescriptions', id)))
  if (isDeleted) showToast(t('prescriptions.delete.done'))
  return isDeleted
}
