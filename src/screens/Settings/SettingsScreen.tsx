import { EXPIRY_WARNING_CHOICES } from '@sklyanka/core'
import { CityRow } from '@/entities/city'
import { LeaveAccountRows } from '@/features/leave-account'
import { useReminderHealth } from '@/features/reminders'
import { PrintConsentRow } from '@/features/scan-pack'
import { type LanguageChoice, LANGUAGES, useLanguageChoice, useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { updateProfile, useUser } from '@/shared/session'
import { setThemePreference, THEME_PREFERENCES, useThemePreference } from '@/shared/theme'
import { MenuRow, Screen, SectionTitle, Stack, Text, trySaving } from '@/shared/ui'
import { ChoiceRow } from './ChoiceRow'
import { SimpleModeRow } from './SimpleModeRow'

const LANGUAGE_CHOICES: LanguageChoice[] = ['system', ...LANGUAGES]

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const t = useT()
  const user = useUser()
  const reminders = useReminderHealth()
  const language = useLanguageChoice(state => state.choice)
  const theme = useThemePreference()
  return (
    <Screen>
      <Stack gap='none'>
        <MenuRow
          icon={reminders.needsAttention ? 'bell-alert-outline' : 'bell-outline'}
          tone={reminders.needsAttention ? 'amber' : 'green'}
          title={t('settings.notifications')}
          hint={reminders.summary}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        {user && (
          <ChoiceRow
            icon='calendar-alert-outline'
            label={t('settings.expiryWarning')}
            options={EXPIRY_WARNING_CHOICES.map(count => ({ value: count, label: t('settings.daysAhead', { count }) }))}
            value={user.expiryWarnDays}
            onChange={expiryWarnDays => trySaving(() => updateProfile({ expiryWarnDays }))}
          />
        )}
        {user && <SimpleModeRow />}
        <CityRow />
        <ChoiceRow
          icon='translate'
          label={t('settings.language')}
          options={LANGUAGE_CHOICES.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={choice => trySaving(() => useLanguageChoice.save({ choice }))}
        />
        <ChoiceRow
          icon='theme-light-dark'
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={setThemePreference}
        />
      </Stack>
      <PrintConsentRow />
      {user && (
        <Stack gap='xs'>
          <SectionTitle title={t('settings.account')} />
          <Text tone='secondary'>{user.authId}</Text>
          <LeaveAccountRows />
        </Stack>
      )}
    </Screen>
  )
}
