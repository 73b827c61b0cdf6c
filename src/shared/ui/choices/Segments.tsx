import { chunk } from 'es-toolkit'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { makeStyles, spacing } from '@/shared/theme'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { Row } from '../layout/Stack'
import type { ChoiceProps, OptionValue } from './option'

const LETTER_WIDTH = 8

/** Equal segments. Where the longest label would not fit, they fold into even rows. */
export function Segments<Value extends OptionValue>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles()
  const screen = useWindowDimensions()
  const [measuredWidth, setMeasuredWidth] = useState(0)
  const width = measuredWidth || screen.width - 2 * spacing.gutter
  const longest = Math.max(1, ...options.map(option => option.label.length))
  const neededWidth = longest * LETTER_WIDTH * screen.fontScale + spacing.md
  const rowCount = Math.ceil(options.length / Math.max(1, Math.floor(width / neededWidth)))
  return (
    <View
      role='radiogroup'
      aria-label={label}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={styles.group}
    >
      {chunk(options, Math.ceil(options.length / rowCount) || 1).map((row, index) => (
        <Row key={index} align='stretch'>
          {row.map(option => (
            <Touchable
              key={option.value}
              role='radio'
              aria-checked={option.value === value}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, option.value === value && styles.chosen]}
            >
              <Text variant='label' centered tone={option.value === value ? 'onFill' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, sizes, tones }) => ({
  group: { gap: spacing.sm },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    padding: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  chosen: { borderColor: tones.green.fill, backgroundColor: tones.green.fill },
}))
