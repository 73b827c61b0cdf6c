import { nearerFirst } from '@sklyanka/core'
import { useMemo, useState } from 'react'
import { locateOnRequest, useLocating, useWhereabouts } from '@/entities/city'
import { LoadState, PharmacyLabel, useNearbyPharmacies } from '@/entities/pharmacy'
import { LandmarkSheet, NoOriginNotice, PlaceFilters } from '@/features/choose-origin'
import { useT } from '@/shared/i18n'
import { PinMap } from '@/shared/map'
import { useAccount } from '@/shared/session'
import { Card, EmptyState, ListScreen, Screen, useLargeText, useSheet } from '@/shared/ui'
import { ChosenPharmacySheet } from './ChosenPharmacySheet'
import { PharmaciesFooter, type PharmaciesView } from './PharmaciesFooter'

export function PharmaciesScreen() {
  const t = useT()
  const account = useAccount()
  const isLargeText = useLargeText()
  const { origin, landmark, isRefused } = useWhereabouts()
  const { nearby, query } = useNearbyPharmacies()
  const [view, setView] = useState<PharmaciesView>('map')
  const [only24h, setOnly24h] = useState(false)
  const [chosenId, setChosenId] = useState<string>()
  const [originSheet, pharmacySheet] = [useSheet(), useSheet()]
  useLocating({ asksOnce: true })

  const shown = useMemo(
    () => (nearby ?? []).filter(({ pharmacy }) => pharmacy.is24h || !only24h).sort(nearerFirst),
    [nearby, only24h],
  )
  const pins = useMemo(() => shown.map(({ pharmacy }) => pharmacy), [shown])
  const chosen = shown.find(({ pharmacy }) => pharmacy.id === chosenId)

  function handleChoose(id: string) {
    setChosenId(id)
    pharmacySheet.open()
  }

  function handleViewChange(next: PharmaciesView) {
    setChosenId(undefined)
    setView(next)
  }

  function handleShowOnMap() {
    pharmacySheet.close()
    setView('map')
  }

  const filters = <PlaceFilters only24h={only24h} onOnly24hChange={setOnly24h} onChooseOrigin={originSheet.open} />
  const notice = <NoOriginNotice onChooseOrigin={originSheet.open} />
  const footer = <PharmaciesFooter view={view} onViewChange={handleViewChange} />
  const nothing = nearby?.length ? (
    <EmptyState
      icon='hours-24'
      tone='grey'
      title={t('pharmacy.list.no24h')}
      action={{ label: t('pharmacy.list.showAll'), onPress: () => setOnly24h(false) }}
    />
  ) : (
    <EmptyState
      icon='store-plus-outline'
      tone='grey'
      title={t('pharmacy.list.none')}
      hint={t('pharmacy.list.noneHint')}
    />
  )

  return (
    <>
      {view === 'map' && shown.length > 0 ? (
        <Screen
          scroll={false}
          padded={false}
          footer={footer}
          top={
            <>
              {filters}
              {!isLargeText && notice}
            </>
          }
        >
          <PinMap
            label={t('pharmacy.map.label')}
            pins={pins}
            origin={origin}
            chosen={chosen?.pharmacy}
            onPinPress={handleChoose}
            onReturn={() => (landmark && isRefused) || locateOnRequest(account)}
          />
        </Screen>
      ) : (
        <ListScreen
          top={filters}
          footer={footer}
          header={shown.length > 0 && notice}
          data={shown}
          keyExtractor={({ pharmacy }) => pharmacy.id}
          renderItem={({ item }) => (
            <Card onPress={() => handleChoose(item.pharmacy.id)}>
              <PharmacyLabel {...item} />
            </Card>
          )}
          empty={nearby ? nothing : <LoadState queries={[query]} />}
        />
      )}
      <LandmarkSheet {...originSheet.props} />
      {chosen && pharmacySheet.props.visible && (
        <ChosenPharmacySheet
          {...chosen}
          others={pins}
          onChoose={setChosenId}
          onShowOnMap={view === 'list' ? handleShowOnMap : undefined}
          onClose={pharmacySheet.close}
        />
      )}
    </>
  )
}
