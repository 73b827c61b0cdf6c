import { createSync, RecordStore } from '../../src/shared/records/engine'
import { createMemoryStorage } from '../fakes/memory-storage'
import type { HttpClient } from './http-client'

/** The app's store and sync, talking to a real server. */
export function phoneOf(client: () => HttpClient, storage = createMemoryStorage(), now = () => Date.now()) {
  const store = new RecordStore({ storage, now })
  return { store, sync: createSync(store, ({ method, url, body }) => client().request(method, url, body), now) }
}
