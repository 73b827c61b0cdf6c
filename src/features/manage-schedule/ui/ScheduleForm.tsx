import type { Schedule } from '@sklyanka/core'
import { FormProvider } from 'react-hook-form'
import { InstructionPassages } from '@/entities/passage'
import { useT } from '@/shared/i18n'
import { AlertCard, Button, Disclaimer, FormScreen, FormSwitchRow, Stack } from '@/shared/ui'
import { useScheduleEditor } from '../model/useScheduleEditor'
import { DaysFold } from './DaysFold'
import { DurationFold } from './DurationFold'
import { MedicineFields } from './MedicineFields'
import { MoreFold } from './MoreFold'
import { PlanSummary } from './PlanSummary'
import { ScheduleActions } from './ScheduleActions'
import { TimesFields } from './TimesFields'

interface ScheduleFormProps {
  /** Absent for a new one. */
  schedule: Schedule | undefined
  itemId: string | undefined
}

export function ScheduleForm({ schedule, itemId }: ScheduleFormProps) {
  const t = useT()
  const { form, item, unit, isDeleted, isItemBlocked, personId, draftOf, save, leave, sheet } = useScheduleEditor(
    schedule,
    itemId,
  )
  const isUnderWay = Boolean(schedule)

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={<Button size='large' label={t('common.save')} loading={form.formState.isSubmitting} onPress={save} />}
      >
        {isDeleted && <AlertCard announce tone='amber' message={t('deleted.meanwhile')} />}
        {schedule?.state === 'paused' && (
          <AlertCard
            tone='amber'
            icon='pause-circle-outline'
            title={t('schedule.phase.paused')}
            message={t('schedule.pausedHint')}
          />
        )}
        <MedicineFields item={item} isBlocked={isItemBlocked} />
        <TimesFields unit={unit} />
        <Stack gap='sm'>
          <FormSwitchRow control={form.control} name='remind' icon='bell-outline' label={t('schedule.form.remind')} />
          <Stack gap='none'>
            <DaysFold />
            <DurationFold isUnderWay={isUnderWay} />
            <MoreFold unit={unit} />
          </Stack>
          {item && !isItemBlocked && <PlanSummary item={item} isUnderWay={isUnderWay} draftOf={draftOf} />}
        </Stack>
        {item && <InstructionPassages medicine={item} personId={personId || undefined} />}
        {schedule && <ScheduleActions schedule={schedule} onDeleted={leave} />}
        <Disclaimer />
      </FormScreen>
      {sheet}
    </FormProvider>
  )
}
