import type { Domain } from '../domain'

export const pharmaciesDomain: Domain = {}
