import { type CabinetItem, itemName, packKey, type PackWarning, verdictNews, warningOf } from '@sklyanka/core'
import { changeCheck, isPackOnScreen, nameOfCheck, type PackCheck } from '@/entities/pack-check'
import { changeItemVerdict, getItemVerdict, wordNews } from '@/entities/verdict'
import { logFailure } from '@/shared/events'
import { showNotice } from '@/shared/notifications'
import type { Account } from '@/shared/session'
import { watchedPacksOf } from './watched-packs'

function tellOfItem(account: Account, item: CabinetItem, news: PackWarning | 'lifted') {
  const notice = { id: `recall/${packKey(item)}`, ...wordNews(news, itemName(item), item.batch) }
  const holder = account.households.find(household => household.getRecord('cabinet', item.id))
  return showNotice({ ...notice, householdId: holder?.id, screen: 'ItemEdit', params: { itemId: item.id } })
}

async function tellOfCheck(account: Account, check: PackCheck, news: PackWarning | 'lifted') {
  await changeCheck(account, check.id, { unread: news !== 'lifted' }).catch(logFailure)
  if (news === 'lifted' || !account.isOpen) return
  const notice = { id: `check/${check.id}`, ...wordNews(news, nameOfCheck(check), check.batch) }
  await showNotice({ ...notice, screen: 'CheckResult', params: { checkId: check.id } })
}

/** Notifies each change of warning once, unless the pack is on the screen. */
export async function tellNews(account: Account) {
  for (const pack of watchedPacksOf(account)) {
    const known = getItemVerdict(account, pack)
    const news = known && verdictNews(known)
    if (!news || !account.isOpen) continue
    // A letter becomes a question again only when someone takes their reply back.
    const isOwnDoing = news === 'unknown_product' && !!known.told
    // Shown before it is marked as told: if the app dies in between, the same id replaces it rather than adds to it.
    if (!isOwnDoing && !isPackOnScreen(account, pack))
      await ('askedAt' in pack ? tellOfCheck(account, pack, news) : tellOfItem(account, pack, news))
    await changeItemVerdict(account, pack, latest => ({ ...latest, told: warningOf(known) })).catch(logFailure)
  }
}
