import { useState } from 'react'
import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import { Button, Card, showToast, Text } from '@/shared/ui'
import { useReminderHealth } from '../model/health'
import { sendTestReminder, TEST_REMINDER_SECONDS } from '../model/test-reminder'

/** How far ahead reminders are armed, and a way to hear one. */
export function ReminderReach() {
  const t = useT()
  const { reach, canArrive } = useReminderHealth()
  const [isSending, setIsSending] = useState(false)

  async function handleTest() {
    setIsSending(true)
    const isSent = await sendTestReminder().catch(logFailure)
    setIsSending(false)
    if (isSent) showToast(t('reminders.test.sent', { seconds: TEST_REMINDER_SECONDS }))
    else showToast(t('reminders.test.notSent'), { kind: 'error' })
  }

  if (!canArrive) return null
  return (
    <Card>
      <Text role='heading' variant='strong'>
        {t('reminders.reach.title')}
      </Text>
      <Text>{reach}</Text>
      <Text variant='small' tone='secondary'>
        {t('reminders.reach.hint')}
      </Text>
      <Button
        variant='tinted'
        icon='bell-ring-outline'
        label={t('reminders.test.send')}
        loading={isSending}
        onPress={handleTest}
      />
    </Card>
  )
}
