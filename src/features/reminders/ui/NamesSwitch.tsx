import { useT } from '@/shared/i18n'
import { chooseMedicineNames, useMedicineNames } from '@/shared/notifications'
import { SwitchRow, trySaving } from '@/shared/ui'

export function NamesSwitch() {
  const t = useT()
  return (
    <SwitchRow
      icon='cellphone-lock'
      label={t('reminders.names.label')}
      hint={t('reminders.names.hint')}
      value={useMedicineNames() === 'shown'}
      onChange={isShown => trySaving(() => chooseMedicineNames(isShown ? 'shown' : 'hidden'))}
    />
  )
}
