import { type Landmark, MOSCOW, searchLandmarks } from '@sklyanka/core'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { useDeferredValue, useMemo, useState } from 'react'
import { chooseCity, chooseLandmark, getCity, locateOnRequest } from '@/entities/city'
import { districtsQuery, LoadState, pharmaciesQuery } from '@/entities/pharmacy'
import { useT } from '@/shared/i18n'
import { readMetroStations } from '@/shared/map'
import { useAccount } from '@/shared/session'
import { EmptyState, MenuRow, SearchField, Sheet, Stack, trySaving } from '@/shared/ui'

const stationsQuery = queryOptions({ queryKey: ['metro'], queryFn: readMetroStations, staleTime: Infinity })

interface LandmarkSheetProps {
  visible: boolean
  onClose: () => void
}

export function LandmarkSheet(sheet: LandmarkSheetProps) {
  const t = useT()
  return (
    <Sheet tall title={t('pharmacy.origin.title')} {...sheet}>
      <LandmarkSearch onClose={sheet.onClose} />
    </Sheet>
  )
}

function LandmarkSearch({ onClose }: Pick<LandmarkSheetProps, 'onClose'>) {
  const t = useT()
  const account = useAccount()
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())
  const districts = useQuery(districtsQuery)
  const pharmacies = useQuery(pharmaciesQuery).data
  const stations = useQuery(stationsQuery).data
  const found = useMemo(() => {
    const inMoscow = pharmacies?.filter(({ city }) => city === MOSCOW) ?? []
    return searchLandmarks({ districts: districts.data ?? [], stations: stations ?? [], pharmacies: inMoscow }, query)
  }, [districts.data, stations, pharmacies, query])

  function handleLocate() {
    onClose()
    void locateOnRequest(account)
  }

  function handleChoose(landmark: Landmark) {
    onClose()
    // Every landmark is in Moscow, which saves asking for the city.
    void trySaving(() => Promise.all([chooseLandmark(landmark), getCity() ?? chooseCity(MOSCOW)]))
  }

  return (
    <>
      <SearchField label={t('pharmacy.origin.search')} value={typed} onChangeText={setTyped} />
      <Stack gap='none'>
        {!query && (
          <MenuRow
            icon='crosshairs-gps'
            tone='blue'
            title={t('pharmacy.location.use')}
            hint={t('pharmacy.location.private')}
            chevron={false}
            onPress={handleLocate}
          />
        )}
        {found.map(landmark => (
          <MenuRow
            key={landmark.id}
            title={landmark.name}
            hint={landmark.isStation ? t('pharmacy.origin.station') : landmark.okrug}
            chevron={false}
            onPress={() => handleChoose(landmark)}
          />
        ))}
      </Stack>
      {found.length === 0 && !districts.data && <LoadState queries={[districts]} />}
      {found.length === 0 && districts.data && (
        <EmptyState
          icon='map-search-outline'
          tone='grey'
          title={t(query ? 'common.nothingFound.title' : 'pharmacy.origin.prompt')}
          hint={t('pharmacy.origin.hint')}
        />
      )}
    </>
  )
}
