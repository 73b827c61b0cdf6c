import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, type Tone } from '@/shared/theme'
import { Icon, type IconName } from '../basics/Icon'
import { IconCircle } from '../basics/IconCircle'
import { Touchable } from '../basics/Touchable'
import { useLargeText } from '../basics/useLargeText'
import { RowLabel } from './RowLabel'

export interface MenuRowProps {
  title: string
  hint?: string
  icon?: IconName
  /** Colours the icon; red colours the title too. */
  tone?: Tone
  onPress?: () => void
  /** A badge, or a button on a row that has no `onPress`. */
  trailing?: ReactNode
  /** Up and down are for a row that unfolds. */
  chevron?: 'right' | 'up' | 'down' | false
  ruled?: boolean
  disabled?: boolean
}

export function MenuRow({
  title,
  hint,
  icon,
  tone,
  onPress,
  trailing,
  chevron = 'right',
  ruled = true,
  disabled,
}: MenuRowProps) {
  const styles = useStyles()
  const isLargeText = useLargeText()
  const rowStyle = [styles.row, ruled && styles.ruled]
  const content = (
    <>
      <View style={[styles.line, isLargeText && styles.tight]}>
        {icon && !isLargeText && <IconCircle icon={icon} tone={tone} />}
        <RowLabel title={title} hint={hint} tone={tone === 'red' ? tone : 'text'} />
        {trailing && !isLargeText ? <View style={styles.beside}>{trailing}</View> : null}
        {onPress && chevron && <Icon name={`chevron-${chevron}`} tone='secondary' />}
      </View>
      {isLargeText && trailing}
    </>
  )
  if (!onPress) return <View style={rowStyle}>{content}</View>
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  row: { justifyContent: 'center', gap: spacing.sm, minHeight: sizes.largeButton, paddingVertical: 10 },
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tight: { gap: 0, marginRight: -6 },
  beside: { maxWidth: '45%' },
}))
