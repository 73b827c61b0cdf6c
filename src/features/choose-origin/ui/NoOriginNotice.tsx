import { canReserveIn } from '@sklyanka/core'
import { useCity, useWhereabouts } from '@/entities/city'
import { useT } from '@/shared/i18n'
import { AlertCard } from '@/shared/ui'

interface NoOriginNoticeProps {
  onChooseOrigin: () => void
}

/** Says why no pharmacy can be called near: the position is unknown, or the person is in another city. */
export function NoOriginNotice({ onChooseOrigin }: NoOriginNoticeProps) {
  const t = useT()
  const { city } = useCity()
  const { origin, status, isRefused } = useWhereabouts()
  if (city && !canReserveIn(city))
    return <AlertCard tone='grey' title={t('pharmacy.city.moscowOnly')} message={t('pharmacy.city.mapOfMoscow')} />
  if (origin || !(isRefused || status === 'failed')) return null
  return (
    <AlertCard
      tone='blue'
      icon='map-marker-off-outline'
      title={t(isRefused ? 'pharmacy.location.off' : 'pharmacy.location.failed')}
      message={t('pharmacy.origin.instead')}
      onPress={onChooseOrigin}
    />
  )
}
