import type { Domain } from '../domain'

export const photosDomain: Domain = {}
