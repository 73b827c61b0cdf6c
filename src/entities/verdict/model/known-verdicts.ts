import {
  type CheckResult,
  type Judgement,
  type KnownVerdict,
  learnVerdict,
  packKey,
  verdictOnPack,
  warningOf,
  type WatchedPack,
} from '@sklyanka/core'
import { isEqual, mapValues } from 'es-toolkit'
import { useCallback } from 'react'
import { useStore } from 'zustand'
import { useRecords } from '@/shared/records'
import { type Account, accountState, useAccount } from '@/shared/session'

/** The whole answer is kept only for packs among the recent checks, so that a large cabinet's verdicts stay small. */
export interface StoredVerdict extends KnownVerdict, Partial<Omit<CheckResult, keyof KnownVerdict>> {
  /** Of the server's data, when it gave this answer. */
  version?: string
  /** The answer is from the phone's own list, and the server has yet to confirm it. */
  isFromList?: boolean
}

/** By `packKey`, so an item whose batch is corrected never shows the old batch's verdict. */
export type KnownVerdicts = Record<string, StoredVerdict>

export const isWholeAnswer = (known: StoredVerdict | undefined): known is StoredVerdict & CheckResult =>
  !!known?.products

/** Whether to store the whole answer: an offline scan must show a warning in full, and one with no product is small. */
export const staysWhole = (answer: Judgement & Partial<CheckResult>) =>
  !!warningOf(answer) || answer.products?.length === 0

// The only store of verdicts. The recent checks and every household's cabinet read it, so they cannot disagree.
const verdictsOf = accountState<{ known: KnownVerdicts }>('verdicts', { known: {} })

export const getKnownVerdicts = (account: Account) => verdictsOf(account).getState().known

/** The last answer about this pack, however old. Undefined until there has been one. */
export function getItemVerdict(account: Account, pack: WatchedPack | undefined) {
  const known = pack && getKnownVerdicts(account)[packKey(pack)]
  const acknowledgements = account.households.flatMap(household => household.getRecords('acknowledgements'))
  return known && verdictOnPack(known, pack, acknowledgements)
}

/** `getItemVerdict` for a screen. */
export function useVerdictOf() {
  const verdicts = useStore(verdictsOf(useAccount()), state => state.known)
  const acknowledgements = useRecords('acknowledgements')
  return useCallback(
    (pack: WatchedPack | undefined) => {
      const known = pack && verdicts[packKey(pack)]
      return known && verdictOnPack(known, pack, acknowledgements)
    },
    [acknowledgements, verdicts],
  )
}

export const useItemVerdict = (pack: WatchedPack | undefined) => useVerdictOf()(pack)

const warningsIn = (known: KnownVerdicts) =>
  mapValues(known, it => [
    it.told,
    warningOf(it),
    ...Object.values(it.byProduct ?? {}).map(warningOf),
    it.cautions.length,
  ])

/** Stays quiet when a check only confirms what was known. */
export const onVerdictsChange = (account: Account, listener: () => unknown) =>
  verdictsOf(account).subscribe((state, previous) => {
    if (!isEqual(warningsIn(state.known), warningsIn(previous.known))) listener()
  })

export const changeKnownVerdicts = (account: Account, change: (known: KnownVerdicts) => KnownVerdicts) =>
  verdictsOf(account).save(({ known }) => ({ known: change(known) }))

export const changeItemVerdict = (
  account: Account,
  pack: WatchedPack,
  change: (verdict: StoredVerdict) => StoredVerdict,
) =>
  changeKnownVerdicts(account, known => {
    const verdict = known[packKey(pack)]
    return verdict ? { ...known, [packKey(pack)]: change(verdict) } : known
  })

/** An answer that the person `asked` for is kept whole. */
export const rememberVerdicts = (
  account: Account,
  answers: readonly CheckResult[],
  checkedAt: string,
  { asked, version, isFromList }: { asked?: boolean } & Pick<StoredVerdict, 'version' | 'isFromList'> = {},
) =>
  changeKnownVerdicts(account, known => {
    const learnt = answers.map(answer => {
      const before = known[packKey(answer)]
      const verdict = learnVerdict(before, answer, checkedAt)
      const whole = (asked || isWholeAnswer(before) || staysWhole(answer)) && answer
      return [packKey(answer), verdict === before ? before : { ...whole, ...verdict, version, isFromList }] as const
    })
    return { ...known, ...Object.fromEntries(learnt) }
  })
