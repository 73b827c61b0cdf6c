import type { CabinetItem, Place } from '../records'
import type { Day } from '../time'
import { effectiveExpiry, type ExpiryState, expiryStateOf } from './expiry'
import { itemName, plainWording } from './identity'
import { namesPurpose } from './purposes'
import { type SupplyState, supplyStateOf } from './supply'

export const CABINET_FILTERS = ['all', 'expiring', 'expired', 'low'] as const
export type CabinetFilter = (typeof CABINET_FILTERS)[number]

export const CABINET_SORTS = ['name', 'expiry', 'remaining', 'recent'] as const
export type CabinetSort = (typeof CABINET_SORTS)[number]

/** Stands for the main cabinet, which has no record. */
export const MAIN_PLACE_ID = 'main'

/** An item as it stands today. */
export interface ItemState {
  item: CabinetItem
  remaining: number
  lastDay: Day | undefined
  expiry: ExpiryState
  supply: SupplyState
}

export const itemStateOf = (item: CabinetItem, remaining: number, today: Day, warnDays?: number): ItemState => ({
  item,
  remaining,
  lastDay: effectiveExpiry(item),
  expiry: expiryStateOf(item, today, warnDays),
  supply: supplyStateOf(item, remaining),
})

/** An item whose place was deleted, perhaps on another phone, is in the main cabinet. */
export const placeIdOf = (item: Pick<CabinetItem, 'placeId'>, places: readonly Pick<Place, 'id'>[]): string =>
  places.find(place => place.id === item.placeId)?.id ?? MAIN_PLACE_ID

export function matchesCabinetFilter({ expiry, supply }: ItemState, filter: CabinetFilter): boolean {
  if (filter === 'all') return true
  return filter === 'low' ? supply !== 'enough' : expiry === filter
}

export function holdsEveryWord(fields: readonly (string | undefined)[], query: string): boolean {
  const text = plainWording(fields.join(' '))
  return plainWording(query)
    .split(/\s+/)
    .every(word => text.includes(word))
}

export const matchesCabinetSearch = (item: CabinetItem, query: string): boolean =>
  holdsEveryWord([item.customName, item.productName, item.inn, item.strength, item.batch, item.note], query) ||
  namesPurpose(query, item.purposes)

const ascending = <Key extends string | number>(one: Key, other: Key) => Number(one > other) - Number(one < other)
const shareLeft = ({ item, remaining }: ItemState) => remaining / (item.packQty || item.counted || 1)

/** Numbers are padded, so that 25 comes before 100. */
const nameOrderOf = ({ item }: ItemState) =>
  plainWording(`${itemName(item)} ${item.strength ?? ''}`).replace(
    /(\d+)(\.\d+)?/g,
    (_, whole: string, part = '') => whole.padStart(9, '0') + part,
  )

const orders: Record<CabinetSort, (one: ItemState, other: ItemState) => number> = {
  name: (one, other) => ascending(nameOrderOf(one), nameOrderOf(other)),
  expiry: (one, other) => ascending(one.lastDay ?? '9999', other.lastDay ?? '9999'),
  remaining: (one, other) => ascending(shareLeft(one), shareLeft(other)),
  recent: (one, other) => ascending(other.item.updatedAt, one.item.updatedAt),
}

export const sortCabinet = <FullItemState extends ItemState>(
  itemStates: readonly FullItemState[],
  sort: CabinetSort,
): FullItemState[] =>
  [...itemStates].sort((one, other) => orders[sort](one, other) || orders.name(one, other) || orders.expiry(one, other))
