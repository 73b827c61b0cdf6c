import { sortBy } from 'es-toolkit'
import type { District } from './schema'

const GENERIC_WORDS = ['г', 'москва', 'район', 'округ', 'поселение']

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .split(/[^a-zа-я\d]+/)
    .filter(Boolean)

/** Districts whose name or okrug has words that begin as typed. Matching names come first; nothing typed gives all. */
export function searchDistricts(districts: readonly District[], query: string): District[] {
  const words = wordsOf(query)
  const typed = words.length > 1 ? words.filter(word => !GENERIC_WORDS.includes(word)) : words
  const covers = (text: string) => typed.every(start => wordsOf(text).some(word => word.startsWith(start)))
  const nameKey = (district: District) => wordsOf(district.name).join(' ')

  return sortBy(
    districts.filter(({ name, okrug, okrugAbbr }) => covers(`${name} ${okrug} ${okrugAbbr}`)),
    [district => !nameKey(district).startsWith(typed.join(' ')), district => !covers(district.name), nameKey],
  )
}
