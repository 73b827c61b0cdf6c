import { type CabinetItem, recentDosesLike, takenAtOf } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { doseTitle, joinFacts, wallClockOf, whenInWords } from '@/entities/dose'
import { useMoment, useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useRecentDoses, useSyncStatus } from '@/shared/records'
import { AlertCard, FactLine, Stack, Text } from '@/shared/ui'

interface RecentIntakeProps {
  item: CabinetItem
  personId: string | undefined
}

/** What this person has already had of the same substance, and how far that list can be trusted. */
export function RecentIntake({ item, personId }: RecentIntakeProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const { lastSyncedAt } = useSyncStatus()
  const doses = recentDosesLike(item, personId, useRecentDoses(), useMoment().now)
  const when = (instant: string) => whenInWords(wallClockOf(instant), today)

  return (
    <Stack gap='sm'>
      {doses.length > 0 ? (
        <AlertCard tone='amber' icon='history' title={t('today.asNeeded.recent')}>
          {doses.map(dose => (
            <Stack key={dose.id} gap='none'>
              <Text variant='strong'>
                {joinFacts(upperFirst(when(takenAtOf(dose))), format.amount(dose.amount, dose.unit))}
              </Text>
              <Text variant='small' numberOfLines={2}>
                {doseTitle(dose)}
              </Text>
            </Stack>
          ))}
          <Text variant='small'>{t('safety.askIfUnsure')}</Text>
        </AlertCard>
      ) : (
        !!lastSyncedAt && <AlertCard tone='grey' icon='history' message={t('today.asNeeded.noneRecent')} />
      )}
      {!item.inn && <FactLine icon='help-circle-outline' text={t('today.asNeeded.unknownIngredient')} />}
      {lastSyncedAt ? (
        <FactLine icon='sync' text={t('today.asNeeded.synced', { when: when(lastSyncedAt) })} />
      ) : (
        <AlertCard tone='amber' icon='sync' message={t('today.asNeeded.neverSynced')} />
      )}
    </Stack>
  )
}
