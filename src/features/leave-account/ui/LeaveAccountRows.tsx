import { useMutation } from '@tanstack/react-query'
import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { MenuRow, Stack } from '@/shared/ui'
import { removeAccount, signOut } from '../model/leave-account'

export function LeaveAccountRows() {
  const t = useT()
  const account = useAccount()
  const signingOut = useMutation({ mutationFn: () => signOut(account) })
  const removing = useMutation({ mutationFn: () => removeAccount(account) })
  const isBusy = signingOut.isPending || removing.isPending
  return (
    <Stack gap='none'>
      <MenuRow
        icon='logout'
        tone='grey'
        title={t('settings.signOut.title')}
        hint={t(signingOut.isPending ? 'settings.signOut.sending' : 'settings.signOut.hint')}
        chevron={false}
        disabled={isBusy}
        onPress={signingOut.mutate}
      />
      <MenuRow
        icon='account-remove-outline'
        tone='red'
        title={t('settings.deleteAccount.title')}
        hint={t('settings.deleteAccount.hint')}
        chevron={false}
        ruled={false}
        disabled={isBusy}
        onPress={removing.mutate}
      />
    </Stack>
  )
}
