import { createFakeServer } from '../fakes/server'
import type { StartServer } from './history'

export const startFakeServer: StartServer = async trueTime => {
  const fake = createFakeServer(trueTime)
  return {
    handle: request => fake.handle({ ...request, token: fake.accounts.signIn('family@example.com').accessToken }),
    backUp: async () => fake.records.backUp(),
  }
}
