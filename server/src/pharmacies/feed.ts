import {
  CITIES,
  isRoundTheClock,
  pharmacyEntrySchema,
  readOpeningHours,
  readPharmacyPhones,
  type PharmacyEntry,
} from '@sklyanka/core'
import { memoize } from 'es-toolkit'
import { BadRow, type ImportReport } from '../imports'
import { checkedItem } from '../partners'

// Wide enough for any city and its suburbs. It catches swapped coordinates and 0, 0.
const MAX_DEGREES_FROM_CENTRE = 1.5

function cityOf({ city, lat, lon }: PharmacyEntry) {
  const found = CITIES.find(
    centre =>
      (!city || city === centre.code) && Math.hypot(lat - centre.lat, lon - centre.lon) <= MAX_DEGREES_FROM_CENTRE,
  )
  if (!found) throw new BadRow(`lat ${lat}, lon ${lon} is far from ${city ?? 'every known city'}. Are they swapped?`)
  return found.code
}

/** Checks the rows of one feed or file. It throws `BadRow` for a row to skip, and warns of what it cannot use. */
export function createPharmacyReader(report: ImportReport) {
  const lineOfCode = new Map<string, number>()
  const weekOf = memoize(readOpeningHours)

  return (row: unknown, line: number) => {
    const entry = checkedItem(pharmacyEntrySchema, row)
    const city = cityOf(entry)
    if (lineOfCode.has(entry.code)) throw new BadRow(`Line ${lineOfCode.get(entry.code)} is the same pharmacy`)
    lineOfCode.set(entry.code, line)

    const [phone, hours] = [entry.phone ?? '', entry.hours ?? '']
    const week = weekOf(hours)
    const is24h = week ? isRoundTheClock(week) : (entry.is24h ?? false)
    if (hours && !week) report.warn('Hours are not understood, and will only be shown as written', line)
    if (entry.is24h === !is24h) report.warn('is24h disagrees with the hours, and the hours win', line)
    if (phone && !readPharmacyPhones(phone).some(({ dial }) => dial)) {
      report.warn('A phone lacks its area code or some digits, so the app will show it but not dial it', line)
    }
    return { ...entry, city, phone, hours, is24h }
  }
}

export type CheckedPharmacy = ReturnType<ReturnType<typeof createPharmacyReader>>
