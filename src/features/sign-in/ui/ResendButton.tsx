import { useEffect, useState } from 'react'
import { useT } from '@/shared/i18n'
import { Button } from '@/shared/ui'

const WAIT_SECONDS = 30

interface ResendButtonProps {
  sentAt: number
  loading: boolean
  onPress: () => void
}

export function ResendButton({ sentAt, ...button }: ResendButtonProps) {
  const t = useT()
  const [now, setNow] = useState(sentAt)
  const seconds = WAIT_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1000)
  const isWaiting = seconds > 0

  useEffect(() => {
    if (!isWaiting) return
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [isWaiting])

  const label = isWaiting ? t('account.resendIn', { seconds }) : t('account.resend')
  return <Button variant='text' label={label} disabled={isWaiting} {...button} />
}
