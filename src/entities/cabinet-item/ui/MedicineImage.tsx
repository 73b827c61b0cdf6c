import { type FacedMedicine, faceOf, type PhotoRef } from '@sklyanka/core'
import { Photo, usePhotoUri } from '@/entities/photo'
import { FaceTile } from '@/shared/ui'

interface MedicineImageProps {
  medicine: FacedMedicine
  /** Once it is on this phone, it takes the place of a guessed face, but not of a chosen one. */
  photo?: PhotoRef
  size?: number
}

export function MedicineImage({ medicine, photo, size = 48 }: MedicineImageProps) {
  const hasPhoto = usePhotoUri(photo) !== undefined
  if (hasPhoto && !medicine.face)
    return <Photo photo={photo} style={{ width: size, height: size, borderRadius: size / 4 }} />
  return <FaceTile {...faceOf(medicine)} size={size} />
}
