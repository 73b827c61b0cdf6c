import { MAIN_PLACE_ID, type Place } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import type { IconName, Option } from '@/shared/ui'

export type PlaceFacts = Omit<Place, 'updatedAt'>

export const placeIcons: Record<Place['kind'], IconName> = {
  home: 'home-outline',
  dacha: 'flower-tulip-outline',
  car: 'car-outline',
  work: 'briefcase-outline',
  travel: 'bag-suitcase-outline',
  other: 'first-aid-kit',
}

/** Every cabinet, the main one first. */
export function usePlaces(): PlaceFacts[] {
  const t = useT()
  const places = useRecords('places')
  return useMemo(
    () => [
      { id: MAIN_PLACE_ID, name: t('cabinet.places.main'), kind: 'home', tint: 'green' },
      ...sortBy(places, ['name']),
    ],
    [places, t],
  )
}

export const optionOfPlace = ({ id, name, kind }: PlaceFacts): Option => ({
  value: id,
  label: name,
  icon: placeIcons[kind],
})
