import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native'
import { makeStyles, useTheme } from '@/shared/theme'
import { Icon, Text, Touchable } from '@/shared/ui'

interface PhotoSlotProps {
  label: string
  isBusy: boolean
  isWrong: boolean
  onPress: () => void
  style: StyleProp<ViewStyle>
}

export function PhotoSlot({ label, isBusy, isWrong, onPress, style }: PhotoSlotProps) {
  const styles = useStyles()
  const { tones } = useTheme()
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.slot, isWrong && styles.wrong, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tones.green.text} />
      ) : (
        <Icon name='camera-plus-outline' tone='green' size={28} />
      )}
      <Text variant='label' tone='green' centered maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing, tones }) => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.control,
    borderColor: colors.fieldBorder,
  },
  wrong: { borderColor: tones.red.text },
}))
