import { type CabinetItem, itemName, sparePacksOf } from '@sklyanka/core'
import { rememberCountingOf } from '@/entities/cabinet-item'
import { briefName } from '@/entities/dose'
import { getCabinetState, moveSchedules, spareInWords } from '@/entities/schedule'
import { t } from '@/shared/i18n'
import { type Household, removeRecord, restoreRecord } from '@/shared/records'
import { choose, confirm, showToast, trySaving } from '@/shared/ui'
import { unfinishedSchedulesOf } from './treatment-question'

/** The item's schedules that have doses left, and a pack that they could go on with. */
function successionOf(household: Household, item: CabinetItem) {
  const schedules = unfinishedSchedulesOf(household, item.id)
  const [spare] = schedules.length > 0 ? sparePacksOf(item, getCabinetState(household)) : []
  return { schedules, spare }
}

/** What is to become of the item's schedules. Undefined when the person backs out. */
async function askAboutDeleting(household: Household, item: CabinetItem, spare: CabinetItem | undefined) {
  const count = household.getRecords('schedules').filter(({ itemId }) => itemId === item.id).length
  const endings = (['delete', 'end'] as const).map(value => ({
    value,
    label: t(`schedule.withItem.${value}`),
    destructive: true,
  }))
  if (spare)
    return choose({
      title: t('schedule.withItem.spareTitle'),
      message: `${spareInWords(household, spare)} ${t('schedule.withItem.otherwise')}`,
      choices: [{ value: 'move', label: t('schedule.withItem.move') }, ...endings],
    })
  if (count > 0)
    return choose({
      title: t('schedule.withItem.title'),
      message: t('schedule.withItem.message', { count, name: briefName(item) }),
      choices: endings,
    })
  const title = t('cabinet.item.deleteQuestion', { name: itemName(item) })
  return (await confirm({ title, message: t('cabinet.item.deleteText'), destructive: true })) ? 'end' : undefined
}

/** Asks first, and says whether the item is gone. */
export async function askAndDeleteItem(household: Household, item: CabinetItem): Promise<boolean> {
  const { schedules, spare } = successionOf(household, item)
  const answer = await askAboutDeleting(household, item, spare)
  if (!answer) return false
  rememberCountingOf(household, item)
  const successor = answer === 'move' && spare

  const isDeleted = await trySaving(async () => {
    if (successor) await moveSchedules(household, schedules, successor.id)
    await removeRecord(household, 'cabinet', item.id, answer === 'delete')
  })
  async function undo() {
    await restoreRecord(household, 'cabinet', item.id)
    if (successor) await moveSchedules(household, schedules, item.id)
  }
  if (isDeleted) showToast(t('common.deleted'), { onUndo: undo })
  return isDeleted
}
