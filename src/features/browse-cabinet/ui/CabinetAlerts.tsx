import { itemName, matchesCabinetFilter } from '@sklyanka/core'
import { uniq } from 'es-toolkit'
import { useItemStates } from '@/entities/cabinet-item'
import { shorten, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useUser } from '@/shared/session'
import { MenuRow, RowGroup } from '@/shared/ui'

const ALERTS = [
  { filter: 'expired', tone: 'red', icon: 'calendar-remove' },
  { filter: 'expiring', tone: 'amber', icon: 'calendar-clock' },
  { filter: 'low', tone: 'amber', icon: 'package-variant' },
] as const
const LONGEST_HINT = 60

/** A row each for the expired, the expiring and the low, leading to that filter. Draws nothing when all is well. */
export function CabinetAlerts() {
  const t = useT()
  const itemStates = useItemStates()
  const days = useUser()?.expiryWarnDays

  const alerts = ALERTS.map(alert => ({
    ...alert,
    names: itemStates
      .filter(itemState => matchesCabinetFilter(itemState, alert.filter))
      .map(({ item }) => itemName(item)),
  })).filter(({ names }) => names.length > 0)
  if (alerts.length === 0) return null

  return (
    <RowGroup>
      {alerts.map(({ filter, names, ...look }) => (
        <MenuRow
          key={filter}
          {...look}
          title={t(`cabinet.alerts.${filter}`, { count: names.length, days })}
          hint={shorten(uniq(names).join(', '), LONGEST_HINT)}
          onPress={() => navigate('Cabinet', { filter })}
        />
      ))}
    </RowGroup>
  )
}
