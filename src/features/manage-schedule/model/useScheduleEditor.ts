import { zodResolver } from '@hookform/resolvers/zod'
import { rememberedTagsOf, type Schedule, type ScheduleDraft } from '@sklyanka/core'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { usePassagesQuestion } from '@/entities/passage'
import { askAboutOverlaps } from '@/entities/schedule'
import { useToday } from '@/shared/clock'
import { t } from '@/shared/i18n'
import { type RecordChange, restoreRecord, useHousehold } from '@/shared/records'
import { showToast, trySaving, useDiscardGuard } from '@/shared/ui'
import { commitSchedule } from './changes'
import { type NewItem, type ScheduleEntry, scheduleFormSchema } from './form-schema'
import type { ScheduleFormValues } from './form-values'
import { openForm, prepareSave } from './prepare-save'

/** `stored` is absent for a new schedule, which starts with the `given` values. */
export function useScheduleEditor(stored: Schedule | undefined, given?: Partial<ScheduleFormValues>) {
  const household = useHousehold()
  const today = useToday()
  const [opened] = useState(() => openForm(household, stored, given))
  const form = useForm({ defaultValues: opened.values, resolver: zodResolver(scheduleFormSchema) })
  const leave = useDiscardGuard(form.formState.isDirty)
  const passages = usePassagesQuestion()

  const additionOf = (item: NewItem | undefined): RecordChange[] =>
    item ? [{ kind: 'cabinet', save: { ...item, ...rememberedTagsOf(item, household.getRecords('cabinet')) } }] : []

  async function saveEntry({ newItem }: ScheduleEntry) {
    const { shown } = opened
    if (shown && !(await trySaving(() => restoreRecord(household, 'schedules', shown.id)))) return undefined
    const prepared = await prepareSave(household, opened, form.getValues())
    if (!prepared) return undefined
    const { draft, item, changes } = prepared
    const acknowledgements = await askAboutOverlaps(household, draft, item, today)
    if (!acknowledgements || !(await passages.ask(item, draft.personId))) return undefined
    const write = async () =>
      commitSchedule(household, [...additionOf(newItem), ...(await changes()), ...acknowledgements])
    return (await trySaving(write)) ? draft : undefined
  }

  const saveThen = (onSaved: (saved: ScheduleDraft) => void) =>
    form.handleSubmit(
      async entry => {
        const saved = await saveEntry(entry)
        if (saved) onSaved(saved)
      },
      () => showToast(t('schedule.errors.fields'), { kind: 'error' }),
    )

  return { form, opened, saveThen, leave, sheet: passages.sheet }
}
