import type { PhotoRef } from '@sklyanka/core'
import type { PhotoSource } from '../../images'

export type PhotoRoutes = {
  Prescriptions: undefined
  Prescription: { prescriptionId: string }
  /** A new one may start at the camera or the gallery, and with its person chosen. */
  PrescriptionEdit: { prescriptionId?: string; source?: PhotoSource; personId?: string } | undefined
  PhotoViewer: { photos: PhotoRef[]; index: number }
  Transfer: undefined
}
