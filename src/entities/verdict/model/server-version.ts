import { createPersistedStore } from '@/shared/storage'

const store = createPersistedStore<{ version?: string; askedAt?: number }>('verdicts-version', {})

/** The version of the server's medicines, letters and registry, as last heard. An answer under it is still true. */
export const getServerVersion = () => store.getState().version

export function hearServerVersion(version: string | undefined) {
  if (version && version !== getServerVersion()) store.setState({ version })
}

/** When the phone last had a reply to a question of its own, in milliseconds since the epoch. */
export const getServerAskedAt = () => store.getState().askedAt ?? 0
export const markServerAsked = () => store.setState({ askedAt: Date.now() })
