import { WhenLoaded } from '@/entities/household'
import { usePeople } from '@/entities/person'
import { PersonCard } from '@/features/manage-person'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { Button, EmptyState, ListScreen } from '@/shared/ui'

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const t = useT()
  const people = usePeople()
  const add = { label: t('people.add'), onPress: () => navigation.navigate('PersonEdit') }
  const isHousehold = people.length > 0
  return (
    <ListScreen
      data={people}
      header={isHousehold && <PersonCard />}
      renderItem={({ item }) => (
        <PersonCard person={item} onPress={() => navigation.navigate('PersonEdit', { personId: item.id })} />
      )}
      empty={
        <WhenLoaded>
          <EmptyState
            picture='family'
            title={t('people.empty.title')}
            hint={t('people.empty.hint')}
            action={{ ...add, icon: 'plus' }}
          />
        </WhenLoaded>
      }
      footer={isHousehold && <Button icon='plus' {...add} />}
    />
  )
}
