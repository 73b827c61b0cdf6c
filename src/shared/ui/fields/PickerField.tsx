import { StyleSheet, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { Icon, type IconName } from '../basics/Icon'
import { IconButton } from '../basics/IconButton'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { FieldBox, FloatingLabel, type FieldProps } from './FieldBox'

export interface PickerBaseProps extends FieldProps {
  disabled?: boolean
  /** Makes the value optional: a cross appears while there is one. */
  onClear?: () => void
}

interface PickerFieldProps extends PickerBaseProps {
  /** The chosen value in words. */
  text: string | undefined
  icon?: IconName
  onPress: () => void
}

/** A field's box that opens a sheet in place of the keyboard. */
export function PickerField({
  label,
  error,
  hint,
  text,
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
}: PickerFieldProps) {
  const t = useT()
  const canClear = onClear && Boolean(text) && !disabled
  return (
    <FieldBox error={error} hint={hint}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        accessibilityHint={error ?? hint}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.opener}
      >
        <View style={styles.words}>
          <FloatingLabel label={label} raised={Boolean(text)} tone={error ? 'red' : 'secondary'} />
          <Text numberOfLines={3} style={styles.value}>
            {text || ' '}
          </Text>
        </View>
        {!canClear && <Icon name={icon} size={22} tone='secondary' />}
      </Touchable>
      {canClear && (
        <IconButton
          icon='close'
          tone='grey'
          label={t('common.clearNamed', { name: label })}
          onPress={() => onClear()}
        />
      )}
    </FieldBox>
  )
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 12 },
  words: { flex: 1 },
  value: { marginTop: -1, paddingBottom: 5 },
})
