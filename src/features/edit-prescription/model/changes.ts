import { photoFileName, type Prescription, type PrescriptionFormValues, prescriptionFromForm } from '@sklyanka/core'
import { holdPhotos, keepPhotoBytes, photosOnPhone, readPhotoBytes } from '@/entities/photo'
import { t } from '@/shared/i18n'
import { DeletedRecordError, deleteRecord, newId, type RecordDraft, saveRecord } from '@/shared/records'
import { getUser } from '@/shared/session'
import { confirm, showToast, trySaving } from '@/shared/ui'

async function saveAsNew(draft: RecordDraft<'prescriptions'>) {
  const userId = getUser()?.id ?? ''
  const recordId = newId()
  const copies = draft.photoPaths.map(id => ({ kind: 'prescriptions', recordId, id }) as const)
  const release = holdPhotos(copies)
  try {
    const onPhone = await photosOnPhone(userId)
    for (const copy of copies) {
      const photo = { ...copy, recordId: draft.id }
      if (onPhone.has(photoFileName(photo))) await keepPhotoBytes(userId, copy, await readPhotoBytes(userId, photo))
    }
    return await saveRecord('prescriptions', { ...draft, id: recordId })
  } finally {
    release()
  }
}

/** If another phone deleted it while the form was open, what was entered is kept as a new prescription. */
export function savePrescription(id: string, values: PrescriptionFormValues) {
  const draft = { id, ...prescriptionFromForm(values) }
  return saveRecord('prescriptions', draft).catch((error: unknown) =>
    error instanceof DeletedRecordError ? saveAsNew(draft) : Promise.reject(error),
  )
}

export async function askAndDeletePrescription({ id, title }: Prescription) {
  const agreed = await confirm({
    title: t('prescriptions.delete.question'),
    message: t('prescriptions.delete.consequence', { title }),
    destructive: true,
  })
  const isDeleted = agreed && (await trySaving(() => deleteRecord('prescriptions', id)))
  if (isDeleted) showToast(t('prescriptions.delete.done'))
  return isDeleted
}
