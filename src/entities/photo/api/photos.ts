import { isStoredPhoto, photoListSchema, type PhotoOwner, type PhotoRef, photoRefSchema } from '@sklyanka/core'
import { api } from '@/shared/api'
import type { Household } from '@/shared/records'
import { requestOptionsOf } from '@/shared/session'

// Every reply is checked, since a captive portal answers 200 too.

const timeout = 120_000

const addressOf = ({ kind, recordId }: PhotoOwner) => `/${kind}/${encodeURIComponent(recordId)}/photos`

export const listServerPhotos = async (household: Household) =>
  photoListSchema.parse((await api.get('/photos', requestOptionsOf(household))).data).items

export async function uploadPhoto(household: Household, photo: PhotoRef, uri: string) {
  const form = new FormData()
  form.append('id', photo.id)
  // React Native reads the file itself, from a part that names it.
  form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob)
  photoRefSchema.parse((await api.post(addressOf(photo), form, { ...requestOptionsOf(household), timeout })).data)
}

export async function downloadPhoto(household: Household, photo: PhotoRef) {
  const address = `${addressOf(photo)}/${encodeURIComponent(photo.id)}`
  const { data } = await api.get<ArrayBuffer>(address, {
    ...requestOptionsOf(household),
    timeout,
    responseType: 'arraybuffer',
  })
  const bytes = new Uint8Array(data)
  if (!isStoredPhoto(bytes)) throw new Error('The reply is not a photo')
  return bytes
}
