import { canReserveIn, plainWording, suggestPurchases } from '@sklyanka/core'
import { partition, sortBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useCity } from '@/entities/city'
import { useDoseSources } from '@/entities/dose'
import { useCabinetState } from '@/entities/schedule'
import { useMoment } from '@/shared/clock'
import { useRecords } from '@/shared/records'

export function usePurchases() {
  const list = useRecords('purchases')
  const sources = useDoseSources()
  const cabinetState = useCabinetState()
  const moment = useMoment()
  return useMemo(() => {
    const [bought, toBuy] = partition(sortBy(list, [line => plainWording(line.name), 'id']), line => line.bought)
    return { toBuy, bought, suggestions: suggestPurchases(sources, cabinetState, moment, list) }
  }, [list, sources, cabinetState, moment])
}

/** True with no city too: the pharmacy screens then ask for one. */
export function useMayReserve() {
  const { city } = useCity()
  return !city || canReserveIn(city)
}
