import { useT } from '@/shared/i18n'
import { MenuRow, useSheet } from '@/shared/ui'
import { cityName, useCity } from '../model/city'
import { CitySheet } from './CitySheet'

export function CityRow() {
  const t = useT()
  const sheet = useSheet()
  const { city, isLocated } = useCity()
  const name = city ? cityName(city) : t('pharmacy.city.none')
  return (
    <>
      <MenuRow
        icon='city-variant-outline'
        title={t('pharmacy.city.title')}
        hint={isLocated ? t('pharmacy.city.located', { city: name }) : name}
        onPress={sheet.open}
      />
      <CitySheet {...sheet.props} />
    </>
  )
}
