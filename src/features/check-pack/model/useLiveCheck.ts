import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'
import { changeCheck, useCheck } from '@/entities/pack-check'
import { useOnline } from '@/shared/api'
import { logFailure } from '@/shared/events'
import { askNotificationPermission } from '@/shared/notifications'
import { useAccount } from '@/shared/session'
import { answerCheck, markCheckOnScreen } from './answer'

/** A check for its screen, which asks the server again whenever it opens or the person returns to the app. */
export function useLiveCheck(id: string) {
  const account = useAccount()
  const check = useCheck(id)
  const isOnline = useOnline()
  const { errorUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: ['check', id, check?.askedAt],
    queryFn: () => answerCheck(account, id).then(() => null),
    gcTime: 0,
  })
  // A retry in the background may have succeeded since this screen's own attempt failed.
  const hasFailed = errorUpdatedAt > (check?.answeredAt ? Date.parse(check.answeredAt) : 0)
  const isUnanswered = hasFailed || (!isOnline && !!check?.pending)
  const isLeftPending = !!check?.pending && isUnanswered

  useFocusEffect(
    useCallback(() => {
      const unmark = markCheckOnScreen(account, id)
      return () => {
        unmark()
        changeCheck(account, id, { unread: false }).catch(logFailure)
      }
    }, [account, id]),
  )

  useEffect(() => {
    if (isLeftPending) askNotificationPermission().catch(logFailure)
  }, [isLeftPending])

  return { check, isUnanswered, isAsking: isFetching, askAgain: () => void refetch() }
}
