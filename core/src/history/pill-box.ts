import { groupBy, range, sortBy, sumBy } from 'es-toolkit'
import { fromParts, toParts, unitCodeOf } from '../amounts'
import type { CabinetItem } from '../records'
import { type DoseDraft, type DoseSources, timelineBetween, type TimelineEntry } from '../schedules'
import { addDays, type ClockTime, type Day, type Moment } from '../time'

export interface PillBoxMedicine {
  key: string
  item: CabinetItem | undefined
  /** The medicine's first dose of the week, for its name and unit. */
  dose: DoseDraft
  /** False for a syrup, an injection or anything else that cannot lie in a compartment. */
  fitsTheBox: boolean
  /** Each time of day, with an amount for each day of the week: 0 where there is none. */
  times: { time: ClockTime; scheduleId?: string; amounts: number[] }[]
  total: number
  lastDay: Day
}

export interface PillBox {
  days: Day[]
  /** Those that fit the box come first. */
  medicines: PillBoxMedicine[]
}

const amountOf = (entries: readonly TimelineEntry[]) => fromParts(sumBy(entries, ({ dose }) => toParts(dose.amount)))

function fitsTheBox(unit = '', item?: CabinetItem) {
  const code = unitCodeOf(unit)
  const what = code === 'piece' ? item?.form : code
  return what === 'tablet' || what === 'capsule'
}

/** What one person has still to take in the seven days from `firstDay`. */
export function pillBoxOf(sources: DoseSources, personId: string | undefined, firstDay: Day, moment: Moment): PillBox {
  const days = range(7).map(count => addDays(firstDay, count))
  const coming = timelineBetween(sources, firstDay, addDays(firstDay, 6), moment).filter(
    ({ dose }) => dose.personId === personId && dose.status === 'pending',
  )
  const medicines = Object.entries(groupBy(coming, ({ dose }) => `${dose.itemId}/${dose.unit}`)).map(
    ([key, entries]): PillBoxMedicine => {
      const { dose } = entries[0]!
      const item = sources.items.find(({ id }) => id === dose.itemId)
      const times = Object.entries(groupBy(entries, ({ time }) => time)).map(([time, atTime]) => ({
        time,
        scheduleId: atTime[0]!.dose.scheduleId,
        amounts: days.map(day => amountOf(atTime.filter(entry => entry.day === day))),
      }))
      return {
        key,
        item,
        dose,
        fitsTheBox: fitsTheBox(dose.unit, item),
        times: sortBy(times, ['time']),
        total: amountOf(entries),
        lastDay: entries.at(-1)!.day,
      }
    },
  )
  return {
    days,
    medicines: sortBy(medicines, [
      one => Number(!one.fitsTheBox),
      one => one.times[0]!.time,
      one => one.dose.name ?? '',
    ]),
  }
}
