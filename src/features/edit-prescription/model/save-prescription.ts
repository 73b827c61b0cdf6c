import {
  MAX_PRESCRIPTION_PHOTOS,
  type Prescription,
  prescriptionEditFromForm,
  type PrescriptionFormValues,
  prescriptionFromForm,
} from '@sklyanka/core'
import { type Household, saveEdit } from '@/shared/records'

export async function addPrescription(household: Household, id: string, values: PrescriptionFormValues) {
  const extra = values.photoPaths.slice(MAX_PRESCRIPTION_PHOTOS)
  await household.saveRecord('prescriptions', {
    ...prescriptionFromForm(values),
    id,
    photoPaths: values.photoPaths.slice(0, MAX_PRESCRIPTION_PHOTOS),
    extraPhotos: extra.length > 0 ? extra : undefined,
  })
}

/** `shown` is the prescription as the form showed it, in the values `before`. */
export const changePrescription = (
  household: Household,
  shown: Prescription,
  before: PrescriptionFormValues,
  after: PrescriptionFormValues,
) => saveEdit(household, { kind: 'prescriptions', edit: shown, set: prescriptionEditFromForm(before, after) })
