import BackgroundFetch from 'react-native-background-fetch'
import { createSignal, logFailure } from '../events'

/** The least time between turns. The phone decides the real one, and iOS gives none to an app that was swiped away. */
const TURN_INTERVAL_MINUTES = 60

const started = createSignal()
const ending = createSignal()

// A failure must not end the turn while other work is still going.
const contained = (work: () => unknown) => () => Promise.resolve().then(work).catch(logFailure)

/** Runs now and then while the app is closed, for under 30 seconds, with or without a network. */
export const onBackgroundTurn = (work: () => unknown) => started.listen(contained(work))

/** Runs once all of a turn's work is done, for what follows from it. */
export const afterBackgroundTurn = (work: () => unknown) => ending.listen(contained(work))

const finish = (taskId: string) => BackgroundFetch.finish(taskId)

/** `prepare` opens what is stored, which starts the services that listen here. */
export function startBackgroundTurns(prepare: () => Promise<unknown>) {
  async function takeTurn(taskId: string) {
    await prepare().catch(logFailure)
    await started.emit()
    await ending.emit()
    finish(taskId)
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : takeTurn(taskId)))
  BackgroundFetch.configure(
    { minimumFetchInterval: TURN_INTERVAL_MINUTES, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
    takeTurn,
    finish,
  ).catch(logFailure)
}
