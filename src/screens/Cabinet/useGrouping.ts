import { ATC_GROUPS, type CabinetItem, withdrawalOf } from '@sklyanka/core'
import { compact, groupBy, partition } from 'es-toolkit'
import { useItemStates } from '@/entities/cabinet-item'
import { useProductGroups } from '@/entities/product-group'
import { useCabinetSort } from '@/features/browse-cabinet'
import { useT } from '@/shared/i18n'

/** In the usual order, packs are listed by ATC group, below any withdrawn ones. `titles` has each group's first pack. */
export function useGrouping(items: CabinetItem[], query: string) {
  const t = useT()
  const { sort } = useCabinetSort()
  const all = useItemStates()
  const groups = useProductGroups(compact(all.map(({ item }) => item.productId)))
  const groupOf = ({ productId = '' }: CabinetItem) => groups[productId]?.group ?? 'none'
  const titles = new Map<CabinetItem | undefined, string>()
  if (sort !== 'name' || query.trim() || items.every(item => groupOf(item) === 'none')) return { rows: items, titles }

  const withdrawn = new Set(all.filter(({ known }) => withdrawalOf(known)).map(({ item }) => item.id))
  const [rows, others] = partition(items, ({ id }) => withdrawn.has(id))
  const byGroup: Partial<Record<string, CabinetItem[]>> = groupBy(others, groupOf)
  for (const group of [...ATC_GROUPS, 'none'] as const) {
    const packs = byGroup[group] ?? []
    if (packs[0]) titles.set(packs[0], t(`reference.groups.${group}`))
    rows.push(...packs)
  }
  return { rows, titles }
}
