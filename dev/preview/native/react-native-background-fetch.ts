let handleRun: ((taskId: string) => unknown) | undefined

// A closed page cannot run, so `backgroundRun()` in the browser's console, or in a test, starts a background run.
Object.assign(globalThis, { backgroundRun: () => handleRun?.('preview') })

export default {
  async configure(_config: object, onEvent: typeof handleRun) {
    handleRun = onEvent
  },
  registerHeadlessTask() {},
  finish() {},
}
