import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { makeStyles } from '@/shared/theme'

interface HeroCardProps extends ViewProps {
  /** Runs from edge to edge across the top, as a `Gradient` does for a verdict. */
  banner?: ReactNode
}

export function HeroCard({ banner, style, children, ...rest }: HeroCardProps) {
  const styles = useStyles()
  return (
    <View style={[styles.card, style]} {...rest}>
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      {children ? <View style={styles.body}>{children}</View> : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, shadows, spacing }) => ({
  card: { borderRadius: radius.hero, backgroundColor: colors.card, boxShadow: shadows.hero },
  banner: { overflow: 'hidden', borderTopLeftRadius: radius.hero, borderTopRightRadius: radius.hero },
  body: { gap: spacing.sm, padding: 20 },
}))
