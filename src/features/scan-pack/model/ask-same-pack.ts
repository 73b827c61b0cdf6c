import type { PackInHand } from '@sklyanka/core'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { choose, trySaving } from '@/shared/ui'
import { completeItem, type PackAtHome } from './pack-at-home'

export const wordPackAtHome = ({ item, remaining }: PackAtHome) =>
  t(item.source === 'order' ? 'scan.same.fromOrder' : 'scan.same.atHome', {
    amount: format.amount(remaining, item.unit),
  })

/** Undefined if the person backs out. The same pack gives its item the batch and expiry. */
export async function askIfSamePack(household: Household, atHome: PackAtHome, pack: PackInHand) {
  const reply = await choose({
    title: t('scan.same.question'),
    message: wordPackAtHome(atHome),
    choices: (['same', 'another'] as const).map(value => ({ value, label: t(`scan.same.${value}`) })),
  })
  if (reply === 'same') await trySaving(() => completeItem(household, atHome.item, pack))
  return reply
}
