import { type ComponentProps, useLayoutEffect, useState } from 'react'
import { WhenLoaded } from '@/entities/household'
import { usePlaces } from '@/entities/place'
import { useRunOutDays } from '@/entities/schedule'
import { CabinetActions, CabinetControls, type CabinetView, NoItems, useCabinetList } from '@/features/browse-cabinet'
import type { TabProps } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { Disclaimer, ListScreen } from '@/shared/ui'
import { CabinetRow } from './CabinetRow'
import { GroupTitle } from './GroupTitle'
import { useGrouping } from './useGrouping'

const headerWith = (actions: ComponentProps<typeof CabinetActions>) => () => <CabinetActions {...actions} />

export function CabinetScreen({ navigation, route: { params } }: TabProps<'Cabinet'>) {
  const runOutDays = useRunOutDays()
  const [typed, setTyped] = useState(params?.query)
  const [isSearching, query] = [typed !== undefined, typed ?? '']
  const placeId = usePlaces().find(({ id }, _, places) => places.length > 1 && id === params?.placeId)?.id
  const view = { filter: params?.filter ?? 'all', query, placeId }
  const { items, isCabinetEmpty } = useCabinetList(view)
  const { rows, titles } = useGrouping(items, query)

  useLayoutEffect(() => {
    const actions = {
      isCabinetEmpty,
      isSearching,
      onSearchingChange: (isOn: boolean) => setTyped(isOn ? '' : undefined),
    }
    navigation.setOptions({ headerRight: headerWith(actions), headerRightContainerStyle: { paddingRight: spacing.sm } })
  }, [isCabinetEmpty, isSearching, navigation])
  useLayoutEffect(() => setTyped(params?.query), [params])

  // Typing stays out of the params, where each letter would draw the whole navigator again.
  const handleViewChange = (change: Partial<CabinetView>) => navigation.setParams({ query: typed, ...change })
  const handleShowAll = () => navigation.replaceParams({})

  return (
    <ListScreen
      // A new list starts at its top, where the search field opens.
      key={String(isSearching)}
      gap={0}
      data={rows}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <>
          <GroupTitle title={titles.get(item)} />
          <CabinetRow item={item} endsGroup={titles.has(rows[index + 1])} runsOutOn={runOutDays.get(item.id)} />
        </>
      )}
      header={
        !isCabinetEmpty && (
          <CabinetControls view={view} isSearching={isSearching} onType={setTyped} onChange={handleViewChange} />
        )
      }
      empty={
        <WhenLoaded>
          <NoItems view={view} isCabinetEmpty={isCabinetEmpty} onShowAll={handleShowAll} />
        </WhenLoaded>
      }
      ListFooterComponent={items.length ? <Disclaimer /> : null}
      ListHeaderComponentStyle={{ marginBottom: spacing.xs }}
      ListFooterComponentStyle={{ marginTop: spacing.md }}
      contentContainerStyle={{ paddingTop: spacing.sm }}
    />
  )
}
