import { printReadingSchema } from '@sklyanka/core'
import { api } from '@/shared/api'

export async function fetchPrintReading(uri: string, signal: AbortSignal) {
  const form = new FormData()
  // React Native reads the file itself, from a part that names it.
  form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob)
  return printReadingSchema.parse((await api.post<unknown>('/print-readings', form, { signal })).data)
}
