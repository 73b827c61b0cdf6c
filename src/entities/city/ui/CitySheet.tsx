import { canReserveIn, CITIES, OTHER_CITY } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { type Option, OptionSheet, trySaving } from '@/shared/ui'
import { chooseCity, cityName, useCity } from '../model/city'
import { locateOnRequest } from '../model/whereabouts'

const BY_LOCATION = 'by location'
const CODES = [...CITIES.map(city => city.code), OTHER_CITY]

interface CitySheetProps {
  visible: boolean
  onClose: () => void
}

export function CitySheet(sheet: CitySheetProps) {
  const t = useT()
  const account = useAccount()
  const { city, isLocated } = useCity()
  const options: Option[] = [
    { value: BY_LOCATION, label: t('pharmacy.location.use'), hint: t('pharmacy.location.private') },
    ...CODES.map(value => ({
      value,
      label: cityName(value),
      hint: canReserveIn(value) ? t('pharmacy.city.reserves') : undefined,
    })),
  ]
  const handleChange = (value: string) =>
    value === BY_LOCATION ? locateOnRequest(account, { replacesChosenCity: true }) : trySaving(() => chooseCity(value))

  return (
    <OptionSheet
      title={t('pharmacy.city.title')}
      options={options}
      value={isLocated ? BY_LOCATION : city}
      onChange={handleChange}
      {...sheet}
    />
  )
}
