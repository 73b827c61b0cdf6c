import type { ExportedSettings } from '@sklyanka/core'
import { LANGUAGES, useLanguageChoice } from '@/shared/i18n'
import { getUser, updateProfile } from '@/shared/session'
import { getThemePreference, setThemePreference, THEME_PREFERENCES } from '@/shared/theme'

export function currentSettings(): ExportedSettings {
  const { displayName, city, expiryWarnDays } = getUser() ?? {}
  return {
    displayName,
    city,
    expiryWarnDays,
    language: useLanguageChoice.getState().choice,
    theme: getThemePreference(),
  }
}

export const differFromCurrent = (settings: ExportedSettings) =>
  Object.entries(settings).some(([name, value]) => value !== currentSettings()[name as keyof ExportedSettings])

export async function applySettings({ language, theme, ...profile }: ExportedSettings) {
  await updateProfile(profile)
  const choice = ([...LANGUAGES, 'system'] as const).find(known => known === language)
  if (choice) await useLanguageChoice.save({ choice })
  const preference = THEME_PREFERENCES.find(known => known === theme)
  if (preference) setThemePreference(preference)
}
