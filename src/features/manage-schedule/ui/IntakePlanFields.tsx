import { MEALS } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useController } from 'react-hook-form'
import { useT } from '@/shared/i18n'
import { Chip, FormSwitchRow, Row, Stack } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { AmountFields } from './AmountFields'
import { DaysFold } from './DaysFold'
import { DurationFold } from './DurationFold'
import { MoreFold } from './MoreFold'
import { TaperFields } from './TaperFields'
import { TimesFields } from './TimesFields'

/** How a medicine is taken: all of a schedule but its medicine and its person. */
export function IntakePlanFields() {
  const t = useT()
  const { control } = useScheduleFields()
  const { field } = useController({ control, name: 'meal' })
  return (
    <>
      <AmountFields />
      <TaperFields />
      <TimesFields />
      <Row wrap role='group' aria-label={t('schedule.form.meal')}>
        {MEALS.map(meal => (
          <Chip
            key={meal}
            label={upperFirst(t(`schedule.meals.${meal}`))}
            selected={field.value === meal}
            onPress={() => field.onChange(field.value === meal ? '' : meal)}
          />
        ))}
      </Row>
      <Stack gap='sm'>
        <FormSwitchRow control={control} name='remind' icon='bell-outline' label={t('schedule.form.remind')} />
        <Stack gap='none'>
          <DaysFold />
          <DurationFold />
          <MoreFold />
        </Stack>
      </Stack>
    </>
  )
}
