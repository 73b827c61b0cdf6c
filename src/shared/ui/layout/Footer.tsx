import { View, type ViewProps } from 'react-native'
import { makeStyles } from '@/shared/theme'
import { useBottomInset } from './useBottomInset'

const PADDING = 12

/** A ruled strip pinned under a screen's content, clear of the home bar. */
export function Footer({ style, ...rest }: ViewProps) {
  const styles = useStyles()
  return <View style={[styles.footer, { paddingBottom: useBottomInset() + PADDING }, style]} {...rest} />
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: PADDING,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}))
