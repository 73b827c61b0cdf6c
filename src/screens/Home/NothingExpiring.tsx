import { useStandings } from '@/entities/cabinet-item'
import { useT } from '@/shared/i18n'
import { useUser } from '@/shared/session'
import { Icon, Row, Text } from '@/shared/ui'

/** The expiring count when it is zero. Any other count has an alert card. */
export function NothingExpiring() {
  const t = useT()
  const standings = useStandings()
  const days = useUser()?.expiryWarnDays
  const has = (state: string) => standings.some(({ expiry }) => expiry === state)
  if (has('expiring') || !has('good')) return null
  return (
    <Row>
      <Icon name='calendar-check-outline' size={20} tone='green' />
      <Text variant='small' tone='secondary'>
        {t('home.nothingExpiring', { days })}
      </Text>
    </Row>
  )
}
