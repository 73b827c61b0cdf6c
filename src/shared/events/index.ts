/** Ends only once every step has, and rejects if any failed. */
export async function runAll(steps: readonly (() => unknown)[]) {
  const runs = steps.map(async step => step())
  await Promise.allSettled(runs)
  await Promise.all(runs)
}

/** A list of listeners for one kind of event. One that fails does not keep the event from the others. */
export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => unknown>()
  return {
    listen(listener: (value: Value) => unknown) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: (value: Value) => runAll([...listeners].map(listener => () => listener(value))),
  }
}

/** For work that nobody waits on and that is tried again later. */
export const logFailure = (error: unknown) => void console.warn(error)

/** Runs never overlap, and all calls made during one run share the next. */
export function oneAtATime(work: () => Promise<void>) {
  let latest = Promise.resolve()
  let isQueued = false
  return () => {
    if (!isQueued) {
      isQueued = true
      latest = latest.then(() => {
        isQueued = false
        return work().catch(logFailure)
      })
    }
    return latest
  }
}
