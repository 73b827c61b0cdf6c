let handleRun: ((taskId: string) => unknown) | undefined

// A page has no life while closed, so `backgroundRun()` in the browser's console, or in a test, grants one.
Object.assign(globalThis, { backgroundRun: () => handleRun?.('preview') })

export default {
  async configure(_config: object, onEvent: typeof handleRun) {
    handleRun = onEvent
  },
  registerHeadlessTask() {},
  finish() {},
}
