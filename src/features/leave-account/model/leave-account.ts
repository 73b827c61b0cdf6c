import { printedGtin } from '@sklyanka/core'
import { delay, sumBy } from 'es-toolkit'
import { getChecks, nameOfCheck } from '@/entities/pack-check'
import { getUnsentPhotos, sendPhotosNow } from '@/entities/photo'
import { namePack } from '@/entities/verdict'
import { isOnline } from '@/shared/api'
import { t } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import type { Household } from '@/shared/records'
import { type Account, deleteAccount, endLogin, getUser, isLoginLapsed, syncProfile } from '@/shared/session'
import { choose, confirm, showToast, trySaving } from '@/shared/ui'

/** On a slow connection the person is asked, rather than kept waiting for every photo. */
const PHOTO_WAIT_MS = 30_000
const CHECKS_NAMED = 3

async function sendWhatIsLeft(household: Household) {
  if (await household.syncNow()) await Promise.race([sendPhotosNow(household), delay(PHOTO_WAIT_MS)])
}

function describePendingChecks(account: Account) {
  const packs = getChecks(account)
    .filter(check => check.pending)
    .map(check => namePack(nameOfCheck(check) || printedGtin(check.gtin), check.batch))
  const named = packs.length > CHECKS_NAMED ? [...packs.slice(0, CHECKS_NAMED), '…'] : packs
  return packs.length > 0 ? [t('scan.recent.lostOnSignOut', { count: packs.length, packs: named.join('; ') })] : []
}

/** A sentence for each kind of thing that would be lost. */
function describeLosses(account: Account) {
  const { households } = account
  const left = [
    ['unsentPhotos', households.flatMap(getUnsentPhotos).length],
    ['unsent', sumBy(households, ({ syncStatus }) => syncStatus.unsentCount + syncStatus.refused.length)],
  ] as const
  const unsent = left.filter(([, count]) => count > 0).map(([what, count]) => t(`settings.signOut.${what}`, { count }))
  return [...unsent, ...describePendingChecks(account)]
}

export async function signOut(account: Account): Promise<void> {
  if (isOnline()) await Promise.all([syncProfile(), ...account.households.map(sendWhatIsLeft)])
  const losses = describeLosses(account)
  const destructive = losses.length > 0
  const agreed = await confirm({
    title: t('settings.signOut.question'),
    message: destructive
      ? [...losses, t('settings.signOut.remindersStop')].join(' ')
      : t('settings.signOut.consequence'),
    confirmLabel: t(destructive ? 'settings.signOut.anyway' : 'settings.signOut.title'),
    destructive,
  })
  if (!agreed) return
  // A dose may have been marked from a notification while the question was open.
  if (!destructive && describeLosses(account).length > 0) return signOut(account)
  if (await trySaving(endLogin)) navigate('Home')
}

export async function removeAccount(account: Account) {
  if (isLoginLapsed()) return navigate('SignIn')
  const shared = account.households.some(({ membership }) => membership) ? [t('sharing.onAccountDeletion')] : []
  const answer = await choose({
    title: t('settings.deleteAccount.question'),
    message: [t('settings.deleteAccount.consequence'), ...shared].join('\n\n'),
    choices: [
      { value: 'delete', label: t('settings.deleteAccount.confirm'), destructive: true },
      { value: 'export', label: t('settings.deleteAccount.exportFirst') },
    ],
  })
  if (answer === 'export') navigate('Transfer')
  if (answer !== 'delete') return
  // Once the user is gone the server has agreed; a failed clean-up of the phone is finished at the next launch.
  await deleteAccount().catch(() => undefined)
  if (getUser()) return showToast(t('settings.deleteAccount.failed'), { kind: 'error' })
  navigate('Home')
  showToast(t('settings.deleteAccount.done'))
}
