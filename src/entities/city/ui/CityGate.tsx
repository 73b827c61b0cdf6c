import { canReserveIn, MOSCOW, OTHER_CITY } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { Button, EmptyState, Screen, trySaving, useSheet } from '@/shared/ui'
import { chooseCity, cityName, useCity } from '../model/city'
import { locateOnRequest, useLocating, useWhereabouts } from '../model/whereabouts'
import { CitySheet } from './CitySheet'

interface CityGateProps {
  children: ReactNode
}

/** Shows a screen to someone in Moscow. Anyone else is told why not, or asked for their city. */
export function CityGate({ children }: CityGateProps) {
  const t = useT()
  const account = useAccount()
  const sheet = useSheet()
  const { city } = useCity()
  const { status } = useWhereabouts()
  useLocating()

  if (canReserveIn(city)) return children

  const answers = (
    <>
      <Button label={cityName(MOSCOW)} onPress={() => trySaving(() => chooseCity(MOSCOW))} />
      <Button variant='outlined' label={t('pharmacy.city.other')} onPress={sheet.open} />
      <Button
        variant='text'
        icon='crosshairs-gps'
        label={t('pharmacy.location.use')}
        loading={status === 'locating'}
        onPress={() => locateOnRequest(account)}
      />
    </>
  )
  return (
    <Screen footer={!city && answers}>
      {city ? (
        <EmptyState
          icon='map-marker-off-outline'
          tone='grey'
          title={t('pharmacy.city.moscowOnly')}
          hint={compact([
            city !== OTHER_CITY && t('pharmacy.city.yours', { city: cityName(city) }),
            t('pharmacy.city.elsewhere'),
          ]).join(' ')}
          action={{ label: t('pharmacy.city.change'), onPress: sheet.open }}
        />
      ) : (
        <EmptyState picture='pharmacy' title={t('pharmacy.city.question')} hint={t('pharmacy.city.why')} />
      )}
      <CitySheet {...sheet.props} />
    </Screen>
  )
}
