import { MAX_PHASES } from '@sklyanka/core'
import { useWatch } from 'react-hook-form'
import { DoseAmountField } from '@/entities/dose'
import { useT } from '@/shared/i18n'
import { Button, Card, IconButton, Row, Stack, Text } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { CountField } from './CountField'
import { FieldGrid } from './FieldGrid'

/** How long the dose above lasts, and the phases that follow it. Those that are over cannot change. */
export function TaperFields() {
  const t = useT()
  const { control, fill } = useScheduleFields()
  const [taper, unit] = useWatch({ control, name: ['taper', 'unit'] })
  const { isOn, past, days, daysDone, daysBefore, later } = taper
  if (!isOn) return null
  const reached = 1 + (past?.phases?.length ?? 0)

  function handleRemove(index: number) {
    const left = later.filter((_, position) => position !== index)
    fill('taper', { ...taper, later: left, isOn: left.length > 0 || Boolean(past) })
  }

  const startHint = daysBefore > 0 ? t('schedule.form.fromNextDose') : undefined
  return (
    <Card>
      <Stack gap='sm'>
        <Text variant='strong'>{t('schedule.form.phaseNow', { number: reached })}</Text>
        <CountField
          name='taper.days'
          label={t('schedule.form.daysAtThisDose')}
          hint={daysDone > 0 ? t('schedule.form.done', { number: daysDone }) : startHint}
        />
        {later.map((_, index) => {
          const title = t('schedule.form.phase', { number: reached + index + 1 })
          return (
            <Stack key={`${index} of ${later.length}`} role='group' aria-label={title} gap='none'>
              <Row justify='space-between'>
                <Text variant='strong'>{title}</Text>
                <IconButton
                  icon='close'
                  tone='grey'
                  label={t('common.removeNamed', { name: title })}
                  onPress={() => handleRemove(index)}
                />
              </Row>
              <FieldGrid>
                <DoseAmountField
                  isNarrow
                  control={control}
                  name={`taper.later.${index}.dose`}
                  label={t('schedule.form.phaseDose')}
                  unit={unit}
                />
                <CountField name={`taper.later.${index}.days`} label={t('schedule.form.phaseDays')} />
              </FieldGrid>
            </Stack>
          )
        })}
        <Text variant='small' tone='secondary'>
          {t('schedule.form.phasesHint')}
        </Text>
        <Button
          variant='tinted'
          icon='plus'
          label={t('schedule.form.addPhase')}
          disabled={reached + later.length >= MAX_PHASES}
          onPress={() => fill('taper.later', [...later, { dose: '', days: later.at(-1)?.days ?? days }])}
        />
      </Stack>
    </Card>
  )
}
