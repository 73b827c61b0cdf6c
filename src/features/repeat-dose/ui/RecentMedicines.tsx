import {
  type Dose,
  dosesToWatch,
  limitsOn,
  limitStatusOf,
  MINUTE_MS,
  personKeyOf,
  recentIntakeOf,
  takenAtOf,
} from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useMemo } from 'react'
import { DoseFace, doseTitle, joinFacts, wallClockOf, whenInWords } from '@/entities/dose'
import { limitStatusInWords, useLimitSources } from '@/entities/limit'
import { EVERYONE, isForPerson, labelForPerson, type PersonChoice, PersonTag } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold, useSyncStatus } from '@/shared/records'
import { CompactRow, FactLine, IconButton, RowGroup, Stack, Text } from '@/shared/ui'
import { useRepeat } from '../model/useRepeat'

const OUT_OF_DATE_AFTER_MS = 15 * MINUTE_MS

function RecentMedicine({ dose, isBrief }: { dose: Dose; isBrief?: boolean }) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const [today, { now }] = [useToday(), useMoment()]
  const sources = useLimitSources()
  const repeat = useRepeat(dose)
  const { personId } = dose
  const name = doseTitle({ name: dose.name })
  const status = limitStatusOf(limitsOn(dose, personId, sources), sources, now)
  const statusText = limitStatusInWords(status, today)
  const mayLackDoses = statusText && recentIntakeOf(dose, personId, sources, now).uncompared.length > 0

  return (
    <CompactRow
      leading={!isBrief && <DoseFace dose={dose} />}
      title={name}
      badges={<PersonTag personId={personId} />}
      trailing={
        !isBrief &&
        repeat && (
          <IconButton
            variant='tinted'
            icon='repeat'
            label={labelForPerson(household, personId, t('limits.repeat', { name }))}
            onPress={repeat}
          />
        )
      }
      onPress={() => navigate('Diary', { personId: personKeyOf(dose) })}
    >
      {!(isBrief && statusText) && (
        <Text variant='small' tone='secondary'>
          {joinFacts(
            upperFirst(whenInWords(wallClockOf(takenAtOf(dose)), today)),
            format.amount(dose.amount, dose.unit),
          )}
        </Text>
      )}
      {statusText ? (
        <Text variant='label' tone={status.notBefore ? 'amber' : 'text'}>
          {statusText}
        </Text>
      ) : null}
      {mayLackDoses ? (
        <Text variant='small' tone='amber'>
          {t('limits.uncounted')}
        </Text>
      ) : null}
    </CompactRow>
  )
}

interface RecentMedicinesProps {
  person?: PersonChoice
  /** For a screen that lists the doses themselves: each medicine gets its limit's line alone. */
  onlyWithLimits?: boolean
}

/** What was lately taken as needed or under a limit, with the time and the count that the limit keeps. */
export function RecentMedicines({ person = EVERYONE, onlyWithLimits }: RecentMedicinesProps) {
  const t = useT()
  const [today, { now }] = [useToday(), useMoment()]
  const sources = useLimitSources()
  const { lastSyncedAt, problem } = useSyncStatus()
  const doses = useMemo(() => dosesToWatch(sources, now), [sources, now]).filter(
    dose => isForPerson(dose, person) && (!onlyWithLimits || limitsOn(dose, dose.personId, sources).length > 0),
  )
  if (doses.length === 0) return null
  const isOutOfDate = lastSyncedAt && (problem ?? now - Date.parse(lastSyncedAt) > OUT_OF_DATE_AFTER_MS)

  return (
    <Stack role='group' aria-label={t('limits.lately')} gap='xs'>
      <RowGroup>
        {doses.map(dose => (
          <RecentMedicine key={dose.id} dose={dose} isBrief={onlyWithLimits} />
        ))}
      </RowGroup>
      {isOutOfDate ? (
        <FactLine
          icon='sync'
          text={t('today.asNeeded.synced', { when: whenInWords(wallClockOf(lastSyncedAt), today) })}
        />
      ) : null}
    </Stack>
  )
}
