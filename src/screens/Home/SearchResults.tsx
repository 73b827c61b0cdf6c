import { ItemCard } from '@/entities/cabinet-item'
import { useIsLoaded } from '@/entities/household'
import { useCabinetList } from '@/features/browse-cabinet'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Disclaimer, MenuRow, SectionTitle, Stack, Text } from '@/shared/ui'

const MOST_SHOWN = 3

interface SearchResultsProps {
  query: string
}

export function SearchResults({ query }: SearchResultsProps) {
  const t = useT()
  const { items, isCabinetEmpty } = useCabinetList({ filter: 'all', query, placeId: undefined })
  const noMatch = t(useIsLoaded() ? 'home.search.notAtHome' : 'sync.notLoaded.brief')
  const showAll = {
    label: t('home.search.all', { total: items.length }),
    onPress: () => navigate('Cabinet', { query }),
  }
  return (
    <>
      <Stack gap='none'>
        <MenuRow
          icon='book-open-page-variant-outline'
          tone='blue'
          title={t('home.search.inReference')}
          onPress={() => navigate('Reference', { query })}
        />
        <MenuRow
          icon='store-search-outline'
          tone='amber'
          title={t('home.search.inPharmacies')}
          onPress={() => navigate('PharmacySearch', { query })}
        />
      </Stack>
      {!isCabinetEmpty && (
        <SectionTitle title={t('home.search.atHome')} action={items.length > MOST_SHOWN ? showAll : undefined} />
      )}
      {!isCabinetEmpty && items.length === 0 && <Text tone='secondary'>{noMatch}</Text>}
      <Stack gap='none'>
        {items.slice(0, MOST_SHOWN).map(item => (
          <ItemCard key={item.id} item={item} onPress={() => navigate('ItemEdit', { itemId: item.id })} />
        ))}
      </Stack>
      {items.length > 0 && <Disclaimer />}
    </>
  )
}
