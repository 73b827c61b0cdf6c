/** The native half of react-native-background-fetch, for the life of one process. */
export function createFakeBackgroundFetch(os: 'android' | 'ios') {
  const runs = { running: undefined as string | undefined, finished: [] as string[], timesConfigured: 0 }
  const native = {
    async configure() {
      runs.timesConfigured += 1
      // On Android this ends and cancels the job that is running, which takes away its wake lock and its network.
      if (os === 'android') runs.running = undefined
      return 2
    },
    finish(taskId: string) {
      if (runs.running === taskId) runs.finished.push(taskId)
      runs.running = undefined
    },
  }
  return { runs, native }
}
