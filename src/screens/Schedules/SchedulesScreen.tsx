import { NoSchedules, ScheduleCard, useCourses } from '@/entities/schedule'
import { isForPerson, PersonFilter, usePersonChoice } from '@/entities/person'
import { SparePackOffers } from '@/features/manage-schedule'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { Button, Disclaimer, ListScreen } from '@/shared/ui'

export function SchedulesScreen({ navigation }: ScreenProps<'Schedules'>) {
  const t = useT()
  const [person, setPerson] = usePersonChoice()
  const courses = useCourses().filter(({ schedule }) => isForPerson(schedule, person))

  return (
    <ListScreen
      data={courses}
      keyExtractor={({ schedule }) => schedule.id}
      renderItem={({ item }) => <ScheduleCard course={item} />}
      header={
        <>
          <PersonFilter value={person} onChange={setPerson} />
          <SparePackOffers />
        </>
      }
      ListFooterComponent={courses.length > 0 ? <Disclaimer /> : null}
      empty={<NoSchedules />}
      footer={
        useCanEdit() &&
        courses.length > 0 && (
          <Button icon='plus' label={t('schedule.create')} onPress={() => navigation.navigate('ScheduleEditor')} />
        )
      }
    />
  )
}
