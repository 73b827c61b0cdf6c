import type { Domain } from '../domain'

export const productsDomain: Domain = {}
