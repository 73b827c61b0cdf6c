import {
  type CabinetItem,
  type CheckResult,
  type KnownVerdict,
  learnVerdict,
  packKey,
  withNewsTold,
} from '@sklyanka/core'
import { isEqual, mapValues } from 'es-toolkit'
import { createPersistedStore } from '@/shared/storage'

type Pack = Pick<CabinetItem, 'gtin' | 'batch'>

/** By `packKey`, so an item whose batch is corrected never shows the old batch's verdict. */
export type KnownVerdicts = Record<string, KnownVerdict>

const useStore = createPersistedStore<{ known: KnownVerdicts }>('verdicts', { known: {} }, { perUser: true })

export const verdictsReady = () => useStore.ready()
export const useKnownVerdicts = () => useStore(state => state.known)

/** The last answer about this item's batch, however old. Undefined until there has been one. */
export const useItemVerdict = (item: Pack | undefined) => useStore(state => item && state.known[packKey(item)])
export const getItemVerdict = (item: Pack | undefined) => item && useStore.getState().known[packKey(item)]

const verdictsIn = (known: KnownVerdicts) => mapValues(known, ({ verdict }) => verdict)

/** Stays quiet when a check only confirms what was known. */
export const onVerdictsChange = (listener: () => unknown) =>
  useStore.subscribe((state, previous) => {
    if (!isEqual(verdictsIn(state.known), verdictsIn(previous.known))) listener()
  })

export const changeKnownVerdicts = (change: (known: KnownVerdicts) => KnownVerdicts) =>
  useStore.save(({ known }) => ({ known: change(known) }))

export const changeItemVerdict = (item: Pack, change: (verdict: KnownVerdict) => KnownVerdict) =>
  changeKnownVerdicts(known => {
    const verdict = known[packKey(item)]
    return verdict ? { ...known, [packKey(item)]: change(verdict) } : known
  })

/** An answer that the person has `seen` on the screen needs no notification. */
export const rememberVerdicts = (answers: readonly CheckResult[], checkedAt: string, { seen = false } = {}) =>
  changeKnownVerdicts(known => {
    const learnt = answers.map(answer => {
      const verdict = learnVerdict(known[packKey(answer)], answer, checkedAt)
      return [packKey(answer), seen ? withNewsTold(verdict) : verdict] as const
    })
    return { ...known, ...Object.fromEntries(learnt) }
  })
