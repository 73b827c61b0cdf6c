import { effectiveExpiry, packsForDose, type TimelineEntry, warningOf } from '@sklyanka/core'
import { compact, uniq } from 'es-toolkit'
import { dateInWords } from '@/entities/dose'
import { useCabinetState } from '@/entities/schedule'
import { useVerdictOf } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'

/** In words, each recall, caution and expiry of a dose's own pack and of any spare that it would draw on. */
export function useDangersOf() {
  const t = useT()
  const verdictOf = useVerdictOf()
  const schedules = useRecords('schedules')
  const cabinet = useCabinetState()
  const { items, today } = cabinet

  return ({ dose, day }: TimelineEntry): string[] => {
    const { itemId, secondItemId } = packsForDose(dose, schedules, cabinet)
    const packs = items.filter(({ id }) => [dose.itemId, itemId, secondItemId].includes(id))
    const dangers = packs.flatMap(pack => {
      const [warning, expiry] = [warningOf(verdictOf(pack)), effectiveExpiry(pack)]
      const lapse = expiry && (expiry < today ? 'schedule.expired.title' : expiry < day && 'safety.expiresBeforeDose')
      return [
        warning && t(`recall.titles.${warning}`),
        expiry && lapse && t(lapse, { day: dateInWords(expiry, today) }),
      ]
    })
    return uniq(compact(dangers))
  }
}
