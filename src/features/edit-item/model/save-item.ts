import {
  type CabinetItem,
  isSameUnit,
  type ItemFormValues,
  itemFormValuesOf,
  itemsFromForm,
  packKey,
  restatedAmountsOf,
} from '@sklyanka/core'
import { getChecks } from '@/entities/pack-check'
import { getItemVerdict, rememberVerdicts } from '@/entities/verdict'
import { scheduleEditChanges } from '@/features/manage-schedule'
import { logFailure } from '@/shared/events'
import { askNotificationPermission } from '@/shared/notifications'
import { commitChanges, getRecords, newId, type RecordChange } from '@/shared/records'

function changesOf(
  { id, source }: Pick<CabinetItem, 'id' | 'source'>,
  { item, sealed }: ReturnType<typeof itemsFromForm>,
): RecordChange[] {
  const drafts = sealed
    ? [
        { ...item, id },
        { ...sealed, id: newId() },
      ]
    : [{ ...item, id }]
  return drafts.map(draft => ({ kind: 'cabinet', save: { ...draft, source } }))
}

export async function addItem(id: string, source: CabinetItem['source'], values: ItemFormValues) {
  const typed = itemsFromForm(itemFormValuesOf({}), values)
  // The person has just read this pack's verdict, so the recall watch need not tell it again.
  const { answer, answeredAt } = getChecks().find(check => packKey(check) === packKey(typed.item)) ?? {}
  if (answer && answeredAt && !getItemVerdict(typed.item)) await rememberVerdicts([answer], answeredAt, { seen: true })
  await commitChanges(changesOf({ id, source }, typed))
  askNotificationPermission().catch(logFailure)
}

export async function changeItem(item: CabinetItem, before: ItemFormValues, after: ItemFormValues) {
  const hasNewUnit = !isSameUnit(before.unit, after.unit)
  // Editing a schedule stores its unanswered past doses, which thereby keep the name and unit they had.
  const rewordsDoses = hasNewUnit || before.name !== after.name || before.strength !== after.strength
  const scheduleChanges = await Promise.all(
    getRecords('schedules')
      .filter(({ itemId }) => rewordsDoses && itemId === item.id)
      .map(schedule =>
        scheduleEditChanges({ ...schedule, ...(hasNewUnit && restatedAmountsOf(schedule, after.doses)) }),
      ),
  )
  await commitChanges([...scheduleChanges.flat(), ...changesOf(item, itemsFromForm(before, after))])
}
