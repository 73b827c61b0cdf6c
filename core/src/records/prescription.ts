import { z } from 'zod'
import { daySchema } from '../time'
import { nameSchema, noteSchema, recordIdSchema, removableFields, removalGroup } from './fields'
import { medicineLinkSchema } from './medicine-link'
import { extraPhotosSchema, photoValues, takePhotos } from './photo-list'
import type { KindRules } from './rules'

export const MAX_PRESCRIPTION_PHOTOS = 5
export const MAX_PRESCRIBED_MEDICINES = 20

export const prescriptionSchema = z.object({
  ...removableFields,
  personId: recordIdSchema.optional(),
  title: nameSchema.min(1),
  doctorSpecialty: nameSchema.optional(),
  issuedOn: daySchema,
  validUntil: daySchema.optional(),
  note: noteSchema.optional(),
  medicines: z.array(medicineLinkSchema).max(MAX_PRESCRIBED_MEDICINES).optional(),
  /** Photo ids, uploaded yet or not. */
  photoPaths: z.array(recordIdSchema).min(1).max(MAX_PRESCRIPTION_PHOTOS),
  extraPhotos: extraPhotosSchema,
  /** A prescription needs a photo. If a merge removes them all, the last one removed stays until another is added. */
  keptPhoto: recordIdSchema.optional(),
})
export type Prescription = z.infer<typeof prescriptionSchema>

export const prescriptionPhotoIds = ({ photoPaths = [], extraPhotos = [] }: Partial<Prescription>): string[] => [
  ...new Set([...photoPaths, ...extraPhotos]),
]

export const prescriptionRules: KindRules<Prescription> = {
  groups: { validity: { fields: ['issuedOn', 'validUntil'] }, removal: removalGroup },
  reshaping: {
    toValues({ photoPaths, extraPhotos, keptPhoto, ...fields }) {
      const ids = prescriptionPhotoIds({ photoPaths, extraPhotos })
      return { ...fields, ...photoValues(ids.length === 1 && ids[0] === keptPhoto ? [] : ids) }
    },
    toFields(values, stamps) {
      const { within, lastChanged, others } = takePhotos(values, stamps, MAX_PRESCRIPTION_PHOTOS)
      const keptPhoto = within.length === 0 ? lastChanged : undefined
      return { ...others, photoPaths: keptPhoto ? [keptPhoto] : within, keptPhoto }
    },
  },
  findFault({ issuedOn, validUntil, photoPaths }) {
    if (validUntil && validUntil < issuedOn) return 'validUntil: Must not be before issuedOn'
    if (new Set(photoPaths).size < photoPaths.length) return 'photoPaths: A photo is listed twice'
    return undefined
  },
}
