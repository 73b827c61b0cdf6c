import type { Domain } from '../domain'

export const recordsDomain: Domain = {}
