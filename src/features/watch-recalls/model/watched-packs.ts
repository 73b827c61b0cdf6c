import { type CabinetItem, packKey, warningOf, withdrawalOf } from '@sklyanka/core'
import { sortBy, uniqBy } from 'es-toolkit'
import { getChecks, type PackCheck } from '@/entities/pack-check'
import { getItemVerdict } from '@/entities/verdict'
import type { Account } from '@/shared/session'

/** One pack for each batch that is at home or among the recent checks. Of several, it keeps the worst verdict. */
export function watchedPacksOf(account: Account): (CabinetItem | PackCheck)[] {
  const items = account.households
    .flatMap(household => household.getRecords('cabinet'))
    .map(item => ({ item, known: getItemVerdict(account, item) }))
  const worstFirst = sortBy(items, [({ known }) => !withdrawalOf(known), ({ known }) => !warningOf(known)])
  return uniqBy([...worstFirst.map(({ item }) => item), ...getChecks(account)], packKey)
}
