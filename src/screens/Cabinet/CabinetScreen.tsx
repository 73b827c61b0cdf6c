import { useLayoutEffect, useState } from 'react'
import { WhenLoaded } from '@/entities/household'
import { usePlaces } from '@/entities/place'
import { useRunOutDays } from '@/entities/schedule'
import { CabinetControls, type CabinetView, NoItems, useAddActions, useCabinetList } from '@/features/browse-cabinet'
import { t as translate, useT } from '@/shared/i18n'
import { navigate, type TabProps, type TabRoutes } from '@/shared/navigation'
import { ActionSheet, Disclaimer, FloatingButton, IconButton, ListScreen, useSheet } from '@/shared/ui'
import { CabinetRow } from './CabinetRow'

const headerRight = () => (
  <IconButton icon='home-city-outline' label={translate('cabinet.places.title')} onPress={() => navigate('Places')} />
)

const viewOf = ({ filter = 'all', query = '', placeId }: TabRoutes['Cabinet'] = {}): CabinetView => ({
  filter,
  query,
  placeId,
})

export function CabinetScreen({ navigation, route: { params } }: TabProps<'Cabinet'>) {
  const t = useT()
  const runOutDays = useRunOutDays()
  const [chosen, setChosen] = useState(viewOf(params))
  const placeId = usePlaces().find(({ id }, _, places) => places.length > 1 && id === chosen.placeId)?.id
  const view = { ...chosen, placeId }
  const { items, isCabinetEmpty } = useCabinetList(view)
  const addActions = useAddActions(placeId)
  const addSheet = useSheet()

  useLayoutEffect(() => navigation.setOptions({ headerRight }), [navigation])
  useLayoutEffect(() => setChosen(viewOf(params)), [params])

  const handleViewChange = (change: Partial<CabinetView>) => setChosen({ ...view, ...change })
  const handleShowAll = () => setChosen(viewOf())

  return (
    <>
      <ListScreen
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <CabinetRow item={item} runsOutOn={runOutDays.get(item.id)} />}
        header={!isCabinetEmpty && <CabinetControls view={view} onChange={handleViewChange} />}
        empty={
          <WhenLoaded>
            <NoItems view={view} isCabinetEmpty={isCabinetEmpty} onShowAll={handleShowAll} />
          </WhenLoaded>
        }
        ListFooterComponent={items.length ? <Disclaimer /> : null}
        floating={!isCabinetEmpty && <FloatingButton label={t('cabinet.add.title')} onPress={addSheet.open} />}
      />
      <ActionSheet title={t('cabinet.add.title')} actions={addActions} {...addSheet.props} />
    </>
  )
}
