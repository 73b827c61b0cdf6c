import { MAX_DOSE_STEPS, MAX_NAME_LENGTH } from '@sklyanka/core'
import { union } from 'es-toolkit'
import { useFieldArray, useFormState, useWatch } from 'react-hook-form'
import { DoseAmountField, joinFacts } from '@/entities/dose'
import { useT } from '@/shared/i18n'
import { Button, FormDateField, FormSelectField, FormTextField, IconButton, Row, Stack, Text } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { Fold } from './Fold'

const FOLLOW_UP_MINUTES = [0, 10, 15, 30, 60]

interface MoreFoldProps {
  unit: string | undefined
}

export function MoreFold({ unit }: MoreFoldProps) {
  const t = useT()
  const { control } = useScheduleFields()
  const { errors } = useFormState({ control })
  const steps = useFieldArray({ control, name: 'steps' })
  const [note, remind, followUp, startDate] = useWatch({
    control,
    name: ['note', 'remind', 'followUpMinutes', 'startDate'],
  })
  const chosen = joinFacts(
    note.trim(),
    steps.fields.length > 0 && t('schedule.form.hasSteps'),
    remind && followUp > 0 && t('schedule.form.followUp'),
  )
  const followUps = union(FOLLOW_UP_MINUTES, [followUp]).map(minutes => ({
    value: minutes,
    label: minutes ? t('schedule.form.followUpAfter', { minutes }) : t('schedule.form.noFollowUp'),
  }))

  return (
    <Fold
      icon='tune-variant'
      title={t('schedule.form.more')}
      hint={chosen || t('schedule.form.moreHint')}
      hasError={Boolean(errors.steps)}
    >
      <FormTextField
        control={control}
        name='note'
        label={t('schedule.form.note')}
        hint={t('schedule.form.noteHint')}
        maxLength={MAX_NAME_LENGTH}
      />
      {remind && (
        <FormSelectField
          control={control}
          name='followUpMinutes'
          label={t('schedule.form.followUp')}
          hint={t('schedule.form.followUpHint')}
          options={followUps}
        />
      )}
      {steps.fields.map(({ id }, index) => {
        const title = t('schedule.form.step', { number: index + 1 })
        return (
          <Stack key={id} role='group' aria-label={title} gap='sm'>
            <Row justify='space-between'>
              <Text variant='strong'>{title}</Text>
              <IconButton
                icon='close'
                tone='grey'
                label={t('common.removeNamed', { name: title })}
                onPress={() => steps.remove(index)}
              />
            </Row>
            <FormDateField
              control={control}
              name={`steps.${index}.from`}
              label={t('schedule.form.stepFrom')}
              min={startDate}
            />
            <DoseAmountField
              control={control}
              name={`steps.${index}.dose`}
              label={t('schedule.form.stepDose')}
              unit={unit}
            />
          </Stack>
        )
      })}
      {steps.fields.length > 0 && (
        <Text variant='small' tone='secondary'>
          {t('schedule.form.stepHint')}
        </Text>
      )}
      <Button
        variant='tinted'
        icon='stairs'
        label={t('schedule.form.addStep')}
        disabled={steps.fields.length >= MAX_DOSE_STEPS}
        onPress={() => steps.append({ from: '', dose: '' }, { shouldFocus: false })}
      />
    </Fold>
  )
}
