import { makeStyles } from '@/shared/theme'
import { FaceTile } from '../basics/FaceTile'
import { Icon } from '../basics/Icon'
import { Touchable } from '../basics/Touchable'
import { useLargeText } from '../basics/useLargeText'
import { RowLabel } from '../layout/RowLabel'
import { Stack } from '../layout/Stack'
import type { ChoiceProps, Option, OptionValue } from './option'

interface ChoiceCardProps extends Omit<Option, 'value'> {
  selected: boolean
  onPress: () => void
  /** False in a long list, where outlines would be noise. */
  outlined?: boolean
}

export function ChoiceCard({ label, hint, icon, face, disabled, selected, onPress, outlined = true }: ChoiceCardProps) {
  const styles = useStyles()
  const isLargeText = useLargeText()
  const tone = selected ? 'green' : 'secondary'
  return (
    <Touchable
      role='radio'
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, outlined && styles.outlined, selected && styles.chosen]}
    >
      {icon && !isLargeText && <Icon name={icon} tone={tone} />}
      {face && !isLargeText && <FaceTile {...face} size={40} />}
      <RowLabel title={label} hint={hint} />
      <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} tone={tone} />
    </Touchable>
  )
}

export function ChoiceCards<Value extends OptionValue>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Stack role='radiogroup' aria-label={label} gap='sm'>
      {options.map(option => (
        <ChoiceCard
          key={option.value}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  )
}

const useStyles = makeStyles(({ colors, radius, sizes, tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.field,
    padding: 12,
    borderRadius: radius.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  chosen: { borderColor: colors.brand, backgroundColor: tones.green.tint },
}))
