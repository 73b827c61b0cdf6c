import type { Person } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { t } from '@/shared/i18n'
import { type Household, useHousehold, useRecords } from '@/shared/records'
import { choose, confirm } from '@/shared/ui'

type Removal = 'keep' | 'withAll'

const recordsOf = (household: Household, kind: 'schedules' | 'prescriptions', personId: string | undefined) =>
  household.getRecords(kind).filter(record => record.personId === personId)

/** Such as "2 schedules, 1 prescription". Empty for a person who has neither. */
const wordBelongings = (household: Household, personId: string | undefined) =>
  compact(
    (['schedules', 'prescriptions'] as const).map(kind => {
      const count = recordsOf(household, kind, personId).length
      return count > 0 && t(`people.${kind}`, { count })
    }),
  ).join(', ')

export function useBelongings(personId: string | undefined) {
  const household = useHousehold()
  useRecords('schedules')
  useRecords('prescriptions')
  return wordBelongings(household, personId)
}

/** Undefined when the person backs out. */
export async function askAboutRemoval(household: Household, { id, name }: Person): Promise<Removal | undefined> {
  const belongings = wordBelongings(household, id)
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
