import { z } from 'zod'

export const DOSAGE_FORMS = ['tablet', 'capsule', 'liquid', 'drops', 'spray', 'ointment', 'injection', 'other'] as const
export const dosageFormSchema = z.enum(DOSAGE_FORMS)
export type DosageForm = z.infer<typeof dosageFormSchema>

export const productSchema = z.object({
  id: z.string(),
  gtin: z.string(),
  tradeName: z.string(),
  inn: z.string(),
  form: dosageFormSchema,
  /** The publisher's own wording, which tells eye drops from nasal ones. */
  formName: z.string().optional(),
  strength: z.string(),
  /** How much a pack holds, in `unit`: 100 for a 100 ml bottle. */
  packQty: z.number(),
  unit: z.string(),
  /** "шприц 0,2 мл": what one syringe, ampoule or sachet holds, or one of several bottles. */
  container: z.string().optional(),
  manufacturer: z.string(),
  country: z.string(),
  regNumber: z.string().optional(),
  /** False once its registration has lapsed. Left out where the catalogue does not say. */
  isRegistered: z.boolean().optional(),
})
export type Product = z.infer<typeof productSchema>
