import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { sizes } from '@/shared/theme'
import { Button, Text } from '@/shared/ui'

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

  if (!isWaiting) return <Button variant='text' label={t('account.resend')} {...button} />
  return (
    <View style={styles.countdown}>
      <Text centered tone='secondary'>
        {t('account.resendIn', { seconds })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ countdown: { justifyContent: 'center', minHeight: sizes.target } })
