import { matchesCabinetSearch, sortCabinet } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { ItemCard, useItemStates } from '@/entities/cabinet-item'
import { WhenLoaded } from '@/entities/household'
import { NoSchedules } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { useRecentDoses } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { Disclaimer, EmptyState, ListScreen, SearchField } from '@/shared/ui'

const SEARCH_FROM_ITEMS = 6

interface MedicineChooserProps {
  onChoose: (itemId: string) => void
}

/** The cabinet, with what was lately taken as needed on top and empty packs last. */
export function MedicineChooser({ onChoose }: MedicineChooserProps) {
  const t = useT()
  const itemStates = useItemStates()
  const doses = useRecentDoses()
  const [query, setQuery] = useState('')

  const items = useMemo(() => {
    const asNeeded = doses.filter(dose => !dose.scheduleId && dose.status === 'taken')
    const recency = new Map(asNeeded.map((dose, index) => [dose.itemId, index]))
    return sortBy(sortCabinet(itemStates, 'name'), [
      ({ supply }) => Number(supply === 'out'),
      ({ item }) => -(recency.get(item.id) ?? -1),
    ]).map(({ item }) => item)
  }, [itemStates, doses])

  return (
    <ListScreen
      top={
        items.length >= SEARCH_FROM_ITEMS && (
          <SearchField label={t('today.asNeeded.search')} value={query} onChangeText={setQuery} />
        )
      }
      data={items.filter(item => matchesCabinetSearch(item, query))}
      keyExtractor={({ id }) => id}
      gap={0}
      renderItem={({ item }) => <ItemCard item={item} onPress={() => onChoose(item.id)} />}
      ListFooterComponent={items.length > 0 ? <Disclaimer /> : null}
      ListFooterComponentStyle={{ paddingTop: spacing.md }}
      empty={
        items.length > 0 ? (
          <WhenLoaded>
            <EmptyState
              icon='magnify'
              tone='grey'
              title={t('common.nothingFound.title')}
              hint={t('common.nothingFound.hint')}
            />
          </WhenLoaded>
        ) : (
          <NoSchedules />
        )
      }
    />
  )
}
