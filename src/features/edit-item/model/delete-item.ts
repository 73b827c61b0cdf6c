import { type CabinetItem, itemName } from '@sklyanka/core'
import { endOrDeleteSchedulesOf } from '@/features/manage-schedule'
import { t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { confirm, showToast, trySaving } from '@/shared/ui'
import { rememberCountingOf } from './former-packs'

/** Asks first, and says whether the item is gone. */
export async function askAndDeleteItem(household: Household, item: CabinetItem): Promise<boolean> {
  const scheduleChanges = await endOrDeleteSchedulesOf(household, item.id)
  if (!scheduleChanges) return false
  const question = {
    title: t('cabinet.item.deleteQuestion', { name: itemName(item) }),
    message: t('cabinet.item.deleteText'),
  }
  // The question about its schedules, where there was one, stands for this one.
  if (!scheduleChanges.length && !(await confirm({ ...question, destructive: true }))) return false

  rememberCountingOf(household, item)
  const isDeleted = await trySaving(() =>
    household.commitChanges([...scheduleChanges, { kind: 'cabinet', delete: item.id }]),
  )
  if (isDeleted) showToast(t('common.deleted'))
  return isDeleted
}
