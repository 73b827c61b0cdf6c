import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native'
import { ScreenFrame, useContentStyle, type FrameProps } from './ScreenFrame'

interface ScreenLayoutProps extends FrameProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** False for content that fills the screen or scrolls by itself, such as a map. */
  scroll?: boolean
  children: ReactNode
}

export function Screen({ scroll = true, refreshControl, children, ...frame }: ScreenLayoutProps) {
  const contentStyle = useContentStyle(frame)
  return (
    <ScreenFrame {...frame}>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps='handled'
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={contentStyle}
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixed, frame.padded !== false && contentStyle]}>{children}</View>
      )}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({ fixed: { flex: 1 } })
