import { isMeasure, MAX_NOTE_LENGTH, type ReadingFormValues, type ReadingType } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useController, type UseFormReturn } from 'react-hook-form'
import { Platform } from 'react-native'
import { wallClockOf } from '@/entities/dose'
import { measureInWords } from '@/entities/reading'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { Chip, DateField, FormTextField, Row, TimeField } from '@/shared/ui'

const SYMPTOMS = [
  'cough',
  'runnyNose',
  'soreThroat',
  'headache',
  'nausea',
  'vomiting',
  'diarrhoea',
  'rash',
  'dizziness',
] as const
/** Each has digits and a slash. */
const PRESSURE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'

interface FieldsProps {
  form: UseFormReturn<ReadingFormValues>
  type: ReadingType
}

export function ResultFields({
  form: { control, getValues, setValue },
  type,
  autoFocus,
}: FieldsProps & { autoFocus: boolean }) {
  const t = useT()

  if (isMeasure(type)) {
    const figures = { control, autoFocus, name: 'figures', label: measureInWords(type), maxLength: 24 } as const
    if (type !== 'pressure') return <FormTextField {...figures} inputMode='decimal' />
    return (
      <>
        <FormTextField {...figures} keyboardType={PRESSURE_KEYBOARD} hint={t('diary.form.pressureHint')} />
        <FormTextField control={control} name='pulse' inputMode='numeric' maxLength={4} label={t('diary.form.pulse')} />
      </>
    )
  }

  function addSymptom(symptom: string) {
    const typed = getValues('text').trim()
    setValue('text', typed ? `${typed}, ${symptom}` : upperFirst(symptom), { shouldDirty: true, shouldValidate: true })
  }
  return (
    <>
      <FormTextField
        multiline
        control={control}
        name='text'
        autoFocus={autoFocus && type === 'note'}
        maxLength={MAX_NOTE_LENGTH}
        label={t(`diary.types.${type}`)}
      />
      {type === 'symptom' && (
        <Row wrap>
          {SYMPTOMS.map(key => t(`diary.symptoms.${key}`)).map(symptom => (
            <Chip key={symptom} icon='plus' label={symptom} onPress={() => addSymptom(symptom)} />
          ))}
        </Row>
      )}
    </>
  )
}

export function CommentField({ form: { control }, type }: FieldsProps) {
  const t = useT()
  if (!isMeasure(type)) return null
  return (
    <FormTextField
      multiline
      control={control}
      name='text'
      maxLength={MAX_NOTE_LENGTH}
      label={t('diary.form.comment')}
    />
  )
}

export function ClockFields({ form: { control } }: Pick<FieldsProps, 'form'>) {
  const t = useT()
  const now = wallClockOf(useMoment().now)
  const { field, fieldState } = useController({ control, name: 'clock' })
  const clock = field.value ?? now
  return (
    <>
      <DateField
        label={t('diary.form.day')}
        max={now.day}
        value={clock.day}
        onChange={day => field.onChange({ ...clock, day })}
      />
      <TimeField
        label={t('diary.form.time')}
        value={clock.time}
        error={fieldState.error?.message}
        onChange={time => field.onChange({ ...clock, time })}
      />
    </>
  )
}
