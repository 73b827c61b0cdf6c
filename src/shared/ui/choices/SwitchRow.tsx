import { Pressable, Switch } from 'react-native'
import { useTheme } from '@/shared/theme'
import type { IconName } from '../basics/Icon'
import { IconCircle } from '../basics/IconCircle'
import { useLargeText } from '../basics/useLargeText'
import { RowLabel } from '../layout/RowLabel'
import { Row, Stack } from '../layout/Stack'
import { toggleStyles, type ToggleProps } from './toggle'

export interface SwitchRowProps extends ToggleProps {
  icon?: IconName
}

/** The platform's switch. Its label toggles it too, which makes the whole row the target. */
export function SwitchRow({ label, hint, icon, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme()
  const isLargeText = useLargeText()
  return (
    <Row gap='md'>
      <Stack grow>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={toggleStyles.row}
        >
          {icon && !isLargeText && <IconCircle icon={icon} />}
          <RowLabel title={label} hint={hint} />
        </Pressable>
      </Stack>
      <Stack>
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.fieldBorder, true: colors.brand }}
        />
      </Stack>
    </Row>
  )
}
