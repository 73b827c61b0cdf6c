import { type CabinetItem, photoFileName, type PhotoRef, photosOf, type Prescription } from '@sklyanka/core'
import { useMemo } from 'react'
import { getRecords, useRecords } from '@/shared/records'
import { createPersistedStore } from '@/shared/storage'
import { useListing } from './folder'

// There is no queue to fall out of step: a photo is unsent while a record lists it, the phone has it and the server does not.

interface ServerPhotos {
  /** The file names of what the server held when last asked. */
  held: string[]
  /** The error codes of refused uploads, by file name. */
  refusals: Record<string, string>
}

export const useServerPhotos = createPersistedStore<ServerPhotos>(
  'photos',
  { held: [], refusals: {} },
  { perUser: true },
)

export type UnsentPhoto = PhotoRef & { refusal?: string }

export const listedPhotos = (
  prescriptions: readonly Prescription[] = getRecords('prescriptions'),
  items: readonly CabinetItem[] = getRecords('cabinet'),
) => [
  ...prescriptions.flatMap(record => photosOf('prescriptions', record)),
  ...items.flatMap(item => photosOf('cabinet', item)),
]

function unsentAmong(listed: PhotoRef[], onPhone: ReadonlySet<string>, { held, refusals }: ServerPhotos) {
  const onServer = new Set(held)
  return listed.flatMap((photo): UnsentPhoto[] => {
    const name = photoFileName(photo)
    return onPhone.has(name) && !onServer.has(name) ? [{ ...photo, refusal: refusals[name] }] : []
  })
}

/** Refused ones included. */
export const getUnsentPhotos = () =>
  unsentAmong(listedPhotos(), useListing.getState().names, useServerPhotos.getState())

export function useUnsentPhotos() {
  const prescriptions = useRecords('prescriptions')
  const items = useRecords('cabinet')
  const onPhone = useListing(listing => listing.names)
  const server = useServerPhotos()
  return useMemo(
    () => unsentAmong(listedPhotos(prescriptions, items), onPhone, server),
    [items, onPhone, prescriptions, server],
  )
}
