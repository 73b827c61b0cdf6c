import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, spacing } from '@/shared/theme'
import { Footer } from './Footer'
import { useBottomInset } from './useBottomInset'

export interface FrameProps {
  /** Pinned above the scrolling content: a search field, filters, tabs. */
  top?: ReactNode
  /** Pinned below it: the main button, the disclaimer. */
  footer?: ReactNode
  /** For a route with no navigation header, which must clear the status bar itself. */
  headerless?: boolean
  /** False lets rows run from edge to edge. */
  padded?: boolean
}

export function useContentStyle({ footer, padded = true }: FrameProps): ViewStyle {
  const inset = useBottomInset()
  const edge = padded ? spacing.gutter : 0
  return {
    flexGrow: 1,
    gap: edge,
    paddingTop: edge,
    paddingHorizontal: edge,
    paddingBottom: edge + (footer ? 0 : inset),
  }
}

export function ScreenFrame({ top, footer, headerless, children }: FrameProps & { children: ReactNode }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.screen, headerless && { paddingTop: insets.top }]}>
      {top ? <View style={styles.top}>{top}</View> : null}
      <View style={styles.body}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  body: { flex: 1 },
}))
