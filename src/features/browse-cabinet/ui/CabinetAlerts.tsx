import { itemName, matchesCabinetFilter } from '@sklyanka/core'
import { uniq } from 'es-toolkit'
import { useStandings } from '@/entities/cabinet-item'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useUser } from '@/shared/session'
import { AlertCard, Stack, Text } from '@/shared/ui'

const ALERTS = [
  { filter: 'expired', tone: 'red', icon: 'calendar-remove' },
  { filter: 'expiring', tone: 'amber', icon: 'calendar-clock' },
  { filter: 'low', tone: 'amber', icon: 'package-variant' },
] as const

/** A card each for the expired, the expiring and the low, leading to that filter. Draws nothing when all is well. */
export function CabinetAlerts() {
  const t = useT()
  const navigation = useAppNavigation()
  const standings = useStandings()
  const days = useUser()?.expiryWarnDays

  const cards = ALERTS.flatMap(({ filter, ...look }) => {
    const names = standings.filter(standing => matchesCabinetFilter(standing, filter)).map(({ item }) => itemName(item))
    if (!names.length) return []
    return (
      <AlertCard
        key={filter}
        {...look}
        title={t(`cabinet.alerts.${filter}`, { count: names.length, days })}
        onPress={() => navigation.navigate('Cabinet', { filter })}
      >
        <Text variant='small' numberOfLines={1}>
          {uniq(names).join(', ')}
        </Text>
      </AlertCard>
    )
  })
  return cards.length ? <Stack gap='sm'>{cards}</Stack> : null
}
