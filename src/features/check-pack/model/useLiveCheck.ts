import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useState } from 'react'
import { changeCheck, markCheckOnScreen, useCheck } from '@/entities/pack-check'
import { ANSWER_WAIT_MS } from '@/entities/verdict'
import { useOnline } from '@/shared/api'
import { useHasLasted } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { askNotificationPermission } from '@/shared/notifications'
import { useAccount } from '@/shared/session'
import { answerCheck } from './answer'

/** A check for its screen, which asks the server again whenever it opens or the person returns to the app. */
export function useLiveCheck(id: string) {
  const account = useAccount()
  const check = useCheck(id)
  const isOnline = useOnline()
  const [retried, setRetried] = useState({ id, times: 0 })
  const retries = retried.id === id ? retried.times : 0
  const [isRetrying, setIsRetrying] = useState(false)
  const { errorUpdatedAt, isFetching, isSuccess } = useQuery({
    queryKey: ['check', id, check?.askedAt, retries],
    queryFn: () => answerCheck(account, id, { anew: retries > 0 }).then(() => null),
    gcTime: 0,
  })
  // A retry in the background may have succeeded since this screen's own attempt failed.
  const hasFailed = errorUpdatedAt > (check?.answeredAt && !check.pending ? Date.parse(check.answeredAt) : 0)
  const isSlow = useHasLasted(isFetching && id, ANSWER_WAIT_MS)
  const isUnanswered =
    hasFailed || (isFetching && (isSlow || (retries > 0 && !isSuccess))) || (!isOnline && !!check?.pending)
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

  useEffect(() => {
    const timer = setTimeout(() => setIsRetrying(false), ANSWER_WAIT_MS)
    return () => clearTimeout(timer)
  }, [retries])

  function askAgain() {
    setRetried({ id, times: retries + 1 })
    setIsRetrying(true)
  }

  return { check, isUnanswered, isAsking: isFetching, isRetrying: isRetrying && isFetching, askAgain }
}
