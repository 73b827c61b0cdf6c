import { useLayoutEffect, useState } from 'react'
import { WhenLoaded } from '@/entities/household'
import { usePlaces } from '@/entities/place'
import { useRunOutDays } from '@/entities/schedule'
import { CabinetControls, type CabinetView, NoItems, useCabinetList } from '@/features/browse-cabinet'
import { t as translate } from '@/shared/i18n'
import { navigate, type TabProps } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { Disclaimer, IconButton, ListScreen } from '@/shared/ui'
import { CabinetRow } from './CabinetRow'
import { GroupTitle } from './GroupTitle'
import { useGrouping } from './useGrouping'

const ROOM_FOR_FIRST_TITLE = 12

const headerRight = () => (
  <IconButton icon='home-city-outline' label={translate('cabinet.places.title')} onPress={() => navigate('Places')} />
)

export function CabinetScreen({ navigation, route: { params } }: TabProps<'Cabinet'>) {
  const runOutDays = useRunOutDays()
  const [query, setQuery] = useState(params?.query ?? '')
  const placeId = usePlaces().find(({ id }, _, places) => places.length > 1 && id === params?.placeId)?.id
  const view = { filter: params?.filter ?? 'all', query, placeId }
  const { items, isCabinetEmpty } = useCabinetList(view)
  const { rows, titles } = useGrouping(items, query)

  useLayoutEffect(
    () => navigation.setOptions({ headerRight, headerRightContainerStyle: { paddingRight: spacing.sm } }),
    [navigation],
  )
  useLayoutEffect(() => setQuery(params?.query ?? ''), [params])

  // Typing stays out of the params, where each letter would draw the whole navigator again.
  const handleViewChange = (change: Partial<CabinetView>) => navigation.setParams({ query, ...change })
  const handleShowAll = () => navigation.replaceParams({})

  return (
    <ListScreen
      gap={0}
      data={rows}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <>
          <GroupTitle title={titles.get(item)} />
          <CabinetRow item={item} runsOutOn={runOutDays.get(item.id)} />
        </>
      )}
      header={!isCabinetEmpty && <CabinetControls view={view} onType={setQuery} onChange={handleViewChange} />}
      empty={
        <WhenLoaded>
          <NoItems view={view} isCabinetEmpty={isCabinetEmpty} onShowAll={handleShowAll} />
        </WhenLoaded>
      }
      ListFooterComponent={items.length ? <Disclaimer /> : null}
      ListHeaderComponentStyle={{ marginBottom: titles.has(rows[0]) ? ROOM_FOR_FIRST_TITLE : spacing.xs }}
      ListFooterComponentStyle={{ marginTop: spacing.md }}
      contentContainerStyle={{ paddingTop: spacing.sm }}
    />
  )
}
