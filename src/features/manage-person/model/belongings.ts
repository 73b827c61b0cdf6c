import type { Person } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { scheduleDeleteChanges, scheduleEndChanges } from '@/features/manage-schedule'
import { t } from '@/shared/i18n'
import { commitChanges, getRecords, type RecordChange, useRecords } from '@/shared/records'
import { choose, confirm } from '@/shared/ui'

const recordsOf = <Kind extends 'schedules' | 'prescriptions'>(kind: Kind, personId: string | undefined) =>
  getRecords(kind).filter(record => record.personId === personId)

/** Such as "2 schedules, 1 prescription". Empty for a person who has neither. */
const wordBelongings = (personId: string | undefined) =>
  compact(
    (['schedules', 'prescriptions'] as const).map(kind => {
      const count = recordsOf(kind, personId).length
      return count > 0 && t(`people.${kind}`, { count })
    }),
  ).join(', ')

export function useBelongings(personId: string | undefined) {
  useRecords('schedules')
  useRecords('prescriptions')
  return wordBelongings(personId)
}

type Removal = 'keep' | 'withAll'

/** Undefined when the person backs out. */
export async function askAboutRemoval({ id, name }: Person): Promise<Removal | undefined> {
  const belongings = wordBelongings(id)
  const [title, history] = [t('people.removal.title', { name }), t('people.removal.history')]
  if (!belongings) return (await confirm({ title, message: history, destructive: true })) ? 'keep' : undefined
  return choose({
    title,
    message: `${t('people.removal.belongings', { belongings })} ${history}`,
    choices: [
      { value: 'keep', label: t('people.removal.keep'), destructive: true },
      { value: 'withAll', label: t('people.removal.withAll'), destructive: true },
    ],
  })
}

/** What is kept still carries the person's id: without one it would read as the owner's. */
export async function removePerson(personId: string, removal: Removal) {
  const isKeeping = removal === 'keep'
  const ofSchedules = await Promise.all(
    recordsOf('schedules', personId).map(isKeeping ? scheduleEndChanges : scheduleDeleteChanges),
  )
  const ofPrescriptions = (isKeeping ? [] : recordsOf('prescriptions', personId)).map(({ id }): RecordChange => ({
    kind: 'prescriptions',
    delete: id,
  }))
  await commitChanges([...ofSchedules.flat(), ...ofPrescriptions, { kind: 'people', delete: personId }])
}
