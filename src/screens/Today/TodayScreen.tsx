import { useLayoutEffect } from 'react'
import { ConfirmDosesSheet } from '@/features/take-dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate, type TabProps } from '@/shared/navigation'
import { useUser } from '@/shared/session'
import { EmptyState, Screen } from '@/shared/ui'
import { HeaderLinks } from './HeaderLinks'
import { Timeline } from './Timeline'

const headerRight = () => <HeaderLinks />

export function TodayScreen({ route, navigation }: TabProps<'Today'>) {
  const t = useT()
  const today = useToday()
  const isGuest = !useUser()
  const confirmDoseIds = route.params?.confirmDoseIds

  useLayoutEffect(
    () => navigation.setOptions({ headerRight: isGuest ? undefined : headerRight }),
    [navigation, isGuest],
  )

  if (isGuest)
    return (
      <Screen>
        <EmptyState
          icon='calendar-check-outline'
          title={t('today.guest.title')}
          hint={t('today.guest.hint')}
          action={{ label: t('today.guest.signIn'), onPress: () => navigate('SignIn') }}
        />
      </Screen>
    )
  return (
    <>
      <Timeline today={today} />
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
