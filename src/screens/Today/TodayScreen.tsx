import { useLayoutEffect } from 'react'
import { ConfirmDosesSheet } from '@/features/take-dose'
import { useToday } from '@/shared/clock'
import type { TabProps } from '@/shared/navigation'
import { HeaderLinks } from './HeaderLinks'
import { Timeline } from './Timeline'

const headerRight = () => <HeaderLinks />

export function TodayScreen({ route, navigation }: TabProps<'Today'>) {
  const today = useToday()
  const confirmDoseIds = route.params?.confirmDoseIds

  useLayoutEffect(() => navigation.setOptions({ headerRight }), [navigation])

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
