import type { RecordKind, RecordOf } from '@sklyanka/core'
import { createContext, useContext, useState } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { findRecord, type Household, type HouseholdView, type ListedKind } from './household'
import { type SyncStatus, syncStatusOf } from './syncing'

export const HouseholdContext = createContext<Household | undefined>(undefined)

/** The household that the screens show. A guest's is empty, and refuses every write. */
export function useHousehold() {
  const household = useContext(HouseholdContext)
  if (!household) throw new Error('No household is open here')
  return household
}

const useView = <Part>(select: (view: HouseholdView) => Part) => useStore(useHousehold().view, select)

// Each hook is the reactive form of a getter of `Household`.

export const useRecords = <Kind extends ListedKind>(kind: Kind): readonly RecordOf<Kind>[] =>
  useView(view => view.records[kind])
export const useRecord = <Kind extends RecordKind>(kind: Kind, id: string | undefined) =>
  useView(view => findRecord(view, kind, id))
export const useRecentDoses = () => useView(view => view.records.doses)
export const useRecentReadings = () => useView(view => view.records.readings)
export const useRemovedRecords = () => useView(view => view.removed)
export const useStock = () => useView(view => view.stock)
export const useMembership = () => useView(view => view.membership)
export const useSyncStatus = (): SyncStatus => useView(useShallow(syncStatusOf))

/** False for a viewer, who must be shown no control that writes. */
export function useCanEdit() {
  const household = useHousehold()
  return useView(() => household.canEdit)
}

/** For a form, which stays open with what was typed if its record is deleted meanwhile. */
export function useEditedRecord<Kind extends RecordKind>(kind: Kind, id: string | undefined) {
  const stored = useRecord(kind, id)
  const [last, setLast] = useState(stored)
  if (stored && stored !== last) setLast(stored)
  const record = stored ?? (last?.id === id ? last : undefined)
  return { record, isDeleted: !!record && !stored }
}
