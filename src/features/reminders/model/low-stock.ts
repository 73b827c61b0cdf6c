import { type CabinetItem, stockCrossings } from '@sklyanka/core'
import { difference, isEqual } from 'es-toolkit'
import { oneAtATime } from '@/shared/events'
import { format, t } from '@/shared/i18n'
import { type Notice, notifier, showNotice } from '@/shared/notifications'
import { getRecords, getStock } from '@/shared/records'
import { getUser } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'
import { sourcesReady } from './sources'
import { asLines, medicineName } from './word-doses'

const useSupply = createPersistedStore<{ enoughIds: string[] }>('supply', { enoughIds: [] }, { perUser: true })

const noticeIdOf = (itemId: string) => `low-stock/${itemId}`

function lowStockNotice(fallen: readonly CabinetItem[]): Notice | undefined {
  const remainingOf = ({ id }: CabinetItem) => getStock().get(id) ?? 0
  const line = (item: CabinetItem) =>
    t('reminders.stock.left', { name: medicineName(item), amount: format.amount(remainingOf(item), item.unit) })
  return (
    fallen[0] && {
      id: noticeIdOf(fallen[0].id),
      title: t(fallen.some(remainingOf) ? 'reminders.stock.low' : 'reminders.stock.out'),
      body: asLines(fallen.map(line)),
      screen: 'Cabinet',
      params: { filter: 'low' },
    }
  )
}

async function look() {
  await useSupply.ready()
  await sourcesReady()
  const hadEnough = useSupply.getState().enoughIds
  const { fallen, enoughIds } = stockCrossings(getRecords('cabinet'), getStock(), hadEnough)
  if (!getUser() || isEqual(enoughIds, hadEnough)) return

  const notice = lowStockNotice(fallen)
  await Promise.all([
    useSupply.save({ enoughIds }),
    notice && showNotice(notice),
    notifier.dismiss(...difference(enoughIds, hadEnough).map(noticeIdOf)),
  ])
}

/** Sends one notice each time an item falls to its threshold, and takes it down if the item is refilled. */
export const watchStock = oneAtATime(look)
