import {
  AutostartGuide,
  NamesSwitch,
  PhoneSettingRows,
  ReminderBanner,
  ReminderReach,
  RingingSwitches,
  useReminderHealth,
} from '@/features/reminders'
import { useT } from '@/shared/i18n'
import { LoadingState, Screen, SectionTitle } from '@/shared/ui'

export function ReminderSettingsScreen() {
  const t = useT()
  const { permission, problem } = useReminderHealth()
  return (
    <Screen>
      <ReminderBanner />
      {permission ? (
        <>
          <ReminderReach />
          <RingingSwitches />
          <NamesSwitch />
          <SectionTitle title={t('reminders.screen.phone')} />
          {permission.maker && <AutostartGuide maker={permission.maker} />}
          <PhoneSettingRows permission={permission} />
        </>
      ) : (
        !problem && <LoadingState />
      )}
    </Screen>
  )
}
