import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { useMemo } from 'react'
import { ReminderSetup } from '@/features/reminders'
import { useSimpleMode } from '@/features/simple-mode'
import { navigationRef, resumeNavigation } from '@/shared/navigation'
import { useTheme } from '@/shared/theme'
import { Coverable, LargeTypeContext, UiHosts } from '@/shared/ui'
import { RootStack } from './RootStack'

function ToastsAndDialogs() {
  return (
    <LargeTypeContext value={!!useSimpleMode()}>
      <UiHosts />
    </LargeTypeContext>
  )
}

export function Navigation() {
  const { colors, tones, isDark } = useTheme()
  const theme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: tones.green.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: tones.red.fill,
      },
    }),
    [colors, tones, isDark],
  )
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={resumeNavigation}>
      <BottomSheetModalProvider>
        <Coverable>
          <RootStack />
        </Coverable>
        <ReminderSetup />
      </BottomSheetModalProvider>
      <ToastsAndDialogs />
    </NavigationContainer>
  )
}
