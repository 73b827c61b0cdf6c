import { MAX_PHOTO_SIDE, MAX_PHOTOS_PER_RECORD, type PhotoOwner, type PhotoRef } from '@sklyanka/core'
import { useEffect, useLayoutEffect, useRef, useState } from 'react'
import { holdPhotos, keepPhotoFile } from '@/entities/photo'
import { logFailure } from '@/shared/events'
import { DiskFullError, pathOfUri, removePath } from '@/shared/files'
import { ImageError, type PhotoSource, chooseStoredPhotos, shrinkImage, type SourceImage } from '@/shared/images'
import { requestPermission } from '@/shared/permissions'
import { newId, useHousehold } from '@/shared/records'

export type IntakeProblem = ImageError['problem'] | 'tooMany' | 'diskFull' | 'cameraRefused' | 'failed'

const problemOf = (error: unknown): IntakeProblem =>
  error instanceof ImageError ? error.problem : error instanceof DiskFullError ? 'diskFull' : 'failed'

/** Brings photos into a form. Where a record has room for one only, a new photo replaces it. */
export function usePhotoIntake(
  { kind, recordId }: PhotoOwner,
  ids: readonly string[],
  onChange: (ids: string[]) => void,
) {
  const household = useHousehold()
  const limit = MAX_PHOTOS_PER_RECORD[kind]
  const [problem, setProblem] = useState<IntakeProblem>()
  const [isBusy, setIsBusy] = useState(false)
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const [held] = useState<PhotoRef[]>([])
  const latest = useRef(ids)

  useEffect(() => holdPhotos(household, held), [household, held])
  useLayoutEffect(() => {
    latest.current = ids
    // Another phone may take a photo off the record while this form still shows it.
    for (const id of ids) if (!held.some(photo => photo.id === id)) held.push({ kind, recordId, id })
  })

  const staying = () => (limit === 1 ? [] : latest.current)
  const room = () => limit - staying().length

  async function keep(image: SourceImage) {
    if (room() <= 0) return setProblem('tooMany')
    const photo = { kind, recordId, id: newId() }
    held.push(photo)
    await keepPhotoFile(household, photo, await shrinkImage(image, MAX_PHOTO_SIDE))
    onChange((latest.current = [...staying(), photo.id]))
    if (latest.current.length >= limit) setIsCameraOpen(false)
  }

  function fail(cause: IntakeProblem) {
    setProblem(cause)
    setIsCameraOpen(false)
  }

  /** One bad image does not keep the others out. */
  async function takeFrom(getImages: () => Promise<SourceImage[]>) {
    const report = (error: unknown) => fail(problemOf(error))
    setIsBusy(true)
    for (const image of (await getImages().catch(report)) ?? []) {
      await keep(image).catch(report)
      // The library's full-size copy still holds the place where it was taken.
      await removePath(pathOfUri(image.uri)).catch(logFailure)
    }
    setIsBusy(false)
  }

  async function open(source: PhotoSource) {
    setProblem(undefined)
    if (source === 'gallery') return takeFrom(() => chooseStoredPhotos(room()))
    const permission = await requestPermission('camera').catch(() => 'unavailable')
    if (permission === 'granted') setIsCameraOpen(true)
    else fail(permission === 'unavailable' ? 'cameraFailed' : 'cameraRefused')
  }

  return {
    limit,
    problem,
    isBusy,
    isCameraOpen,
    open,
    takeFrom,
    fail,
    dismissProblem: () => setProblem(undefined),
    closeCamera: () => setIsCameraOpen(false),
  }
}
export type PhotoIntake = ReturnType<typeof usePhotoIntake>
