import { StyleSheet, View } from 'react-native'
import { radius, spacing, useTheme, type Swatch, type Tone } from '@/shared/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface BadgeProps {
  label: string
  tone?: Tone
  swatch?: Swatch
  icon?: IconName
  variant?: 'solid' | 'tinted'
  /** Keeps a name that someone typed to one line. */
  brief?: boolean
  /** No taller than a line of text. */
  slim?: boolean
}

export function Badge({ label, tone = 'green', swatch, icon, variant = 'solid', brief, slim }: BadgeProps) {
  const { colors, tones } = useTheme()
  const { text, fill, tint } = swatch ?? tones[tone]
  const [color, backgroundColor] = variant === 'solid' ? [colors.onFill, fill] : [text, tint]
  return (
    <View style={[styles.badge, slim && styles.slim, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant='caption' numberOfLines={brief ? 1 : undefined} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  slim: { paddingVertical: 2 },
  label: { fontWeight: '500' },
})
