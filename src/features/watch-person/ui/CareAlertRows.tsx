import { useEveryone } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { MenuRow, RowGroup } from '@/shared/ui'
import { useMyAlerts, wordDelay } from '../model/alerts'

export function CareAlertRows() {
  const t = useT()
  const alerts = useMyAlerts()
  const [, ...others] = useEveryone()
  // An alert outlasts its person's deletion, which can be undone, and must still be within reach.
  const deleted = alerts.filter(({ personId }) => others.every(({ id }) => id !== personId))
  const people = [...others, ...deleted.map(({ personId }) => ({ id: personId, label: t('people.former') }))]
  if (people.length === 0) return null

  return (
    <RowGroup title={t('sharing.care.section')}>
      {people.map(({ id, label }) => {
        const alert = alerts.find(({ personId }) => personId === id)
        return (
          <MenuRow
            key={id}
            icon={alert ? 'message-alert-outline' : 'message-off-outline'}
            tone={alert ? 'green' : 'grey'}
            title={label}
            hint={alert ? t('sharing.care.on', { delay: wordDelay(alert.delayMinutes) }) : t('sharing.care.off')}
            onPress={() => navigate('CareAlert', { personId: id })}
          />
        )
      })}
    </RowGroup>
  )
}
