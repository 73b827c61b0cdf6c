let takeTurn: ((taskId: string) => unknown) | undefined

// A page has no life while closed, so `backgroundTurn()` in the browser's console, or in a test, grants one.
Object.assign(globalThis, { backgroundTurn: () => takeTurn?.('preview') })

export default {
  async configure(_config: object, onEvent: typeof takeTurn) {
    takeTurn = onEvent
  },
  registerHeadlessTask() {},
  finish() {},
}
