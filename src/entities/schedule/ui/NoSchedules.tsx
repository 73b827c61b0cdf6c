import { WhenLoaded } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useRecords } from '@/shared/records'
import { EmptyState } from '@/shared/ui'

/** The first step towards a schedule: a pack in the cabinet, and then the schedule itself. */
export function NoSchedules() {
  const t = useT()
  const hasItems = useRecords('cabinet').length > 0

  if (hasItems)
    return (
      <WhenLoaded>
        <EmptyState
          picture='reminder'
          title={t('schedule.empty.title')}
          hint={t('schedule.empty.hint')}
          action={{ label: t('schedule.create'), icon: 'plus', onPress: () => navigate('ScheduleEditor') }}
        />
      </WhenLoaded>
    )
  return (
    <WhenLoaded>
      <EmptyState
        picture='cabinet'
        title={t('schedule.emptyCabinet.title')}
        hint={t('schedule.emptyCabinet.hint')}
        action={{
          label: t('schedule.emptyCabinet.scan'),
          icon: 'barcode-scan',
          onPress: () => navigate('Scanner', { intent: 'add' }),
        }}
        secondaryAction={{
          label: t('schedule.emptyCabinet.type'),
          icon: 'pencil-outline',
          onPress: () => navigate('ItemEdit'),
        }}
      />
    </WhenLoaded>
  )
}
