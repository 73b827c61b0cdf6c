import { zodResolver } from '@hookform/resolvers/zod'
import {
  type CourseLength,
  editedSchedule,
  editSchedule,
  expiryStateOf,
  indexDoses,
  lengthLeftOf,
  nextSlotOf,
  type Schedule,
  type ScheduleDraft,
  schedulePhaseOn,
  startSchedule,
} from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { askAboutOverlaps } from '@/features/warn-overlap'
import { currentMoment, useToday } from '@/shared/clock'
import { t } from '@/shared/i18n'
import { changesBy, type Household, newId, type RecordChange, useHousehold, useRecord } from '@/shared/records'
import { showToast, trySaving, useDiscardGuard } from '@/shared/ui'
import { commitSchedule } from './changes'
import { type ScheduleEntry, scheduleFormSchema } from './form-schema'
import { formValuesOf } from './form-values'
import { askAboutTiming } from './timing'

const recentDoseIndex = (household: Household) => indexDoses(household.getRecentDoses(), currentMoment().zone)

/** `stored` is absent for a new schedule, and for one that another phone deletes meanwhile, which is saved as new. */
export function useScheduleEditor(stored: Schedule | undefined, firstItemId: string | undefined) {
  const household = useHousehold()
  const today = useToday()
  const [opened] = useState(() => {
    const length: CourseLength = stored
      ? lengthLeftOf(stored, recentDoseIndex(household), currentMoment())
      : { kind: 'ongoing' }
    const itemId = household.getRecord('cabinet', stored?.itemId ?? firstItemId)?.id
    return { newId: newId(), length, values: formValuesOf({ ...stored, itemId }, length, today) }
  })
  const form = useForm({ defaultValues: opened.values, resolver: zodResolver(scheduleFormSchema) })
  const leave = useDiscardGuard(form.formState.isDirty)

  const item = useRecord('cabinet', useWatch({ control: form.control, name: 'itemId' }))
  const carriesOn = stored && stored.itemId === item?.id && schedulePhaseOn(stored, today) !== 'finished'
  const isItemBlocked = Boolean(item && !carriesOn && expiryStateOf(item, today) === 'expired')

  // A dose may fall due while the editor is open, so a count that nobody touched is worked out again.
  const changedLength = (length: CourseLength) => (isEqual(length, opened.length) ? undefined : length)

  const draftOf = ({ plan, length }: ScheduleEntry): ScheduleDraft =>
    stored
      ? editedSchedule(
          { schedule: stored, doses: household.getRecentDoses() },
          plan,
          changedLength(length),
          currentMoment(),
        )
      : startSchedule(opened.newId, plan, length, currentMoment())

  const changesOf = async (entry: ScheduleEntry): Promise<RecordChange[]> =>
    stored
      ? changesBy(
          household,
          (context, moment) => editSchedule(context, entry.plan, changedLength(entry.length), moment),
          stored,
        )
      : [{ kind: 'schedules', save: draftOf(entry) }]

  const refuse = (message: string) => showToast(message, { kind: 'error' })

  async function saveEntry(entry: ScheduleEntry) {
    if (!item) return refuse(t('schedule.errors.item'))
    if (isItemBlocked) return refuse(t('schedule.errors.expired'))
    const draft = draftOf(entry)
    if (!nextSlotOf(draft, recentDoseIndex(household), startOf(draft))) return refuse(t('schedule.errors.noDoses'))
    if (!(await askAboutTiming(household, stored, draft, today))) return
    const acknowledgements = await askAboutOverlaps(household, draft, today)
    if (!acknowledgements) return
    if (!(await trySaving(async () => commitSchedule(household, [...(await changesOf(entry)), ...acknowledgements]))))
      return
    showToast(t('schedule.saved'))
    leave()
  }

  const save = form.handleSubmit(saveEntry, () => refuse(t('schedule.errors.fields')))
  return { form, item, isItemBlocked, draftOf, save, leave }
}

/** The moment from which a draft asks for doses. */
export const startOf = ({ effectiveFrom }: ScheduleDraft) => ({
  ...currentMoment(),
  ...(effectiveFrom && { now: Date.parse(effectiveFrom) }),
})
