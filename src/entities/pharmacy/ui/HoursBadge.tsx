import { openStateAt, type Pharmacy } from '@sklyanka/core'
import { weekdayName } from '@/entities/schedule'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useTheme } from '@/shared/theme'
import { Badge } from '@/shared/ui'

const CLOSING_SOON_MINUTES = 60

interface HoursBadgeProps {
  pharmacy: Pharmacy
}

export function HoursBadge({ pharmacy }: HoursBadgeProps) {
  const t = useT()
  const { tints } = useTheme()
  const door = openStateAt(pharmacy, useMoment().now)

  if (door.state === 'unknown') return <Badge slim variant='tinted' tone='grey' label={t('pharmacy.hours.unknown')} />
  if (door.state === 'closed') {
    const { opensAt: time, opensInDays, opensOn } = door
    const near = [t('pharmacy.hours.opensToday', { time }), t('pharmacy.hours.opensTomorrow', { time })][opensInDays]
    const label = near ?? t('pharmacy.hours.opensLater', { day: weekdayName(opensOn, 'full'), time })
    return <Badge slim variant='tinted' tone='red' label={label} />
  }
  if (door.state === 'always' || pharmacy.is24h)
    return <Badge slim variant='tinted' swatch={tints.purple} label={t('pharmacy.hours.always')} />

  const isClosing = door.minutesLeft <= CLOSING_SOON_MINUTES
  const label = t(isClosing ? 'pharmacy.hours.closing' : 'pharmacy.hours.open', { time: door.closesAt })
  return <Badge slim variant='tinted' tone={isClosing ? 'amber' : 'green'} label={label} />
}
