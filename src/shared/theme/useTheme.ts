import { useColorScheme } from 'react-native'
import { createPersistedStore } from '@/shared/storage'
import { darkTheme, lightTheme, type Theme } from './themes'

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const
export type ThemePreference = (typeof THEME_PREFERENCES)[number]

const useThemeStore = createPersistedStore<{ preference: ThemePreference }>('theme', { preference: 'system' })

export const useThemePreference = () => useThemeStore(state => state.preference)
export const getThemePreference = () => useThemeStore.getState().preference
export const setThemePreference = (preference: ThemePreference) => useThemeStore.setState({ preference })

export function useTheme(): Theme {
  const preference = useThemePreference()
  const systemScheme = useColorScheme()
  return (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme
}
