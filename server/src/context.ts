import type { Logger } from 'pino'
import type { DatabasePool, EmbeddedTools } from './database/types'
import type { Settings } from './settings'

export interface Context {
  db: DatabasePool
  /** Present only on the embedded database. */
  embedded?: EmbeddedTools
  settings: Settings
  log: Logger
  now(): Date
  /** Signs tokens and hashes sign-in codes. Every process on one database has the same. */
  secret: Buffer
}

/** State that belongs to one running server, such as a cache or a write buffer. It is made on first use. */
export function perContext<State extends object>(create: (context: Context) => State) {
  const states = new WeakMap<Context, State>()
  return (context: Context) => {
    let state = states.get(context)
    if (!state) states.set(context, (state = create(context)))
    return state
  }
}
