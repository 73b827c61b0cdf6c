import { type CheckResult, type KnownVerdict, packKey, withdrawalOf } from '@sklyanka/core'
import { attempt, mapValues } from 'es-toolkit'
import type { KeyValueStorage } from './open-storage'

const FORMAT = 2

export type StateStorage = Pick<KeyValueStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>

export const stateText = (state: object) => JSON.stringify({ format: FORMAT, state })

/** A damaged value counts as none, or the app could never start again. */
export async function readState(storage: StateStorage) {
  const values = new Map<string, object>()
  for (const [key, text] of Object.entries(await storage.getMany(await storage.getAllKeys()))) {
    const [, stored] = attempt(() => JSON.parse(text ?? '') as { format: number; state?: object } | null)
    if (stored && stored.format > FORMAT) throw new Error(`Format ${stored.format} needs a newer release of the app`)
    if (stored?.state) values.set(key, stored.state)
  }
  return values
}

const CHECKS_IN_FORMAT_1 = 'device/checks'
const HOUSEHOLD_STATE_IN_FORMAT_1 = /^user\/([^/]+)\/(photos|supply|former-packs)$/

interface Format1 {
  user?: { id: string }
  wiping?: string
  checks?: { answer?: CheckResult; answeredAt?: string }[]
  known?: Record<string, KnownVerdict>
}

/** Format 1 kept checks for the phone, each with its own copy of the verdict. They go to whoever is signed in. */
function upgradeChecks(values: ReadonlyMap<string, Format1>) {
  const { user, wiping } = values.get('device/session') ?? {}
  const folder = `user/${user?.id ?? wiping ?? 'guest'}`
  const known = { ...values.get(`${folder}/verdicts`)?.known }
  const checks = (values.get(CHECKS_IN_FORMAT_1)?.checks ?? []).map(({ answer, answeredAt, ...check }) => {
    if (!answer || !answeredAt) return check
    const watched = known[packKey(answer)]
    known[packKey(answer)] =
      watched && watched.checkedAt >= answeredAt
        ? { ...answer, statusDate: undefined, reason: undefined, ...watched }
        : { ...answer, checkedAt: answeredAt, told: watched ? watched.told : withdrawalOf(answer) }
    return check
  })
  return { [`${folder}/checks`]: { checks }, [`${folder}/verdicts`]: { known } }
}

/**
 * Upgrades format 1 to format 2, on disk and in `values`. The old keys are removed last, so it is repeated after a
 * kill.
 */
export async function upgradeState(storage: StateStorage, values: Map<string, object>) {
  const oldKeys = [...values.keys()].filter(key => key === CHECKS_IN_FORMAT_1 || HOUSEHOLD_STATE_IN_FORMAT_1.test(key))
  if (oldKeys.length === 0) return

  const upgraded: Record<string, object> = {}
  for (const key of oldKeys) {
    if (key === CHECKS_IN_FORMAT_1) Object.assign(upgraded, upgradeChecks(values))
    else upgraded[key.replace(HOUSEHOLD_STATE_IN_FORMAT_1, 'user/$1/households/$1/$2')] = values.get(key) ?? {}
  }
  await storage.setMany(mapValues(upgraded, stateText))
  await storage.removeMany(oldKeys)
  for (const key of oldKeys) values.delete(key)
  for (const [key, state] of Object.entries(upgraded)) values.set(key, state)
}
