import { type CheckResult, type Day, expiryStateOf, type PackCode, packKey, type Product } from '@sklyanka/core'
import { keyBy, uniq } from 'es-toolkit'
import { createPersistedStore } from '@/shared/storage'

const RECENT_CHECKS_KEPT = 50

export interface PackCheck extends PackCode {
  id: string
  batch: string
  askedAt: string
  /** True until the server has answered since `askedAt`. */
  pending: boolean
  answer?: CheckResult
  answeredAt?: string
  /** The person's choice, where the barcode names several medicines. */
  productId?: string
  /** The answer is a withdrawal that came while the person was elsewhere. */
  unread?: boolean
}

// Kept for the phone rather than the user, so that a guest's checks are still there after signing in.
const useStore = createPersistedStore<{ checks: PackCheck[] }>('checks', { checks: [] })

export const checksReady = () => useStore.ready()

/** Newest first. */
export const useChecks = () => useStore(state => state.checks)
export const getChecks = () => useStore.getState().checks
export const useCheck = (id: string) => useStore(state => state.checks.find(check => check.id === id))
export const getCheck = (id: string) => getChecks().find(check => check.id === id)

export const putCheckFirst = (newest: PackCheck) =>
  useStore.save(({ checks }) => ({
    checks: [newest, ...checks.filter(check => check.id !== newest.id)].filter(
      (check, index) => index < RECENT_CHECKS_KEPT || awaitsAttention(check),
    ),
  }))

export const changeCheck = (id: string, change: Partial<PackCheck>) =>
  useStore.save(({ checks }) => ({ checks: checks.map(check => (check.id === id ? { ...check, ...change } : check)) }))

/** Keeps an earlier check from showing "Approved" for a batch that has since been recalled. */
export function refreshChecks(answers: readonly CheckResult[], answeredAt: string) {
  const byPack = keyBy(answers, packKey)
  const refreshed = (check: PackCheck) => {
    const answer = byPack[packKey(check)]
    return answer && check.answeredAt && check.answeredAt < answeredAt ? { ...check, answer, answeredAt } : check
  }
  return useStore.save(({ checks }) => ({ checks: checks.map(refreshed) }))
}

export const forgetChecks = (matches: (check: PackCheck) => boolean) =>
  useStore.save(({ checks }) => ({ checks: checks.filter(check => !matches(check)) }))

export const awaitsAttention = (check: PackCheck) => check.pending || check.unread === true

export function productOfCheck({ answer, productId }: PackCheck): Product | undefined {
  return answer?.products.find(product => answer.products.length === 1 || product.id === productId)
}

/** Empty for a barcode that names no medicine, or until the server answers. */
export function nameOfCheck(check: PackCheck): string {
  return (
    productOfCheck(check)?.tradeName ?? uniq(check.answer?.products.map(({ tradeName }) => tradeName) ?? []).join(' / ')
  )
}

/** The pack's own date, if its code has one, or else the registry's for the batch. */
export const expiryOfCheck = (check: PackCheck) => check.expiry ?? check.answer?.expiry

export const isPackExpired = (check: PackCheck, today: Day) =>
  expiryStateOf({ expiry: expiryOfCheck(check) }, today) === 'expired'
