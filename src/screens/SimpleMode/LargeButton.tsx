import { makeStyles } from '@/shared/theme'
import { type Action, Icon, Text, Touchable } from '@/shared/ui'

interface LargeButtonProps extends Action {
  disabled: boolean
}

export function LargeButton({ label, disabled, onPress }: LargeButtonProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name='check-bold' tone='onFill' size={40} />
      <Text variant='poster' tone='onFill'>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = makeStyles(({ radius, spacing, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: 96,
    padding: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: tones.green.fill,
  },
}))
