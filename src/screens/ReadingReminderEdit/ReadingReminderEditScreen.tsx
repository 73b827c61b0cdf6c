import { ReadingReminderForm } from '@/features/keep-diary'
import type { ScreenProps } from '@/shared/navigation'
import { useRecord } from '@/shared/records'

export function ReadingReminderEditScreen({ route: { params } }: ScreenProps<'ReadingReminderEdit'>) {
  return (
    <ReadingReminderForm reminder={useRecord('readingReminders', params?.reminderId)} personId={params?.personId} />
  )
}
