import { WhenLoaded } from '@/entities/household'
import { ReadingReminderRows } from '@/features/keep-diary'
import { ReminderBanner } from '@/features/reminders'
import { useT } from '@/shared/i18n'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { useCanEdit, useRecords } from '@/shared/records'
import { Button, EmptyState, Screen } from '@/shared/ui'

export function ReadingRemindersScreen({ route: { params } }: ScreenProps<'ReadingReminders'>) {
  const t = useT()
  const canEdit = useCanEdit()
  const hasAny = useRecords('readingReminders').length > 0
  return (
    <Screen
      footer={
        canEdit && (
          <Button icon='plus' label={t('diary.reminder.add')} onPress={() => navigate('ReadingReminderEdit', params)} />
        )
      }
    >
      {hasAny ? (
        <>
          <ReminderBanner />
          <ReadingReminderRows />
        </>
      ) : (
        <WhenLoaded>
          <EmptyState
            picture='reminder'
            title={t('diary.reminder.empty.title')}
            hint={t('diary.reminder.empty.hint')}
          />
        </WhenLoaded>
      )}
    </Screen>
  )
}
