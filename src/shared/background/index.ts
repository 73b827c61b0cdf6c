import BackgroundFetch from 'react-native-background-fetch'
import { createSignal, logFailure } from '../events'

/** The least time between turns. The phone decides the real one, and iOS gives none to an app that was swiped away. */
const TURN_INTERVAL_MINUTES = 60

const turns = createSignal()

/** Runs now and then while the app is closed, for under 30 seconds, with or without a network. */
export const onBackgroundTurn = (work: () => unknown) =>
  // A failure must not end the turn while other work is still going.
  turns.listen(() => Promise.resolve().then(work).catch(logFailure))

const finish = (taskId: string) => BackgroundFetch.finish(taskId)
const takeTurn = (taskId: string) => turns.emit().finally(() => finish(taskId))

export function startBackgroundTurns() {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : takeTurn(taskId)))
  BackgroundFetch.configure(
    { minimumFetchInterval: TURN_INTERVAL_MINUTES, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
    takeTurn,
    finish,
  ).catch(logFailure)
}
