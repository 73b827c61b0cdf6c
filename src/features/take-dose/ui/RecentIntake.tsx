import {
  type CabinetItem,
  comingDosesLike,
  type Dose,
  lacksIngredients,
  limitsOn,
  limitStatusOf,
  linkTo,
  type RecentIntake as Intake,
  takenAtOf,
} from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { doseTitle, joinFacts, plannedInWords, useDoseSources, wallClockOf, whenInWords } from '@/entities/dose'
import { limitStatusInWords, useLimitSources } from '@/entities/limit'
import { giverInWords, personLabel } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { shorten, useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold, useSyncStatus } from '@/shared/records'
import type { Tone } from '@/shared/theme'
import { AlertCard, FactLine, type IconName, Stack, Text } from '@/shared/ui'

const LONGEST_NAME = 40
const LISTS: [keyof Intake, Tone, IconName][] = [
  ['alike', 'amber', 'history'],
  ['uncompared', 'amber', 'help-circle-outline'],
  ['ofOthers', 'blue', 'account-multiple-outline'],
  ['different', 'grey', 'pill'],
]

interface RecentIntakeProps {
  item: CabinetItem
  personId: string | undefined
  intake: Intake
  /** A sync has finished since the form was opened. */
  isSynced: boolean
}

/** What this person and others have had in the last 24 hours, and how far that list can be trusted. */
export function RecentIntake({ item, personId, intake, isSynced }: RecentIntakeProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const [today, moment] = [useToday(), useMoment()]
  const { lastSyncedAt, problem } = useSyncStatus()
  const sources = useLimitSources()
  const medicine = linkTo(item)
  const coming = comingDosesLike(medicine, personId, useDoseSources(), moment)
  const status = limitStatusOf(limitsOn(medicine, personId, sources), sources, moment.now)

  const nameOf = (id: string | undefined) => shorten(personLabel(household, id), LONGEST_NAME)
  const when = (instant: string) => whenInWords(wallClockOf(instant), today)
  const name = nameOf(personId)
  const isKnownToBeNone = isSynced && !problem && intake.alike.length + intake.uncompared.length === 0

  const renderDose = (dose: Dose) => (
    <Stack key={dose.id} gap='none'>
      <Text variant='label'>
        {upperFirst(
          joinFacts(
            dose.personId !== personId && nameOf(dose.personId),
            when(takenAtOf(dose)),
            format.amount(dose.amount, dose.unit),
          ),
        )}
      </Text>
      <Text variant='small' numberOfLines={3}>
        {joinFacts(doseTitle(dose), giverInWords(household, dose))}
      </Text>
    </Stack>
  )

  return (
    <Stack gap='sm'>
      {(status.notBefore ?? status.count?.taken) ? (
        <AlertCard
          tone={status.notBefore ? 'amber' : 'grey'}
          icon='timer-outline'
          title={limitStatusInWords(status, today)}
        />
      ) : null}
      {isKnownToBeNone && (
        <AlertCard
          tone='grey'
          icon='history'
          message={t(intake.different.length > 0 ? 'limits.recent.noneAlike' : 'limits.recent.none', { name })}
        />
      )}
      {LISTS.map(
        ([list, tone, icon]) =>
          intake[list].length > 0 && (
            <AlertCard key={list} tone={tone} icon={icon} title={t(`limits.recent.${list}`, { name })}>
              {intake[list].map(renderDose)}
            </AlertCard>
          ),
      )}
      {coming.map(entry => (
        <AlertCard
          key={entry.dose.id}
          tone='amber'
          icon='calendar-clock-outline'
          message={t('limits.same.planned', { dose: plannedInWords(entry) })}
        />
      ))}
      {lacksIngredients(medicine, []) && (
        <AlertCard
          tone='grey'
          icon='help-circle-outline'
          message={t('today.asNeeded.unknownIngredient')}
          actions={[
            { label: t('limits.recent.enterIngredient'), onPress: () => navigate('ItemEdit', { itemId: item.id }) },
          ]}
        />
      )}
      {lastSyncedAt ? (
        <FactLine
          icon='sync'
          tone={problem ? 'amber' : 'secondary'}
          text={t('today.asNeeded.synced', { when: when(lastSyncedAt) })}
        />
      ) : (
        <AlertCard tone='amber' icon='sync' message={t('today.asNeeded.neverSynced')} />
      )}
    </Stack>
  )
}
