import { z } from 'zod'
import { medicineLinkSchema, noteSchema, type Prescription, prescriptionPhotoIds } from '../records'
import { changedFields } from '../sync'
import { addDays, type Day, earlierDay, lastDayOfMonth } from '../time'

export type PrescriptionFormFault = 'photos' | 'title' | 'text' | 'validUntil'

/** Usual terms, in days, offered as shortcuts. */
export const PRESCRIPTION_TERMS = [15, 30, 60, 'year'] as const
export type PrescriptionTerm = (typeof PRESCRIPTION_TERMS)[number]

/** A year is a calendar one. From 29 February it ends on the 28th. */
export function endOfTerm(issuedOn: Day, term: PrescriptionTerm): Day {
  if (term !== 'year') return addDays(issuedOn, term)
  const year = Number(issuedOn.slice(0, 4)) + 1
  return earlierDay(year + issuedOn.slice(4), lastDayOfMonth(year, Number(issuedOn.slice(5, 7))))
}

export const termBetween = (issuedOn: Day, validUntil: Day | undefined): PrescriptionTerm | undefined =>
  PRESCRIPTION_TERMS.find(term => endOfTerm(issuedOn, term) === validUntil)

/** What a prescription's successor starts with. */
export function renewedFrom(
  { title, personId, doctorSpecialty, medicines, issuedOn, validUntil }: Prescription,
  today: Day,
): Partial<Prescription> {
  const term = termBetween(issuedOn, validUntil)
  return { title, personId, doctorSpecialty, medicines, validUntil: term && endOfTerm(today, term) }
}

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
      medicines: z.array(medicineLinkSchema),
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
  medicines: saved.medicines ?? [],
})

export const prescriptionFromForm = (values: PrescriptionFormValues): Omit<Prescription, 'id' | 'updatedAt'> => ({
  ...values,
  title: values.title.trim(),
  personId: values.personId || undefined,
  doctorSpecialty: values.doctorSpecialty.trim() || undefined,
  validUntil: values.validUntil || undefined,
  note: values.note.trim() || undefined,
  medicines: values.medicines.length > 0 ? values.medicines : undefined,
})

/** The fields that a valid form changes. Its one list of photos stands for the extra ones too. */
export function prescriptionEditFromForm(before: PrescriptionFormValues, after: PrescriptionFormValues) {
  const set = changedFields(prescriptionFromForm(before), prescriptionFromForm(after))
  return set.photoPaths ? { ...set, extraPhotos: undefined } : set
}
