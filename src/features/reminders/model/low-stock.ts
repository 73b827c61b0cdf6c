import { type CabinetItem, stockCrossings } from '@sklyanka/core'
import { difference, isEqual } from 'es-toolkit'
import { oneAtATime } from '@/shared/events'
import { format, t } from '@/shared/i18n'
import { type Notice, notifier, showNotice } from '@/shared/notifications'
import { type Household, householdState, perHousehold } from '@/shared/records'
import { medicineName } from './word-doses'
import { listOfMedicines } from './word-notices'

const supplyOf = householdState<{ enoughIds: string[] }>('supply', { enoughIds: [] })

const noticeIdOf = (itemId: string) => `low-stock/${itemId}`

function lowStockNotice(household: Household, fallen: readonly CabinetItem[]): Notice | undefined {
  const remainingOf = ({ id }: CabinetItem) => household.getStock().get(id) ?? 0
  const line = (item: CabinetItem) =>
    t('reminders.stock.left', { name: medicineName(item), amount: format.amount(remainingOf(item), item.unit) })
  return (
    fallen[0] && {
      id: noticeIdOf(fallen[0].id),
      ...listOfMedicines(t(fallen.some(remainingOf) ? 'reminders.stock.low' : 'reminders.stock.out'), fallen.map(line)),
      householdId: household.id,
      screen: 'Cabinet',
      params: { filter: 'low' },
    }
  )
}

async function look(household: Household) {
  const hadEnough = supplyOf(household).getState().enoughIds
  const { fallen, enoughIds } = stockCrossings(household.getRecords('cabinet'), household.getStock(), hadEnough)
  if (!household.isOpen || isEqual(enoughIds, hadEnough)) return

  const notice = lowStockNotice(household, fallen)
  await Promise.all([
    supplyOf(household).save({ enoughIds }),
    notice && showNotice(notice),
    notifier.dismiss(...difference(enoughIds, hadEnough).map(noticeIdOf)),
  ])
}

const watcherOf = perHousehold(household => oneAtATime(() => look(household)))

/** Sends one notice each time an item falls to its threshold, and takes it down if the item is refilled. */
export const watchStock = (household: Household) => watcherOf(household)()
