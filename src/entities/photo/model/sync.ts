import { MINUTE_MS, photoFileName, type PhotoRef, photosOf } from '@sklyanka/core'
import { isAxiosError } from 'axios'
import { apiErrorOf } from '@/shared/api'
import { oneAtATime } from '@/shared/events'
import { getSyncStatus } from '@/shared/records'
import { getUser } from '@/shared/session'
import { downloadPhoto, listServerPhotos, uploadPhoto } from '../api/photos'
import { keepPhotoBytes, photosOnPhone, photoUri } from './folder'
import { getUnsentPhotos, listedPhotos, useServerPhotos } from './standing'

/** The server is asked again this often even when all seems sent, since a restore makes it forget photos. */
const RECHECK_MS = 5 * MINUTE_MS
/** These are about the connection or the login, so every other photo would meet them too. */
const ROUND_ENDING_STATUSES = [401, 408, 429, 502, 503]

let checkedAt = 0

/** Has the next round ask what the server holds. */
export function doubtServerPhotos() {
  checkedAt = 0
}

async function noteFor(userId: string, change: Parameters<typeof useServerPhotos.save>[0]) {
  if (getUser()?.id === userId) await useServerPhotos.save(change)
}

/** A photo that keeps failing must not hold up the others. */
async function forEachPhoto(photos: PhotoRef[], transfer: (photo: PhotoRef) => Promise<void>) {
  for (const photo of photos) {
    await transfer(photo).catch((error: unknown) => {
      const status = isAxiosError(error) && error.response?.status
      if (!status || ROUND_ENDING_STATUSES.includes(status)) throw error
    })
  }
}

async function send(userId: string, photo: PhotoRef) {
  const name = photoFileName(photo)
  try {
    await uploadPhoto(userId, photo, photoUri(userId, photo))
    await noteFor(userId, ({ held }) => ({ held: [...held, name] }))
  } catch (error) {
    const { status = 500, code = '' } = apiErrorOf(error) ?? {}
    // A 404 is about the record, which the next sync sends again or deletes here.
    if (status >= 500 || status === 404 || ROUND_ENDING_STATUSES.includes(status)) throw error
    await noteFor(userId, ({ refusals }) => ({ refusals: { ...refusals, [name]: code } }))
  }
}

async function missingPhotos(userId: string) {
  const onPhone = await photosOnPhone(userId)
  return listedPhotos().filter(photo => !onPhone.has(photoFileName(photo)))
}

const sendPhotos = oneAtATime(async () => {
  const userId = getUser()?.id
  if (!userId || listedPhotos().length === 0) return
  await useServerPhotos.ready()
  const waiting = () => getUnsentPhotos().filter(({ refusal }) => !refusal)
  const hasWork = (await missingPhotos(userId)).length > 0 || waiting().length > 0
  if (!hasWork && Math.abs(Date.now() - checkedAt) < RECHECK_MS) return

  await noteFor(userId, { held: (await listServerPhotos(userId)).map(photoFileName) })
  const behindRecord = new Set(
    getSyncStatus().unsent.flatMap(({ kind, record }) => photosOf(kind, record).map(photoFileName)),
  )
  checkedAt = Date.now()
  await forEachPhoto(
    waiting().filter(photo => !behindRecord.has(photoFileName(photo))),
    photo => send(userId, photo),
  )
})

// Apart from sending, so that a new phone's long download delays no upload.
const fetchPhotos = oneAtATime(async () => {
  const userId = getUser()?.id
  if (!userId) return
  const onServer = new Set(useServerPhotos.getState().held)
  const ready = (await missingPhotos(userId)).filter(photo => onServer.has(photoFileName(photo)))
  await forEachPhoto(ready, async photo => keepPhotoBytes(userId, photo, await downloadPhoto(userId, photo)))
})

/** For after the records' sync. It never rejects: what is left waits for the next round. */
export const syncPhotos = () => sendPhotos().then(fetchPhotos)

/** Afterwards `getUnsentPhotos` is exact if the server could be reached. */
export function sendPhotosNow() {
  doubtServerPhotos()
  return sendPhotos()
}

export async function retryRefusedPhotos() {
  await useServerPhotos.save({ refusals: {} })
  await sendPhotos()
}
