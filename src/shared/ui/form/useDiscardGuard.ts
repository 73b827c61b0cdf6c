import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { t } from '@/shared/i18n'
import { confirm } from '../overlays/dialog'

export const confirmDiscard = () =>
  confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  })

/**
 * Asks before a screen with unsaved changes is left.
 * Returns `leave`, for after a save or delete: it goes back, or runs the given navigation, without asking.
 */
export function useDiscardGuard(dirty: boolean) {
  const navigation = useNavigation()
  const isLeaving = useRef(false)

  usePreventRemove(dirty, async ({ data }) => {
    if (isLeaving.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return useCallback(
    (navigateAway: () => void = navigation.goBack) => {
      isLeaving.current = true
      navigateAway()
      isLeaving.current = false
    },
    [navigation],
  )
}
