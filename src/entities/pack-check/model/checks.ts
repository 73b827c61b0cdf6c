import {
  type CheckResult,
  type Day,
  expiryStateOf,
  medicineOfProduct,
  type PackCode,
  type PackInHand,
  packKey,
  type Product,
  warningOf,
  type WatchedPack,
} from '@sklyanka/core'
import { uniq, uniqBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import {
  changeKnownVerdicts,
  getItemVerdict,
  getKnownVerdicts,
  isWholeAnswer,
  staysWhole,
  type StoredVerdict,
  useVerdictOf,
} from '@/entities/verdict'
import { type Account, accountState, useAccount } from '@/shared/session'

const RECENT_CHECKS_KEPT = 50

/** A check by name has an empty `gtin`. */
interface StoredCheck extends PackCode {
  id: string
  batch: string
  /** The name that the person typed. */
  customName?: string
  askedAt: string
  /** True until the server has answered since `askedAt`. */
  pending: boolean
  /** The person's choice, where the barcode names several medicines. */
  productId?: string
  /** The answer is a warning that came while the person was elsewhere. */
  unread?: boolean
}

/** A check with the verdict store's latest answer about its pack. */
export interface PackCheck extends StoredCheck {
  answer?: StoredVerdict & CheckResult
  answeredAt?: string
}

const checksOf = accountState<{ checks: StoredCheck[] }>('checks', { checks: [] })

const withAnswers = (checks: readonly StoredCheck[], verdictOf: (pack: WatchedPack) => StoredVerdict | undefined) =>
  checks.map((check): PackCheck => {
    const known = verdictOf(check)
    // A known warning stays on show while the check is pending. An old approval must not.
    if (!isWholeAnswer(known) || (check.pending && !warningOf(known))) return check
    return { ...check, answer: known, answeredAt: known.checkedAt }
  })

/** Newest first. */
export function useChecks() {
  const { checks } = useStore(checksOf(useAccount()))
  const verdictOf = useVerdictOf()
  return useMemo(() => withAnswers(checks, verdictOf), [checks, verdictOf])
}
export const getChecks = (account: Account) =>
  withAnswers(checksOf(account).getState().checks, pack => getItemVerdict(account, pack))
export const useCheck = (id: string) => useChecks().find(check => check.id === id)
export const getCheck = (account: Account, id: string) => getChecks(account).find(check => check.id === id)

/** The `packKey` of every pack in any of the account's households. */
const packKeysAtHome = ({ households }: Account) =>
  new Set(households.flatMap(household => household.getRecords('cabinet').map(packKey)))

/** A verdict whose warning was notified is kept, so that the pack has its warning at once if it is added again. */
export function forgetUnusedVerdicts(account: Account) {
  const [checked, atHome] = [new Set(getChecks(account).map(packKey)), packKeysAtHome(account)]
  return changeKnownVerdicts(account, known => {
    const used = Object.entries(known).filter(([key, { told }]) => told || checked.has(key) || atHome.has(key))
    return Object.fromEntries(
      used.map(([key, verdict]) => [
        key,
        checked.has(key) || staysWhole(verdict) ? verdict : { ...verdict, products: undefined },
      ]),
    )
  })
}

async function changeList(account: Account, change: (checks: StoredCheck[]) => StoredCheck[]) {
  const store = checksOf(account)
  const checks = uniqBy(change(store.getState().checks), packKey).filter(
    (check, index) => index < RECENT_CHECKS_KEPT || awaitsAttention(check),
  )
  await Promise.all([store.save({ checks }), forgetUnusedVerdicts(account)])
}

export const putCheckFirst = (account: Account, newest: StoredCheck) =>
  changeList(account, checks => [newest, ...checks])

export const changeCheck = (account: Account, id: string, change: Partial<StoredCheck>) =>
  checksOf(account).save(({ checks }) => ({
    checks: checks.map(check => (check.id === id ? { ...check, ...change } : check)),
  }))

export const forgetChecks = (account: Account, matches: (check: StoredCheck) => boolean) =>
  changeList(account, checks => checks.filter(check => !matches(check)))

export const handOverChecks = (former: Account, next: Account) =>
  Promise.all([
    changeKnownVerdicts(next, known => ({ ...getKnownVerdicts(former), ...known })),
    changeList(next, checks => [...checksOf(former).getState().checks, ...checks]),
  ])

export const awaitsAttention = (check: PackCheck) => check.pending || check.unread === true

export function productOfCheck({ answer, productId }: PackCheck): Product | undefined {
  return answer?.products.find(product => answer.products.length === 1 || product.id === productId)
}

/** Empty where neither the catalogue nor the person has named the medicine. */
export function nameOfCheck(check: PackCheck): string {
  const names = uniq(check.answer?.products.map(({ tradeName }) => tradeName) ?? [])
  return productOfCheck(check)?.tradeName ?? (names.join(' / ') || check.customName) ?? ''
}

/** The pack's own date, if its code has one, or else the registry's for the batch. */
export const expiryOfCheck = (check: PackCheck) => check.expiry ?? check.answer?.expiry

export function packOfCheck(check: PackCheck): PackInHand {
  const { gtin, batch, customName } = check
  const product = productOfCheck(check)
  return { ...(product ? medicineOfProduct(product) : { customName }), gtin, batch, expiry: expiryOfCheck(check) }
}

export const isPackExpired = (check: PackCheck, today: Day) =>
  expiryStateOf({ expiry: expiryOfCheck(check) }, today) === 'expired'
