import type { Domain } from '../domain'

export const checksDomain: Domain = {}
