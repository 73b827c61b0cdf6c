import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { shorten } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { useLargeText } from '../basics/useLargeText'

const LONGEST_SUFFIX = 48

interface CompactRowProps extends ViewProps {
  /** A `FaceTile`. Under large text it goes above the words. */
  leading?: ReactNode
  title: string
  /** Follows the title in a quieter colour, or drops under it whole: a strength. */
  suffix?: string
  /** Beside the title, or under it where they do not fit. */
  badges?: ReactNode
  /** A control of its own, such as a `TickRing`. */
  trailing?: ReactNode
  /** At full width under the row: a warning, a button. */
  footer?: ReactNode
  onPress: () => void
}

/** A ruled row for a long list of medicines or doses. Its children are the lines under the title. */
export function CompactRow({
  leading,
  title,
  suffix,
  badges,
  trailing,
  footer,
  onPress,
  children,
  style,
  ...rest
}: CompactRowProps) {
  const styles = useStyles()
  const isStacked = useLargeText()
  return (
    <View style={[styles.ruled, style]} {...rest}>
      <View style={styles.line}>
        <Touchable onPress={() => onPress()} style={[styles.opener, !isStacked && styles.line]}>
          {leading}
          <View style={!isStacked && styles.words}>
            <View style={[styles.heading, isStacked && styles.largeHeading]}>
              <Text variant='strong' numberOfLines={3}>
                {title}
              </Text>
              {suffix ? (
                <Text variant='small' tone='secondary'>
                  {shorten(suffix, LONGEST_SUFFIX)}
                </Text>
              ) : null}
              <View style={styles.beforeBadges} />
              {badges}
            </View>
            {children}
          </View>
        </Touchable>
        {trailing ? <View style={isStacked && !!leading && styles.cornered}>{trailing}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 12 },
  opener: { flex: 1, rowGap: spacing.xs, minHeight: sizes.largeButton, paddingVertical: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  largeHeading: { columnGap: spacing.sm },
  beforeBadges: { flexGrow: 1 },
  words: { flex: 1 },
  cornered: { position: 'absolute', top: spacing.sm, right: 0 },
  footer: { gap: spacing.sm, paddingBottom: 10 },
}))
