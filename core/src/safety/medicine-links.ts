import { isSameMedicine, itemName, plainWording } from '../cabinet'
import type { CabinetItem, MedicineLink } from '../records'

export const linkTo = (item: CabinetItem): MedicineLink => ({
  itemId: item.id,
  name: itemName(item),
  ...(item.strength && { strength: item.strength }),
  ...(item.inn && { inn: item.inn }),
})

/** Equal for wordings that differ only in case, spaces or marks. */
export const wordingKeyOf = (text = ''): string => plainWording(text).replace(/\s/g, '')

export const isSameLink = (one: MedicineLink, other: MedicineLink): boolean =>
  one.itemId === other.itemId ||
  (wordingKeyOf(one.name) === wordingKeyOf(other.name) && wordingKeyOf(one.strength) === wordingKeyOf(other.strength))

/** The linked pack, and every other of that medicine. */
export function packsOfLink(link: MedicineLink, items: readonly CabinetItem[]): CabinetItem[] {
  const linked = items.find(({ id }) => id === link.itemId)
  return items.filter(item => isSameLink(link, linkTo(item)) || (linked && isSameMedicine(linked, item)))
}
