import { TINTS, type Tint } from '@sklyanka/core'
import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { radius, sizes, useTheme } from '@/shared/theme'
import { Icon } from '../basics/Icon'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { Row, Stack } from '../layout/Stack'

interface TintPickerProps {
  value: Tint
  onChange: (tint: Tint) => void
}

export function TintPicker({ value, onChange }: TintPickerProps) {
  const t = useT()
  const { tints } = useTheme()
  return (
    <Stack gap='sm'>
      <Text variant='label' tone='secondary'>
        {t('common.colour')}
      </Text>
      <Row wrap role='radiogroup' aria-label={t('common.colour')}>
        {TINTS.map(tint => (
          <Touchable
            key={tint}
            role='radio'
            aria-label={t(`common.tints.${tint}`)}
            aria-checked={tint === value}
            onPress={() => onChange(tint)}
            style={[styles.swatch, { backgroundColor: tints[tint].fill }]}
          >
            {tint === value && <Icon name='check' tone='onFill' />}
          </Touchable>
        ))}
      </Row>
    </Stack>
  )
}

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
})
