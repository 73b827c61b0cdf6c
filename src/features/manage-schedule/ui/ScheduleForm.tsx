import { type Schedule, summariseCourse } from '@sklyanka/core'
import { FormProvider, useWatch } from 'react-hook-form'
import { useDoseIndex } from '@/entities/dose'
import { InstructionPassages } from '@/entities/passage'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useHousehold, useRecord } from '@/shared/records'
import { AlertCard, Button, Disclaimer, FormScreen, showToast } from '@/shared/ui'
import { isPackBlocked } from '../model/prepare-save'
import { useScheduleEditor } from '../model/useScheduleEditor'
import { IntakePlanFields } from './IntakePlanFields'
import { MedicineFields } from './MedicineFields'
import { PlanSummary } from './PlanSummary'
import { ScheduleActions } from './ScheduleActions'
import { StatusAlert } from './StatusAlert'

interface ScheduleFormProps {
  /** Absent for a new one, and for one that another phone deletes meanwhile. */
  schedule: Schedule | undefined
  itemId: string | undefined
}

export function ScheduleForm({ schedule, itemId = '' }: ScheduleFormProps) {
  const t = useT()
  const household = useHousehold()
  const { form, opened, saveThen, leave, sheet } = useScheduleEditor(schedule, { itemId })
  const [chosenId, personId] = useWatch({ control: form.control, name: ['itemId', 'personId'] })
  const item = useRecord('cabinet', chosenId)
  const isBlocked = Boolean(item && isPackBlocked(household, opened, item))
  const [index, moment] = [useDoseIndex(), useMoment()]
  const status = schedule && summariseCourse(schedule, index, moment).status

  const handleSave = saveThen(() => {
    showToast(t('schedule.saved'))
    leave()
  })

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <Button size='large' label={t('common.save')} loading={form.formState.isSubmitting} onPress={handleSave} />
        }
      >
        {opened.shown && !schedule && <AlertCard announce tone='amber' message={t('deleted.meanwhile')} />}
        {schedule && <StatusAlert status={status} isEnded={schedule.state === 'ended'} />}
        <MedicineFields item={item} isBlocked={isBlocked} opened={opened} />
        <IntakePlanFields />
        {!isBlocked && <PlanSummary opened={opened} />}
        {item && <InstructionPassages medicine={item} personId={personId || undefined} />}
        {schedule && <ScheduleActions schedule={schedule} status={status} onDeleted={leave} />}
        <Disclaimer />
      </FormScreen>
      {sheet}
    </FormProvider>
  )
}
