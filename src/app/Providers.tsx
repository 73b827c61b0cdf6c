import type { ReactNode } from 'react'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { makeStyles, useTheme } from '@/shared/theme'

interface ProvidersProps {
  children: ReactNode
}

export function Providers({ children }: ProvidersProps) {
  const styles = useStyles()
  const { isDark } = useTheme()
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = makeStyles(({ colors }) => ({ root: { flex: 1, backgroundColor: colors.background } }))
