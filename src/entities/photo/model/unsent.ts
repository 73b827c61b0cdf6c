import {
  type CabinetItem,
  photoFileName,
  type PhotoRef,
  photosOf,
  type Prescription,
  type RemovedRecord,
} from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { type Household, householdState, useHousehold, useRecords, useRemovedRecords } from '@/shared/records'
import { listingOf } from './folder'

// There is no queue to fall out of step: a photo is unsent while a record lists it, the phone has it and the server does not.

interface ServerPhotos {
  /** The file names of what the server held when last asked. */
  held: string[]
  /** When that was. Zero once the answer is in doubt. */
  askedAt: number
  /** The error codes of refused uploads, by file name. */
  refusals: Record<string, string>
  /** When each unsent photo was first due to be sent, by file name. */
  waitingSince: Record<string, number>
}

export const serverPhotosOf = householdState<ServerPhotos>('photos', {
  held: [],
  askedAt: 0,
  refusals: {},
  waitingSince: {},
})

export type UnsentPhoto = PhotoRef & { refusal?: string; since?: number }

const photosIn = (
  prescriptions: readonly Prescription[],
  items: readonly CabinetItem[],
  removed: readonly RemovedRecord[],
) => [
  ...prescriptions.flatMap(record => photosOf('prescriptions', record)),
  ...items.flatMap(item => photosOf('cabinet', item)),
  ...removed.flatMap(({ kind, record }) => photosOf(kind, record)),
]

/** Those of deleted records too, while they can be restored. */
export const listedPhotos = (household: Household) =>
  photosIn(household.getRecords('prescriptions'), household.getRecords('cabinet'), household.view.getState().removed)

function unsentAmong(listed: PhotoRef[], onPhone: ReadonlySet<string>, { held, refusals, waitingSince }: ServerPhotos) {
  const onServer = new Set(held)
  return listed.flatMap((photo): UnsentPhoto[] => {
    const name = photoFileName(photo)
    if (!onPhone.has(name) || onServer.has(name)) return []
    return [{ ...photo, refusal: refusals[name], since: waitingSince[name] }]
  })
}

/** Refused ones included. */
export const getUnsentPhotos = (household: Household) =>
  unsentAmong(listedPhotos(household), listingOf(household).getState().names, serverPhotosOf(household).getState())

export function useUnsentPhotos() {
  const household = useHousehold()
  const prescriptions = useRecords('prescriptions')
  const items = useRecords('cabinet')
  const removed = useRemovedRecords()
  const onPhone = useStore(listingOf(household), listing => listing.names)
  const server = useStore(serverPhotosOf(household))
  return useMemo(
    () => unsentAmong(photosIn(prescriptions, items, removed), onPhone, server),
    [items, onPhone, prescriptions, removed, server],
  )
}

export function noteWaitingPhotos(household: Household) {
  const server = serverPhotosOf(household)
  const waitingSince = Object.fromEntries(
    getUnsentPhotos(household).map(photo => [photoFileName(photo), photo.since ?? Date.now()]),
  )
  if (!isEqual(waitingSince, server.getState().waitingSince)) server.setState({ waitingSince })
}
