import { Platform } from 'react-native'
import { useT } from '@/shared/i18n'
import type { NotifierPermission, PhoneSetting } from '@/shared/notifications'
import { Button, type IconName, MenuRow, Stack } from '@/shared/ui'
import { changePhoneSetting } from '../model/health'

const isLikeAndroid = Platform.OS !== 'ios'

/** A setting that is off always has a row. */
const ROWS: { setting: PhoneSetting; icon: IconName; shownWhenOn?: boolean }[] = [
  { setting: 'notifications', icon: 'bell-outline', shownWhenOn: true },
  { setting: 'doseChannel', icon: 'pill' },
  { setting: 'noticeChannel', icon: 'alert-octagon-outline' },
  { setting: 'sound', icon: 'volume-off' },
  { setting: 'exactAlarms', icon: 'alarm', shownWhenOn: isLikeAndroid },
  { setting: 'doNotDisturb', icon: 'minus-circle-outline', shownWhenOn: isLikeAndroid },
  { setting: 'battery', icon: 'battery-outline', shownWhenOn: isLikeAndroid },
]

interface PhoneSettingRowsProps {
  permission: NotifierPermission
  /** Leaves out what needs no change. */
  onlyOff?: boolean
}

export function PhoneSettingRows({ permission, onlyOff }: PhoneSettingRowsProps) {
  const t = useT()
  const action = t('reminders.screen.change')
  return (
    <Stack gap='none'>
      {ROWS.map(({ setting, icon, shownWhenOn }) => {
        const isOn = permission[setting]
        if (isOn && (onlyOff || !shownWhenOn)) return null
        const name = t(`reminders.settings.${setting}.title`)
        return (
          <MenuRow
            key={setting}
            icon={icon}
            tone={isOn ? 'green' : 'amber'}
            title={name}
            hint={isOn ? t('reminders.screen.inOrder') : t(`reminders.settings.${setting}.off`)}
            trailing={
              !isOn && (
                <Button
                  variant='text'
                  label={action}
                  aria-label={`${action}: ${name}`}
                  onPress={() => changePhoneSetting(setting)}
                />
              )
            }
          />
        )
      })}
      {!onlyOff && (
        <MenuRow
          icon='cog-outline'
          tone='grey'
          ruled={false}
          title={t('reminders.screen.system')}
          hint={t('reminders.screen.systemHint')}
          onPress={() => changePhoneSetting('sound')}
        />
      )}
    </Stack>
  )
}
