import { WhenLoaded } from '@/entities/household'
import { useEveryone } from '@/entities/person'
import { PersonCard } from '@/features/manage-person'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useCanEdit, useRecords } from '@/shared/records'
import { Button, EmptyState, ListScreen } from '@/shared/ui'

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const t = useT()
  const everyone = useEveryone()
  const canEdit = useCanEdit()
  const add = { label: t('people.add'), onPress: () => navigation.navigate('PersonEdit') }
  const isHousehold = useRecords('people').length > 0
  return (
    <ListScreen
      data={isHousehold ? everyone : []}
      keyExtractor={({ id }) => `person ${id}`}
      renderItem={({ item }) => (
        <PersonCard
          person={item}
          onPress={canEdit && item.id ? () => navigation.navigate('PersonEdit', { personId: item.id }) : undefined}
        />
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
      footer={isHousehold && canEdit && <Button icon='plus' {...add} />}
    />
  )
}
