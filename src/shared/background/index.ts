import { once } from 'es-toolkit'
import { AppRegistry, AppState, Platform } from 'react-native'
import BackgroundFetch from 'react-native-background-fetch'
import { onForeground } from '../clock'
import { createSignal, logFailure } from '../events'

/** The least time between runs. The phone decides the real one, and iOS gives none to an app that was swiped away. */
const RUN_INTERVAL_MINUTES = 60

const started = createSignal()
const ending = createSignal()
const systemChanged = createSignal<{ isRestart: boolean }>()

// A failure must not end the run while other work is still going.
const contained = (work: () => unknown) => () => Promise.resolve().then(work).catch(logFailure)

/** Runs now and then while the app is closed, for under 30 seconds, with or without a network. */
export const onBackgroundRun = (work: () => unknown) => started.listen(contained(work))

/** Runs once all of a run's work is done, for what follows from it. */
export const afterBackgroundRun = (work: () => unknown) => ending.listen(contained(work))

/** Android only: runs for a few seconds after a restart, an update of the app, or a change of clock or time zone. */
export const onSystemChange = systemChanged.listen

/** Started by SystemChangeReceiver.kt. */
const systemChangeTask = ({ action }: { action: string }) =>
  systemChanged.emit({ isRestart: action === 'android.intent.action.BOOT_COMPLETED' }).catch(logFailure)

const finish = (taskId: string) => BackgroundFetch.finish(taskId)

/** `prepare` opens what is stored, which starts the services that listen here. */
export function startBackgroundRuns(prepare: () => Promise<unknown>) {
  async function handleRun(taskId: string) {
    await prepare().catch(logFailure)
    await started.emit()
    await ending.emit()
    finish(taskId)
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : handleRun(taskId)))
  const configure = once(() => {
    BackgroundFetch.configure(
      { minimumFetchInterval: RUN_INTERVAL_MINUTES, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
      handleRun,
      finish,
    ).catch(logFailure)
  })
  if (Platform.OS !== 'android') return configure()

  AppRegistry.registerHeadlessTask('SystemChange', () => systemChangeTask)
  // On Android, configuring ends the job that is running, and that job may be what has started the app.
  if (AppState.currentState === 'active') configure()
  else onForeground(configure)
}
