import { EventEmitter } from 'node:events'
import { perContext } from '../context'
import { CHANGES_CHANNEL } from '../households'

/** The requests that wait for a change. They share one database connection, opened for the first of them. */
export const waitersOf = perContext(({ db }) => {
  const changes = new EventEmitter().setMaxListeners(0)
  const everyone = new Set<() => void>()
  const wakeEveryone = () => [...everyone].forEach(wake => wake())
  let stopListening: (() => Promise<void>) | undefined
  let isStopping = false

  /** It remembers a change that comes between two calls of `next`. */
  function createWaiter(limitMs: number) {
    const ids = new Set<string>()
    let [hasChanged, isOver] = [false, isStopping]
    let resume: (() => void) | undefined

    function wake() {
      hasChanged = true
      resume?.()
    }
    function end() {
      isOver = true
      clearTimeout(timer)
      everyone.delete(wake)
      for (const id of ids) changes.off(id, wake)
      resume?.()
    }

    const timer = setTimeout(end, limitMs)
    everyone.add(wake)
    if (!isStopping)
      stopListening ??= db.driver.listen(CHANGES_CHANNEL, { onMessage: id => changes.emit(id), onStart: wakeEveryone })

    return {
      end,
      /** False if one of the ids is new, since a change to it may have been missed. */
      follow(wanted: readonly string[]) {
        const added = isOver ? [] : wanted.filter(id => !ids.has(id))
        for (const id of added) {
          ids.add(id)
          changes.on(id, wake)
        }
        return added.length === 0
      },
      /** False once the wait is over. */
      async next() {
        if (!hasChanged && !isOver) await new Promise<void>(resolve => (resume = resolve))
        hasChanged = false
        return !isOver && !isStopping
      },
    }
  }

  async function stop() {
    isStopping = true
    wakeEveryone()
    await stopListening?.()
    stopListening = undefined
  }

  return { createWaiter, stop }
})
