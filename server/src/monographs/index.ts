import type { Domain } from '../domain'

export const monographsDomain: Domain = {}
