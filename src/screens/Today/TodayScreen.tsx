import { useLayoutEffect } from 'react'
import { ConfirmDosesSheet } from '@/features/take-dose'
import { useToday } from '@/shared/clock'
import type { TabProps } from '@/shared/navigation'
import { Timeline } from './Timeline'

export function TodayScreen({ route, navigation }: TabProps<'Today'>) {
  const today = useToday()
  const confirmDoseIds = route.params?.confirmDoseIds

  // The day's overview takes the header's place. A guest has no overview, and keeps the header.
  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: false })
    return () => navigation.setOptions({ headerShown: true })
  }, [navigation])

  return (
    <>
      <Timeline today={today} visit={route.params} />
      {confirmDoseIds && (
        <ConfirmDosesSheet
          key={confirmDoseIds.join()}
          doseIds={confirmDoseIds}
          onClose={() => navigation.setParams({ confirmDoseIds: undefined })}
        />
      )}
    </>
  )
}
