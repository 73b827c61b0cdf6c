import { type Face, FACE_COLOURS, FACE_SHAPES, type FaceColour } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useT } from '@/shared/i18n'
import { faceColours, makeStyles } from '@/shared/theme'
import { FaceTile } from '../basics/FaceTile'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { Row, Stack } from '../layout/Stack'
import type { ChoiceProps } from './option'

interface FacePickerProps {
  value: Face
  onChange: (face: Face) => void
}

export function FacePicker({ value, onChange }: FacePickerProps) {
  const t = useT()
  const styles = useStyles()
  const colours = FACE_COLOURS.map(colour => ({ value: colour, label: t(`face.colours.${colour}`) }))
  const renderColour = (colour: FaceColour) => (
    <View
      style={[styles.colour, { backgroundColor: faceColours[colour].fill, borderColor: faceColours[colour].edge }]}
    />
  )
  return (
    <Stack>
      <Samples
        label={t('face.shape')}
        options={FACE_SHAPES.map(shape => ({ value: shape, label: t(`face.shapes.${shape}`) }))}
        value={value.shape}
        onChange={shape => onChange({ ...value, shape })}
        renderSample={shape => <FaceTile {...value} shape={shape} size={40} />}
      />
      <Samples
        label={t('face.colour')}
        options={colours}
        value={value.colour}
        onChange={colour => onChange({ ...value, colour })}
        renderSample={renderColour}
      />
      <Samples
        label={t(value.shape === 'capsule' ? 'face.secondHalf' : 'face.accent')}
        options={colours}
        value={value.accent}
        onChange={accent => onChange({ ...value, accent })}
        renderSample={renderColour}
      />
    </Stack>
  )
}

interface SamplesProps<Value extends string> extends ChoiceProps<Value> {
  renderSample: (value: Value) => ReactNode
}

function Samples<Value extends string>({ label, options, value, onChange, renderSample }: SamplesProps<Value>) {
  const styles = useStyles()
  return (
    <Stack gap='xs'>
      <Text variant='label' tone='secondary'>
        {label}
      </Text>
      <Row wrap gap='none' role='radiogroup' aria-label={label}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            <View style={[styles.frame, option.value === value && styles.chosen]}>{renderSample(option.value)}</View>
          </Touchable>
        ))}
      </Row>
    </Stack>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { width: '16.66%', alignItems: 'center' },
  frame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.text },
  colour: { width: 34, height: 34, borderRadius: radius.round, borderWidth: 1 },
}))
