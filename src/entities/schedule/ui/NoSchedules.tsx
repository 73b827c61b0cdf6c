import { WhenLoaded } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useRecords } from '@/shared/records'
import { type Action, EmptyState } from '@/shared/ui'

/** The way to a first schedule: for a pack in the cabinet, or for a medicine that is not there yet. */
export function NoSchedules() {
  const t = useT()
  const canEdit = useCanEdit()
  const hasItems = useRecords('cabinet').length > 0
  const setUp: Action = {
    label: t('schedule.quick.start'),
    icon: 'clipboard-plus-outline',
    onPress: () => navigate('QuickSetUp'),
  }
  const create: Action = { label: t('schedule.create'), icon: 'plus', onPress: () => navigate('ScheduleEditor') }
  const scan: Action = {
    label: t('schedule.empty.scan'),
    icon: 'barcode-scan',
    onPress: () => navigate('Scanner', { intent: 'add' }),
  }
  return (
    <WhenLoaded>
      <EmptyState
        picture='reminder'
        title={t('schedule.empty.title')}
        hint={t('schedule.empty.hint')}
        {...(canEdit && { action: hasItems ? create : setUp, secondaryAction: hasItems ? setUp : scan })}
      />
    </WhenLoaded>
  )
}
