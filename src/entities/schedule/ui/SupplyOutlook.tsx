import { type CabinetItem, type Day, daysBetween, expiryDuringCourse, RUNNING_OUT_DAYS } from '@sklyanka/core'
import { dateInWords, dayInWords } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useStock } from '@/shared/records'
import { FactLine } from '@/shared/ui'

interface SupplyOutlookProps {
  item: CabinetItem
  runsOutOn: Day | undefined
  /** Absent for a schedule with no end. */
  lastDoseDay: Day | undefined
}

/** Whether the pack lasts, and keeps, for as long as the schedule needs it. */
export function SupplyOutlook({ item, runsOutOn, lastDoseDay }: SupplyOutlookProps) {
  const t = useT()
  const today = useToday()
  const isEmpty = useStock().get(item.id) === 0
  const expiry = expiryDuringCourse(item, lastDoseDay, runsOutOn, today)

  return (
    <>
      {isEmpty && <FactLine icon='package-variant' tone='red' text={t('today.supply.out')} />}
      {!isEmpty && runsOutOn && (
        <FactLine
          icon='package-variant'
          tone={daysBetween(today, runsOutOn) <= RUNNING_OUT_DAYS ? 'amber' : 'secondary'}
          text={t('safety.runsOut', { day: dayInWords(runsOutOn, today) })}
        />
      )}
      {expiry && expiry < today && (
        <FactLine
          icon='calendar-alert'
          tone='red'
          text={t('schedule.expired.title', { day: dateInWords(expiry, today) })}
        />
      )}
      {expiry && expiry >= today && (
        <FactLine
          icon='calendar-alert'
          tone='amber'
          text={t(lastDoseDay ? 'safety.expiresBeforeEnd' : 'safety.expiresInUse', { day: dayInWords(expiry, today) })}
        />
      )}
    </>
  )
}
