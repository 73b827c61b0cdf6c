import { DAY_MS, photoFileName, type PhotoRef, photosOf } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { apiErrorOf } from '@/shared/api'
import { oneAtATime } from '@/shared/events'
import { type Household, perHousehold } from '@/shared/records'
import { downloadPhoto, listServerPhotos, uploadPhoto } from '../api/photos'
import { keepPhotoBytes, photosOnPhone, photoUri } from './folder'
import { getUnsentPhotos, listedPhotos, noteWaitingPhotos, serverPhotosOf } from './unsent'

/** The server is asked again this often even when all seems sent, in case it has lost photos and no records. */
const RECHECK_MS = 7 * DAY_MS
/** From our own API these are about the login or the server, so every other photo would fail too. */
const PASS_ENDING_STATUSES = [401, 408, 429, 503]
/** This many in a row point to the connection rather than to the photos. */
const PASS_ENDING_FAILURES = 3

/** When each photo's transfer last failed, by file name. */
const failuresOf = perHousehold(() => new Map<string, number>())

/** Makes the next pass ask the server which photos it holds. */
export function doubtServerPhotos(household: Household) {
  const server = serverPhotosOf(household)
  if (server.getState().askedAt) server.setState({ askedAt: 0 })
}

export const photosOfUnsentRecords = ({ syncStatus }: Household) =>
  syncStatus.unsent.flatMap(({ kind, record }) => photosOf(kind, record))

/** A photo that keeps failing must not hold up the others, so it goes last. */
async function forEachPhoto(household: Household, photos: PhotoRef[], transfer: (photo: PhotoRef) => Promise<void>) {
  const failedAt = failuresOf(household)
  let failuresInARow = 0
  for (const photo of sortBy(photos, [each => failedAt.get(photoFileName(each)) ?? 0])) {
    if (!household.isOpen) return
    try {
      await transfer(photo)
      failuresInARow = 0
    } catch (error) {
      failedAt.set(photoFileName(photo), Date.now())
      const { status = 0 } = apiErrorOf(error) ?? {}
      if (PASS_ENDING_STATUSES.includes(status) || ++failuresInARow === PASS_ENDING_FAILURES) throw error
    }
  }
}

async function send(household: Household, photo: PhotoRef) {
  const [server, name] = [serverPhotosOf(household), photoFileName(photo)]
  try {
    await uploadPhoto(household, photo, photoUri(household, photo))
    await server.save(({ held }) => ({ held: [...held, name] }))
  } catch (error) {
    const { status = 500, code = '' } = apiErrorOf(error) ?? {}
    // A 404 is about the record, which the next sync sends again or deletes here.
    if (status >= 500 || status === 404 || PASS_ENDING_STATUSES.includes(status)) throw error
    await server.save(({ refusals }) => ({ refusals: { ...refusals, [name]: code } }))
  }
}

async function missingPhotos(household: Household) {
  const onPhone = await photosOnPhone(household)
  return listedPhotos(household).filter(photo => !onPhone.has(photoFileName(photo)))
}

async function sendPhotos(household: Household) {
  if (!household.isOpen || listedPhotos(household).length === 0) return
  const server = serverPhotosOf(household)
  const waiting = () => getUnsentPhotos(household).filter(({ refusal }) => !refusal && household.canEdit)
  const hasWork = (await missingPhotos(household)).length > 0 || waiting().length > 0
  noteWaitingPhotos(household)
  if (!hasWork && Math.abs(Date.now() - server.getState().askedAt) < RECHECK_MS) return

  await server.save({ held: (await listServerPhotos(household)).map(photoFileName), askedAt: Date.now() })
  const behindRecord = new Set(photosOfUnsentRecords(household).map(photoFileName))
  const ready = waiting().filter(photo => !behindRecord.has(photoFileName(photo)))
  await forEachPhoto(household, ready, photo => send(household, photo))
}

async function fetchPhotos(household: Household) {
  if (!household.isOpen) return
  const onServer = new Set(serverPhotosOf(household).getState().held)
  const ready = (await missingPhotos(household)).filter(photo => onServer.has(photoFileName(photo)))
  await forEachPhoto(household, ready, async photo =>
    keepPhotoBytes(household, photo, await downloadPhoto(household, photo)),
  )
}

// Two queues, so that a new phone's long download delays no upload.
const queuesOf = perHousehold(household => ({
  send: oneAtATime(() => sendPhotos(household)),
  fetch: oneAtATime(() => fetchPhotos(household)),
}))

/** For after the records' sync. It never rejects: what is left waits for the next pass. */
export const syncPhotos = (household: Household) => queuesOf(household).send().then(queuesOf(household).fetch)

/** Afterwards `getUnsentPhotos` is exact if the server could be reached. */
export function sendPhotosNow(household: Household) {
  doubtServerPhotos(household)
  return queuesOf(household).send()
}

export async function retryRefusedPhotos(household: Household) {
  await serverPhotosOf(household).save({ refusals: {} })
  await queuesOf(household).send()
}
