import { isOnline } from '@/shared/api'
import { t } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { getSyncStatus, syncNow } from '@/shared/records'
import { deleteAccount, endLogin, getUser, isLoginLapsed, syncProfile } from '@/shared/session'
import { confirm, showToast, trySaving } from '@/shared/ui'

async function sendWhatIsLeft() {
  if (isOnline()) await Promise.all([syncNow(), syncProfile()])
  const { unsentCount, refused } = getSyncStatus()
  return unsentCount + refused.length
}

export async function signOut() {
  const count = await sendWhatIsLeft()
  const agreed = await confirm({
    title: t('settings.signOut.question'),
    message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.consequence'),
    confirmLabel: t(count > 0 ? 'settings.signOut.anyway' : 'settings.signOut.title'),
    destructive: count > 0,
  })
  if (agreed && (await trySaving(endLogin))) navigate('Home')
}

export async function removeAccount() {
  if (isLoginLapsed()) return navigate('SignIn')
  const agreed = await confirm({
    title: t('settings.deleteAccount.question'),
    message: t('settings.deleteAccount.consequence'),
    confirmLabel: t('settings.deleteAccount.confirm'),
    destructive: true,
  })
  if (!agreed) return
  // Once the user is gone the server has agreed; a failed clean-up of the phone is finished at the next launch.
  await deleteAccount().catch(() => undefined)
  if (getUser()) return showToast(t('settings.deleteAccount.failed'), { kind: 'error' })
  navigate('Home')
  showToast(t('settings.deleteAccount.done'))
}
