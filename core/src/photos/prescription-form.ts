import { z } from 'zod'
import { noteSchema, type Prescription, prescriptionPhotoIds } from '../records'
import { changedFields } from '../sync'
import type { Day } from '../time'

export type PrescriptionFormFault = 'photos' | 'title' | 'text' | 'validUntil'

/** Usual terms, offered as shortcuts. */
export const PRESCRIPTION_TERM_DAYS = [15, 30, 60, 365] as const

/** A prescription as the person enters it. An empty text stands for none. */
export function prescriptionFormSchema(wordFault: (fault: PrescriptionFormFault) => string) {
  const text = z.string().refine(typed => noteSchema.safeParse(typed).success, wordFault('text'))
  return z
    .object({
      photoPaths: z.array(z.string()).min(1, wordFault('photos')),
      title: text.refine(typed => typed.trim(), wordFault('title')),
      personId: z.string(),
      doctorSpecialty: text,
      issuedOn: z.string(),
      validUntil: z.string(),
      note: text,
    })
    .refine(({ issuedOn, validUntil }) => !validUntil || validUntil >= issuedOn, {
      path: ['validUntil'],
      error: wordFault('validUntil'),
    })
}
export type PrescriptionFormValues = z.infer<ReturnType<typeof prescriptionFormSchema>>

export const prescriptionFormValuesOf = (saved: Partial<Prescription>, today: Day): PrescriptionFormValues => ({
  photoPaths: prescriptionPhotoIds(saved),
  title: saved.title ?? '',
  personId: saved.personId ?? '',
  doctorSpecialty: saved.doctorSpecialty ?? '',
  issuedOn: saved.issuedOn ?? today,
  validUntil: saved.validUntil ?? '',
  note: saved.note ?? '',
})

export const prescriptionFromForm = (values: PrescriptionFormValues): Omit<Prescription, 'id' | 'updatedAt'> => ({
  ...values,
  title: values.title.trim(),
  personId: values.personId || undefined,
  doctorSpecialty: values.doctorSpecialty.trim() || undefined,
  validUntil: values.validUntil || undefined,
  note: values.note.trim() || undefined,
})

/** The fields that a valid form changes. Its one list of photos stands for the extra ones too. */
export function prescriptionEditFromForm(before: PrescriptionFormValues, after: PrescriptionFormValues) {
  const set = changedFields(prescriptionFromForm(before), prescriptionFromForm(after))
  return set.photoPaths ? { ...set, extraPhotos: undefined } : set
}
