import { createPersistedStore } from '@/shared/storage'

const useFirstRun = createPersistedStore('first-run', { finished: false })

export const useIsFirstRun = () => useFirstRun(state => !state.finished)
export const finishFirstRun = () => useFirstRun.setState({ finished: true })
