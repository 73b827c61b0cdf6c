import { type PrescriptionFormValues, prescriptionFromForm } from '@sklyanka/core'
import type { Household } from '@/shared/records'

export const savePrescription = (household: Household, id: string, values: PrescriptionFormValues) =>
  household.saveRecord('prescriptions', { id, ...prescriptionFromForm(values) })
