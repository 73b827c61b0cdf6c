import { breachesOf, type Day, type Limit, limitsOn, type LimitStatus, type LoggedMedicine } from '@sklyanka/core'
import { compact, uniq, upperFirst } from 'es-toolkit'
import { intakeInWords, joinFacts, wallClockOf } from '@/entities/dose'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { getLimitSources } from './sources'

const intervalInWords = (minutes: number) =>
  compact([
    minutes >= 60 && t('limits.hours', { number: Math.floor(minutes / 60) }),
    minutes % 60 > 0 && t('limits.minutes', { number: minutes % 60 }),
  ]).join(' ')

/** "5 ml · at least 4 h apart · at most 4 in 24 hours". */
export const limitInWords = ({ usual, intervalMinutes, mostDoses }: Limit): string =>
  upperFirst(
    joinFacts(
      usual && format.amount(usual.amount, usual.unit),
      !!intervalMinutes && t('limits.apart', { interval: intervalInWords(intervalMinutes) }),
      !!mostDoses && t('limits.atMost', { most: mostDoses }),
    ),
  )

/** "Next not before 05:20 · 2 of 4 in 24 hours". Once the wait is over it says nothing of it, since that would be advice. */
export function limitStatusInWords({ notBefore, count }: LimitStatus, today: Day): string {
  const when = notBefore && (wallClockOf(notBefore).day === today ? format.time(notBefore) : format.dateTime(notBefore))
  return upperFirst(joinFacts(!!when && t('limits.notBefore', { when }), count && t('limits.count', count)))
}

/** What a dose at that time would go past. */
export function breachesInWords(
  household: Household,
  medicine: LoggedMedicine,
  personId: string | undefined,
  at: number,
): string[] {
  const sources = getLimitSources(household)
  return uniq(
    breachesOf(limitsOn(medicine, personId, sources), sources, at).map(breach =>
      breach.kind === 'count'
        ? t('limits.breach.count', { withThis: breach.withThis, most: breach.most })
        : t('limits.breach.interval', {
            interval: intervalInWords(breach.minutes),
            dose: intakeInWords(breach.nearest),
          }),
    ),
  )
}
