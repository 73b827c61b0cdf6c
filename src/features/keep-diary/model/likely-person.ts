import { likelyDiaristOf, type ReadingType } from '@sklyanka/core'
import { defaultPersonOf } from '@/entities/person'
import type { Household } from '@/shared/records'

/** The person asked for, or else whoever has lately been ill or measured. */
export function likelyPersonFor(household: Household, type: ReadingType | undefined, asked?: string) {
  const isHere = ({ personId }: { personId?: string }) => !personId || household.getRecord('people', personId)
  const [readings, doses] = [household.getRecentReadings(), household.getRecentDoses()]
  const likely =
    asked === undefined && likelyDiaristOf(type, readings.filter(isHere), doses.filter(isHere), household.moment().now)
  return likely ? likely.personId : defaultPersonOf(household, asked)
}
