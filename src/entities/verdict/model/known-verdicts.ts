import {
  type CabinetItem,
  type CheckResult,
  type KnownVerdict,
  learnVerdict,
  packKey,
  withNewsTold,
} from '@sklyanka/core'
import { isEqual, mapValues } from 'es-toolkit'
import { useStore } from 'zustand'
import { type Account, accountState, useAccount } from '@/shared/session'

type Pack = Pick<CabinetItem, 'gtin' | 'batch'>

/** The whole answer is kept only for packs among the recent checks, so that a large cabinet's verdicts stay small. */
export type StoredVerdict = KnownVerdict & Partial<Omit<CheckResult, keyof KnownVerdict>>

/** By `packKey`, so an item whose batch is corrected never shows the old batch's verdict. */
export type KnownVerdicts = Record<string, StoredVerdict>

export const isWholeAnswer = (known: StoredVerdict | undefined): known is KnownVerdict & CheckResult =>
  !!known?.products

// The only store of verdicts. The recent checks and every household's cabinet read it, so they cannot disagree.
const verdictsOf = accountState<{ known: KnownVerdicts }>('verdicts', { known: {} })

export const useKnownVerdicts = () => useStore(verdictsOf(useAccount()), state => state.known)
export const getKnownVerdicts = (account: Account) => verdictsOf(account).getState().known

/** The last answer about this item's batch, however old. Undefined until there has been one. */
export const useItemVerdict = (item: Pack | undefined) =>
  useStore(verdictsOf(useAccount()), state => item && state.known[packKey(item)])
export const getItemVerdict = (account: Account, item: Pack | undefined) =>
  item && getKnownVerdicts(account)[packKey(item)]

const verdictsIn = (known: KnownVerdicts) => mapValues(known, ({ verdict }) => verdict)

/** Stays quiet when a check only confirms what was known. */
export const onVerdictsChange = (account: Account, listener: () => unknown) =>
  verdictsOf(account).subscribe((state, previous) => {
    if (!isEqual(verdictsIn(state.known), verdictsIn(previous.known))) listener()
  })

export const changeKnownVerdicts = (account: Account, change: (known: KnownVerdicts) => KnownVerdicts) =>
  verdictsOf(account).save(({ known }) => ({ known: change(known) }))

export const changeItemVerdict = (account: Account, item: Pack, change: (verdict: StoredVerdict) => StoredVerdict) =>
  changeKnownVerdicts(account, known => {
    const verdict = known[packKey(item)]
    return verdict ? { ...known, [packKey(item)]: change(verdict) } : known
  })

/** An answer that the person has `seen` needs no notification. One that they `asked` for is kept whole. */
export const rememberVerdicts = (
  account: Account,
  answers: readonly CheckResult[],
  checkedAt: string,
  { seen = false, asked = false } = {},
) =>
  changeKnownVerdicts(account, known => {
    const learnt = answers.map(answer => {
      const before = known[packKey(answer)]
      const verdict = { ...((asked || isWholeAnswer(before)) && answer), ...learnVerdict(before, answer, checkedAt) }
      return [packKey(answer), seen ? withNewsTold(verdict) : verdict] as const
    })
    return { ...known, ...Object.fromEntries(learnt) }
  })
