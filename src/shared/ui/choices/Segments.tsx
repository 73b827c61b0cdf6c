import { chunk, sumBy } from 'es-toolkit'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { makeStyles, spacing } from '@/shared/theme'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { Row } from '../layout/Stack'
import type { ChoiceProps, Option, OptionValue } from './option'

const LETTER_WIDTH = 8
const SIDE_ROOM = 14

/** One strip of equal segments. Long labels share it by their lengths, or fold it into even rows. */
export function Segments<Value extends OptionValue>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles()
  const screen = useWindowDimensions()
  const [measuredWidth, setMeasuredWidth] = useState(0)
  const width = measuredWidth || screen.width - 2 * spacing.gutter
  const roomFor = (option: Option<Value>) => option.label.length * LETTER_WIDTH * screen.fontScale + SIDE_ROOM
  const fitsEqually = (row: Option<Value>[]) => row.every(option => roomFor(option) <= width / row.length)
  const rows =
    options
      .map((_, index) => chunk(options, Math.ceil(options.length / (index + 1))))
      .find(layout => layout.every(row => sumBy(row, roomFor) <= width)) ?? chunk(options, 1)
  return (
    <View
      role='radiogroup'
      aria-label={label}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={styles.group}
    >
      {rows.map((row, index) => (
        <Row key={index} gap='none' align='stretch'>
          {row.map(option => (
            <Touchable
              key={option.value}
              role='radio'
              aria-checked={option.value === value}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, fitsEqually(row) && styles.equal, option.value === value && styles.chosen]}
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
  group: { borderRadius: radius.card, backgroundColor: colors.subtle },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.subtle,
  },
  equal: { flexBasis: 0 },
  chosen: { backgroundColor: tones.green.fill },
}))
