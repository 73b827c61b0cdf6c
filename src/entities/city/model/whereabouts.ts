import {
  canReserveIn,
  CITIES,
  cityCodeAt,
  citySchema,
  DAY_MS,
  type GeoPoint,
  type Landmark,
  metresBetween,
} from '@sklyanka/core'
import { queryOptions } from '@tanstack/react-query'
import { useEffect } from 'react'
import { create } from 'zustand'
import { api } from '@/shared/api'
import { isAppInSight, onForeground } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { t } from '@/shared/i18n'
import { readPosition } from '@/shared/location'
import { checkPermission, showSystemSettings, requestPermission } from '@/shared/permissions'
import { type Account, type AccountService, useAccount } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'
import { showToast } from '@/shared/ui'
import { getCity, isCityChosenByHand, setCity } from './city'

/** A smaller move is the receiver's jitter, and must not reshuffle a list or move the map. */
const LEAST_MOVE_METRES = 100
/** Farther than this from Moscow's centre, its outline cannot matter and is not fetched. */
const OUTLINE_REACH_METRES = 100_000

type LocationStatus = 'locating' | 'found' | 'off' | 'failed'

// The position is never stored and never sent.
const usePosition = create<{ status: LocationStatus; position?: GeoPoint }>(() => ({ status: 'locating' }))
const useChoices = createPersistedStore<{ landmark?: Landmark; wasAsked?: boolean }>('whereabouts', {})

const citiesQuery = queryOptions({
  queryKey: ['cities'],
  queryFn: async () => citySchema.array().parse((await api.get('/cities')).data.items),
  staleTime: DAY_MS,
})

export const chooseLandmark = (landmark: Landmark | undefined) => useChoices.save({ landmark })

/** Where distances are measured from: the place chosen by hand, or else the phone's position. */
export function useWhereabouts() {
  const { status, position } = usePosition()
  const { landmark, wasAsked } = useChoices()
  const origin: GeoPoint | undefined = landmark ?? position
  return { origin, landmark, status, isRefused: status === 'off' && !!wasAsked }
}

async function findPosition(mayAsk: boolean) {
  try {
    const permission = await (mayAsk ? requestPermission : checkPermission)('location')
    if (mayAsk) useChoices.setState({ wasAsked: true })
    if (permission !== 'granted') return void usePosition.setState({ status: 'off', position: undefined })

    usePosition.setState({ status: 'locating' })
    const found = await readPosition({ mayInterrupt: mayAsk })
    usePosition.setState(({ position }) => ({
      position: position && metresBetween(position, found) < LEAST_MOVE_METRES ? position : found,
    }))
    return found
  } catch {
    return void usePosition.setState({ status: 'failed' })
  }
}

async function locate(account: Account, { mayAsk = false, replacesChosenCity = false }) {
  const position = await findPosition(mayAsk)
  if (!position) return false

  const maySetCity = () => replacesChosenCity || !isCityChosenByHand()
  const isNear = CITIES.some(city => city.canReserve && metresBetween(position, city) < OUTLINE_REACH_METRES)
  const cities = isNear && maySetCity() ? await account.queryClient.fetchQuery(citiesQuery).catch(() => CITIES) : CITIES
  // Asked twice, since the person may choose a city while its outline loads.
  if (maySetCity()) await setCity(cityCodeAt(position, cities), { isLocated: true }).catch(logFailure)
  usePosition.setState({ status: 'found' })
  return true
}

/** For a button: it may ask for the permission, and says why if it fails. A found position replaces the chosen landmark. */
export async function locateOnRequest(account: Account, options: { replacesChosenCity?: boolean } = {}) {
  if (await locate(account, { ...options, mayAsk: true })) return chooseLandmark(undefined).catch(logFailure)
  if (usePosition.getState().status === 'failed') showToast(t('pharmacy.location.failed'), { kind: 'error' })
  else {
    const action = { label: t('common.openSettings'), onPress: () => void showSystemSettings().catch(logFailure) }
    showToast(t('pharmacy.location.off'), { kind: 'info', action })
  }
}

/** Keeps the position fresh while a screen is open. With `asksOnce` it shows the phone's question, the first time ever. */
export function useLocating({ asksOnce = false } = {}) {
  const account = useAccount()
  useEffect(() => {
    void locate(account, { mayAsk: asksOnce && !useChoices.getState().wasAsked })
    return onForeground(() => locate(account, {}))
  }, [account, asksOnce])
}

/** Outside Moscow the screens that locate the phone are not offered, so only this can notice a return. */
export const whereaboutsKeeping: AccountService = {
  start(account) {
    const noticeReturn = () => getCity() && !canReserveIn(getCity()) && !isCityChosenByHand() && locate(account, {})
    if (isAppInSight()) void noticeReturn()
    return [onForeground(noticeReturn)]
  },
  leave: () => chooseLandmark(undefined),
}
