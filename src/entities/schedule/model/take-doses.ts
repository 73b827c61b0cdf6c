import { recordTaken } from '@/entities/dose'
import type { Household } from '@/shared/records'
import { getCabinetState } from './supply'

/** Records doses as taken now, and asks nothing. */
export const takeDoses = (household: Household, ids: readonly string[]) => recordTaken(household, ids, getCabinetState)
