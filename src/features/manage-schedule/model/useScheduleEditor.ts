import { zodResolver } from '@hookform/resolvers/zod'
import {
  type CabinetItem,
  type CourseLength,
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
import { usePassagesQuestion } from '@/entities/passage'
import { askAboutOverlaps } from '@/features/warn-overlap'
import { currentMoment, useToday } from '@/shared/clock'
import { t } from '@/shared/i18n'
import {
  changesBy,
  type Household,
  newId,
  type RecordChange,
  restoreRecord,
  useHousehold,
  useRecord,
} from '@/shared/records'
import { showToast, trySaving, useDiscardGuard } from '@/shared/ui'
import { commitSchedule } from './changes'
import { type ScheduleEntry, scheduleFormSchema } from './form-schema'
import { formValuesOf } from './form-values'
import { ruleOfEdit } from './save-schedule'
import { askAboutTiming } from './timing'

const recentDoseIndex = (household: Household) => indexDoses(household.getRecentDoses(), currentMoment().zone)

/** `stored` is absent for a new schedule, and for one that another phone deletes meanwhile. */
export function useScheduleEditor(stored: Schedule | undefined, firstItemId: string | undefined) {
  const household = useHousehold()
  const today = useToday()
  const [opened] = useState(() => {
    const length: CourseLength = stored
      ? lengthLeftOf(stored, recentDoseIndex(household), currentMoment())
      : { kind: 'ongoing' }
    const item = household.getRecord('cabinet', stored?.itemId ?? firstItemId)
    const values = formValuesOf({ ...stored, itemId: item?.id, unit: stored?.unit ?? item?.unit }, length, today)
    return { newId: newId(), shown: stored, plan: scheduleFormSchema.safeParse(values).data?.plan, length, values }
  })
  const form = useForm({ defaultValues: opened.values, resolver: zodResolver(scheduleFormSchema) })
  const leave = useDiscardGuard(form.formState.isDirty)
  const passages = usePassagesQuestion()

  const [itemId, unit, personId] = useWatch({ control: form.control, name: ['itemId', 'unit', 'personId'] })
  const item = useRecord('cabinet', itemId)
  const current = () => household.getRecord('schedules', opened.shown?.id)

  function isBlocked(pack: CabinetItem | undefined) {
    const schedule = current()
    const carriesOn = schedule && schedule.itemId === pack?.id && schedulePhaseOn(schedule, today) !== 'finished'
    return Boolean(pack && !carriesOn && expiryStateOf(pack, today) === 'expired')
  }

  /** Undefined where the entry makes a new schedule. */
  function editOf({ plan, length }: ScheduleEntry) {
    const [schedule, shown] = [current(), opened.shown]
    if (!schedule || !shown) return undefined
    // A dose may fall due while the editor is open, so a count that nobody touched is worked out again.
    const changedLength = isEqual(length, opened.length) ? undefined : length
    return { schedule, rule: ruleOfEdit(household, { shown, before: opened.plan, after: plan, length: changedLength }) }
  }

  function draftOf(entry: ScheduleEntry): ScheduleDraft {
    const edit = editOf(entry)
    if (!edit) return startSchedule(opened.newId, entry.plan, entry.length, currentMoment())
    return edit.rule.preview({ schedule: edit.schedule, doses: household.getRecentDoses() }, currentMoment())
  }

  async function changesOf(entry: ScheduleEntry): Promise<RecordChange[]> {
    const edit = editOf(entry)
    return edit ? changesBy(household, edit.rule.apply, edit.schedule) : [{ kind: 'schedules', save: draftOf(entry) }]
  }

  const refuse = (message: string) => showToast(message, { kind: 'error' })

  async function saveEntry(entry: ScheduleEntry) {
    const { shown } = opened
    if (shown && !(await trySaving(() => restoreRecord(household, 'schedules', shown.id)))) return
    const pack = household.getRecord('cabinet', entry.plan.itemId)
    if (!pack) return refuse(t('schedule.errors.item'))
    if (isBlocked(pack)) return refuse(t('schedule.errors.expired'))
    const draft = draftOf(entry)
    if (!nextSlotOf(draft, recentDoseIndex(household), startOf(draft))) return refuse(t('schedule.errors.noDoses'))
    if (!(await askAboutTiming(household, current(), draft, today))) return
    const acknowledgements = await askAboutOverlaps(household, draft, today)
    if (!acknowledgements || !(await passages.ask(pack, draft.personId))) return
    if (!(await trySaving(async () => commitSchedule(household, [...(await changesOf(entry)), ...acknowledgements]))))
      return
    showToast(t('schedule.saved'))
    leave()
  }

  const save = form.handleSubmit(saveEntry, () => refuse(t('schedule.errors.fields')))
  const isDeleted = Boolean(opened.shown && !stored)
  return {
    form,
    item,
    unit: unit || undefined,
    isDeleted,
    isItemBlocked: isBlocked(item),
    personId,
    draftOf,
    save,
    leave,
    sheet: passages.sheet,
  }
}

/** The moment from which a draft asks for doses. */
export const startOf = ({ effectiveFrom }: ScheduleDraft) => ({
  ...currentMoment(),
  ...(effectiveFrom && { now: Date.parse(effectiveFrom) }),
})
