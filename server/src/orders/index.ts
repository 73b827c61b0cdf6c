import type { Domain } from '../domain'

export const ordersDomain: Domain = {}
