import { type CabinetItem, type Day, effectiveExpiry } from '@sklyanka/core'
import { dateInWords } from '@/entities/dose'
import { RecallWarning } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { AlertCard } from '@/shared/ui'

interface PackWarningsProps {
  item: CabinetItem
  /** The day of the dose. */
  day: Day
}

/** What a person should know about a pack before taking a dose from it. */
export function PackWarnings({ item, day }: PackWarningsProps) {
  const t = useT()
  const today = useToday()
  const expiry = effectiveExpiry(item)

  return (
    <>
      <RecallWarning item={item} />
      {expiry && expiry < day ? (
        <AlertCard
          tone='red'
          icon='calendar-remove'
          title={t(expiry < today ? 'schedule.expired.title' : 'safety.expiresBeforeDose', {
            day: dateInWords(expiry, today),
          })}
          message={t('safety.ask')}
        />
      ) : null}
    </>
  )
}
