import { type CabinetItem, itemName } from '@sklyanka/core'
import { briefName } from '@/entities/dose'
import { t } from '@/shared/i18n'
import { type Household, removeRecord, restoreRecord } from '@/shared/records'
import { choose, confirm, showToast, trySaving } from '@/shared/ui'
import { rememberCountingOf } from './former-packs'

/** What is to become of the item's schedules. Undefined when the person backs out. */
async function askAboutDeleting(household: Household, item: CabinetItem) {
  const count = household.getRecords('schedules').filter(({ itemId }) => itemId === item.id).length
  if (count > 0)
    return choose({
      title: t('schedule.withItem.title'),
      message: t('schedule.withItem.message', { count, name: briefName(item) }),
      choices: [
        { value: 'delete', label: t('schedule.withItem.delete'), destructive: true },
        { value: 'end', label: t('schedule.withItem.end'), destructive: true },
      ],
    })
  const title = t('cabinet.item.deleteQuestion', { name: itemName(item) })
  return (await confirm({ title, message: t('cabinet.item.deleteText'), destructive: true })) ? 'end' : undefined
}

/** Asks first, and says whether the item is gone. */
export async function askAndDeleteItem(household: Household, item: CabinetItem): Promise<boolean> {
  const answer = await askAboutDeleting(household, item)
  if (!answer) return false
  rememberCountingOf(household, item)
  const isDeleted = await trySaving(() => removeRecord(household, 'cabinet', item.id, answer === 'delete'))
  if (isDeleted) showToast(t('common.deleted'), { onUndo: () => restoreRecord(household, 'cabinet', item.id) })
  return isDeleted
}
