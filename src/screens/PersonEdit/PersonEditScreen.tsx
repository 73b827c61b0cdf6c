import { useLayoutEffect, useState } from 'react'
import { PersonForm } from '@/features/manage-person'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import { EmptyState, Screen } from '@/shared/ui'

export function PersonEditScreen({ navigation, route }: ScreenProps<'PersonEdit'>) {
  const t = useT()
  const household = useHousehold()
  const personId = route.params?.personId
  const [person] = useState(() => household.getRecord('people', personId))

  useLayoutEffect(() => {
    if (!personId) navigation.setOptions({ title: t('people.newTitle') })
  }, [navigation, personId, t])

  if (!personId || person) return <PersonForm person={person} />
  return (
    <Screen>
      <EmptyState
        icon='account-off-outline'
        tone='grey'
        title={t('people.gone')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Screen>
  )
}
