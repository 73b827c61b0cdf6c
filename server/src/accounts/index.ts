import type { Domain } from '../domain'
import { createProfileRoutes } from './profile-routes'

export { optionalUser, signedIn, signedInByToken } from './access'
export { accountDeleted, requireLiveSession, sessionIsLive } from './sessions'
export type { Login } from './tokens'
export { findUser } from './users'

export const createAccountsDomain = (domains: Domain[]): Domain => ({ routes: createProfileRoutes(domains) })
