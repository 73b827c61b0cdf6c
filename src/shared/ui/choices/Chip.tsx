import { StyleSheet, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { sizes, spacing, useTheme, type Swatch, type Tone } from '@/shared/theme'
import { Icon, type IconName } from '../basics/Icon'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'

interface ChipProps {
  label: string
  /** The full name behind a short label, such as a weekday's. */
  'aria-label'?: string
  icon?: IconName
  tone?: Tone
  swatch?: Swatch
  /** Given, true or false, the chip is a toggle and is solid while on. */
  selected?: boolean
  /** What a toggle is to screen readers: one of many, or the only one of its group. */
  role?: 'checkbox' | 'radio'
  disabled?: boolean
  onPress?: () => void
  onRemove?: () => void
}

export function Chip({
  label,
  icon,
  tone = 'green',
  swatch,
  selected,
  role = 'checkbox',
  onPress,
  onRemove,
  ...rest
}: ChipProps) {
  const t = useT()
  const { colors, tones } = useTheme()
  const { text, fill, tint } = swatch ?? tones[tone]
  const color = selected ? colors.onFill : text
  const bodyStyle = [styles.part, styles.body, onRemove && styles.beforeRemove]
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant='strong' numberOfLines={2} maxFontSizeMultiplier={1.5} style={{ color }}>
        {label}
      </Text>
    </>
  )
  return (
    <View style={[styles.chip, { backgroundColor: selected ? fill : tint }]}>
      {onPress ? (
        <Touchable
          role={selected === undefined ? 'button' : role}
          aria-checked={selected}
          onPress={() => onPress()}
          style={bodyStyle}
          {...rest}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {onRemove && (
        <Touchable aria-label={t('common.removeNamed', { name: label })} onPress={() => onRemove()} style={styles.part}>
          <Icon name='close' size={18} color={color} />
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%', borderRadius: sizes.target / 2 },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
  },
  body: { flexShrink: 1, gap: 6, paddingHorizontal: 14, paddingVertical: spacing.xs },
  beforeRemove: { paddingRight: 0 },
})
